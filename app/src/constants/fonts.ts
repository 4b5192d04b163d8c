import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export const INTERFACE_FONTS = { Inter_400Regular, Inter_600SemiBold, ...MaterialCommunityIcons.font };

/** Each weight is a family of its own: `fontWeight` on a bundled font falls back to the system's on Android. */
export const FONT = { regular: "Inter_400Regular", semibold: "Inter_600SemiBold" } as const;
