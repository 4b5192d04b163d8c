export * from "./certificate-facts";
export * from "./challenges";
export * from "./medals";
export * from "./settle-tour";
export { type MeasuredTour, type TourStanding, tourStanding } from "./tour-standing";
