import Constants from "expo-constants";

/** Set by API_URL when the app is built. */
export const API_URL: string = (Constants.expoConfig?.extra?.apiUrl ?? "").replace(/\/+$/, "");
