import type { LakeId } from "@lake-trail/core/lakes";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from "react-native-paper";
import { FONT } from "./fonts";
import { CORNER } from "./layout";

type MapGround = "land" | "grid" | "verge" | "shore" | "shallows" | "water" | "lakeName" | "casing";
export type LineKind = "route" | "ahead" | "wayBack" | "covered" | "missing" | "path" | "cut";

const SERVE = { fill: "#0F7A3D", ink: "#FFFFFF" };

export interface TrailTheme extends MD3Theme {
  lakes: Record<LakeId, { ink: string; wash: string }>;
  /** The green that tells a partner's staff to serve. Nothing else has it. */
  serve: typeof SERVE;
  map: Record<MapGround | LineKind, string>;
}

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, font]) => {
      const fontFamily = /^(display|headline|title|label)/.test(variant) ? FONT.semibold : FONT.regular;
      return [variant, { ...font, fontFamily, fontWeight: "400" as const, letterSpacing: 0 }];
    }),
  ),
});

function flatElevation(surface: string): MD3Theme["colors"]["elevation"] {
  return { level0: "transparent", level1: surface, level2: surface, level3: surface, level4: surface, level5: surface };
}

export const LIGHT_THEME: TrailTheme = {
  ...MD3LightTheme,
  fonts,
  roundness: CORNER / 2,
  colors: {
    ...MD3LightTheme.colors,
    primary: "#0B5560",
    onPrimary: "#FFFFFF",
    primaryContainer: "#CFE7EA",
    onPrimaryContainer: "#05363E",
    secondary: "#46606A",
    onSecondary: "#FFFFFF",
    secondaryContainer: "#DAE5E9",
    onSecondaryContainer: "#16272D",
    tertiary: "#B0440D",
    onTertiary: "#FFFFFF",
    tertiaryContainer: "#FCE6D4",
    onTertiaryContainer: "#5A2405",
    error: "#AE2330",
    errorContainer: "#FBE0E1",
    onErrorContainer: "#66101A",
    background: "#EAF0F2",
    onBackground: "#132227",
    surface: "#FFFFFF",
    onSurface: "#132227",
    surfaceVariant: "#DFE8EB",
    onSurfaceVariant: "#465A62",
    surfaceDisabled: "#D9E1E4",
    onSurfaceDisabled: "#66777D",
    outline: "#6C8088",
    outlineVariant: "#CFDADE",
    inverseSurface: "#1E3036",
    inverseOnSurface: "#EFF5F6",
    inversePrimary: "#86D3DC",
    backdrop: "rgba(10, 26, 31, 0.5)",
    elevation: flatElevation("#FFFFFF"),
  },
  lakes: {
    balaton: { ink: "#14658C", wash: "#DAEDF5" },
    tisza: { ink: "#356B3B", wash: "#E0EFDB" },
    velence: { ink: "#8A570A", wash: "#F8ECD0" },
  },
  serve: SERVE,
  map: {
    land: "#F1F3E8",
    grid: "#E3E8D8",
    verge: "#CDE3B9",
    shore: "#7FB6CE",
    shallows: "#DDF1F4",
    water: "#A5D2E8",
    lakeName: "#14658C",
    casing: "#FFFFFF",
    route: "#5F7D88",
    ahead: "#1257D6",
    wayBack: "#AE2368",
    covered: "#0B5560",
    missing: "#AE2368",
    path: "#E0620F",
    cut: "#F2BE98",
  },
};

export const DARK_THEME: TrailTheme = {
  ...MD3DarkTheme,
  fonts,
  roundness: CORNER / 2,
  colors: {
    ...MD3DarkTheme.colors,
    primary: "#86D3DC",
    onPrimary: "#03333A",
    primaryContainer: "#14464F",
    onPrimaryContainer: "#CDEEF2",
    secondary: "#AEC4CC",
    onSecondary: "#16272D",
    secondaryContainer: "#293B41",
    onSecondaryContainer: "#DCE8EC",
    tertiary: "#FFAE73",
    onTertiary: "#431C02",
    tertiaryContainer: "#46290F",
    onTertiaryContainer: "#FFDFC6",
    error: "#FFA9AD",
    onError: "#5A0B14",
    errorContainer: "#511A20",
    onErrorContainer: "#FFDADB",
    background: "#0D1619",
    onBackground: "#E4EDEF",
    surface: "#18252A",
    onSurface: "#E4EDEF",
    surfaceVariant: "#26363C",
    onSurfaceVariant: "#A9BCC3",
    surfaceDisabled: "#232F34",
    onSurfaceDisabled: "#84949A",
    outline: "#7D9199",
    outlineVariant: "#2D3E44",
    inverseSurface: "#E4EDEF",
    inverseOnSurface: "#132227",
    inversePrimary: "#0B5560",
    backdrop: "rgba(0, 0, 0, 0.65)",
    elevation: flatElevation("#1F2F35"),
  },
  lakes: {
    balaton: { ink: "#82C6E8", wash: "#153341" },
    tisza: { ink: "#9BD095", wash: "#1D3421" },
    velence: { ink: "#EDC170", wash: "#3A2E13" },
  },
  serve: SERVE,
  map: {
    land: "#162120",
    grid: "#1E2B29",
    verge: "#254232",
    shore: "#33718A",
    shallows: "#1D566B",
    water: "#0F344A",
    lakeName: "#82C6E8",
    casing: "#091113",
    route: "#7F9AA4",
    ahead: "#6DB4FF",
    wayBack: "#FF8FC0",
    covered: "#86D3DC",
    missing: "#FF8FC0",
    path: "#FF9A4D",
    cut: "#7A5233",
  },
};

export function useTrailTheme(): TrailTheme {
  return useTheme<TrailTheme>();
}
