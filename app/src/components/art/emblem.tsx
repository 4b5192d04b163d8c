import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import type { EmblemShape } from "./emblems";

interface Props {
  shape: EmblemShape;
  /** Of its middle. */
  x: number;
  y: number;
  size: number;
  color: string;
  ground: string;
  lineWidth?: number;
}

/** Goes inside an `Svg`. */
export function Emblem({ shape, x, y, size, color, ground, lineWidth = 2.6 }: Props): ReactElement {
  return (
    <G
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / 100})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {shape.solid && <Path d={shape.solid} fill={color} />}
      {shape.cut && <Path d={shape.cut} stroke={ground} strokeWidth={lineWidth} />}
      {shape.line && <Path d={shape.line} stroke={color} strokeWidth={lineWidth} />}
    </G>
  );
}
