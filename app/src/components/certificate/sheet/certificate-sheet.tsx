import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { GOLD, LAKE_INKS, PAPER } from "@/constants/award-colors";
import type { SheetLayout } from "../layout/sheet-layout";
import { CaptionText } from "./caption-text";
import { CircuitArt } from "./circuit-art";
import { FooterArt } from "./footer-art";
import { PosterArt } from "./poster-art";

interface Props {
  layout: SheetLayout;
  /** In points. */
  width: number;
}

/** The picture. Nothing in it follows the theme or the system's text size. */
export const CertificateSheet = memo(function CertificateSheet({ layout, width }: Props): ReactElement {
  const { lakeId, poster, circuit, dayTable, rules, captions } = layout;
  const inks = LAKE_INKS[lakeId];
  const scale = width / layout.width;
  const size = { width, height: layout.height * scale };

  return (
    <View style={[styles.paper, size]}>
      <Svg {...size} viewBox={`0 0 ${layout.width} ${layout.height}`}>
        <PosterArt lakeId={lakeId} box={poster} />
        <CircuitArt circuit={circuit} inks={inks} />
        <Path d={rules} fill="none" stroke={GOLD.dark} strokeWidth={0.7} />
        {dayTable?.leaders ? (
          <Path
            d={dayTable.leaders}
            stroke={GOLD.dark}
            strokeWidth={1.1}
            strokeDasharray="0.1 4"
            strokeLinecap="round"
          />
        ) : null}
        {dayTable?.badges.map(({ x, y, radius, color }, day) => (
          <Circle key={day} cx={x} cy={y} r={radius} fill={color} stroke={inks.deep} strokeWidth={0.5} />
        ))}
        <FooterArt layout={layout} />
      </Svg>
      {captions.map((caption, index) => (
        <CaptionText key={index} caption={caption} sheetWidth={layout.width} scale={scale} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { backgroundColor: PAPER, overflow: "hidden" },
});
