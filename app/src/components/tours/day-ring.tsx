import { journeyOf, type TourMap } from "@lake-trail/core/awards";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { LAKE_INKS } from "@/constants/award-colors";
import { useCertificateFonts } from "@/hooks/awards/useCertificatePicture";
import { circuitPhrases, type CircuitWording, layOutCircuit } from "../certificate/layout/circuit";
import { dayColors } from "../certificate/layout/day-table";
import type { WidthOf } from "../certificate/layout/model";
import { CaptionText } from "../certificate/sheet/caption-text";
import { CircuitArt } from "../certificate/sheet/circuit-art";
import { Measured } from "../certificate/sheet/measured";
import { PosterArt } from "../certificate/sheet/poster-art";

/** In the certificate's units. Far fewer than its sheet has, so that names and numbers can be read on a phone. */
const SKY = { x: 0, y: 0, width: 500, height: 430 };
/** All above the skyline. */
const FRAME = { x: 6, y: 6, width: SKY.width - 12, height: SKY.height - 120 };
const SCALE_BAR = { x: 22, y: 16, width: 110, height: 18 };

/** The certificate's map, for a tour that may not be complete yet. */
export function DayRing({ map }: { map: TourMap }): ReactElement {
  const { lakeId } = map;
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  // This picture is never saved, so a font that failed to load may be stood in for.
  const hasFonts = !useCertificateFonts().isPending;
  const wording = useMemo(() => {
    const startTown = journeyOf(map.days, map.routeLengthKm).from;
    return { start: [startTown], startTown, days: map.days };
  }, [map]);
  return (
    <View
      accessible
      role="img"
      aria-label={t("sessions.days.ring", { lake: t(`common.lakes.${lakeId}`) })}
      style={[styles.sky, { backgroundColor: LAKE_INKS[lakeId].deep }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {hasFonts && (
        <Measured phrases={circuitPhrases(lakeId, wording)} fallback={null}>
          {(widthOf) => width > 0 && <MeasuredRing {...{ map, wording, widthOf }} scale={width / SKY.width} />}
        </Measured>
      )}
    </View>
  );
}

function MeasuredRing(props: { map: TourMap; wording: CircuitWording; widthOf: WidthOf; scale: number }): ReactElement {
  const { map, wording, widthOf, scale } = props;
  const circuit = useMemo(() => {
    const plan = { frame: FRAME, title: SCALE_BAR, colors: dayColors(map.days.length), numbered: true };
    return layOutCircuit(map, wording, plan, widthOf);
  }, [map, wording, widthOf]);
  return (
    <>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SKY.width} ${SKY.height}`}>
        <PosterArt lakeId={map.lakeId} box={SKY} />
        <CircuitArt circuit={circuit} inks={LAKE_INKS[map.lakeId]} />
      </Svg>
      {circuit.captions.map((caption, index) => (
        <CaptionText key={index} caption={caption} sheetWidth={SKY.width} scale={scale} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  sky: { aspectRatio: SKY.width / SKY.height, overflow: "hidden" },
});
