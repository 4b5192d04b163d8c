/** The dashboard is large already and must fit beside the map, so it follows the system's text size only this far. */
export const DASHBOARD_TEXT_SCALE = 1.3;
