/** The server that serves the page is also its API. */
export const API_URL: string = location.origin;
