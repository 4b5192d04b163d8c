export * from "./certificate-facts";
export * from "./challenges";
export * from "./medals";
export * from "./evaluate-tour";
export { type MeasuredTour, type TourStanding, tourStanding } from "./tour-standing";
export * from "./tour-days";
