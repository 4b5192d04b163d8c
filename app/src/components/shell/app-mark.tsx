import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";

/** A trail that has almost closed round a lake. The same drawing as the app's icon, in either theme. */
export function AppMark({ size }: { size: number }): ReactElement {
  const { primary, onPrimary, inversePrimary } = LIGHT_THEME.colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none" strokeLinecap="round">
      <Rect width={48} height={48} rx={11} fill={primary} />
      <Path d="M26.6 9.2A15 15 0 1 0 38.1 18.9" stroke={onPrimary} strokeWidth={3.4} />
      <Path
        d="M16.5 21.5q2.5-2.4 5 0t5 0 5 0M16.5 27.5q2.5-2.4 5 0t5 0 5 0"
        stroke={inversePrimary}
        strokeWidth={2.2}
      />
      <Circle cx={34.2} cy={12.9} r={3.4} fill={DARK_THEME.colors.tertiary} />
    </Svg>
  );
}
