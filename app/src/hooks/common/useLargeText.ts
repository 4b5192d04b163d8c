import { useWindowDimensions } from "react-native";

const LARGE_FROM_SCALE = 1.5;

/** With text this large, pictures that only decorate give up their room to the words. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FROM_SCALE;
}
