/** Even importing react-native-maps throws in a browser. */
export const GoogleSurface = null;
