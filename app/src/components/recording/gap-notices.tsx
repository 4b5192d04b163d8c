import { distanceToRoute, type Lake, routeOf, type RouteSpan } from "@lake-trail/core/lakes";
import { gapOf, pickUpSpot } from "@lake-trail/core/progress";
import { atom, useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { liveReadingAtom, type OpenRecording } from "@/atoms/recording";
import { COMPACT_TEXT_SCALE } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { useLakes } from "@/hooks/map/useLakes";
import { useLiveCovered, useNewGaps } from "@/hooks/recording/useRecording";
import { allowanceText, gapName, spotName } from "@/i18n/route-words";
import { ActionButton } from "../common/action-button";
import { Notice } from "../common/notice";

/** Within a longer gap the user is simply on tour, and needs no countdown. */
const COUNTDOWN_M = 1000;

/** Outlives the screen, so that a gap that the user has accepted is not told of at each return to it. */
const acceptedGapsAtom = atom<readonly string[]>([]);

interface Props {
  lake: Lake;
  recording: OpenRecording;
  onShow: (gap: RouteSpan) => void;
}

/** The nearest gap that this session has left, while going back is still cheap; and what remains of it on the way back. */
export function NewGapNotice({ lake, recording, onShow }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const [accepted, setAccepted] = useAtom(acceptedGapsAtom);
  const gaps = (useNewGaps() ?? []).map((gap) => ({ ...gap, id: `${recording.sessionKey} ${gap.span.fromIndex}` }));
  const gap = gaps.find(({ id, leftBehind, metres }) => (leftBehind ? !accepted.includes(id) : metres <= COUNTDOWN_M));
  if (!gap) return null;

  const length = formats.roughDistance(gap.metres);
  if (!gap.leftBehind) return <Notice icon="map-marker-distance" message={t("recording.gap.closing", { length })} />;
  const look = { kind: "text", maxFontSizeMultiplier: COMPACT_TEXT_SCALE } as const;
  return (
    <Notice
      key={gap.id}
      tone="warning"
      icon="map-marker-distance"
      title={t("alerts.gap.title", { length })}
      message={`${gapName(gapOf(lake, gap.span), t, formats)}. ${allowanceText(gap, t, formats)}`}
    >
      <View style={styles.buttons}>
        <ActionButton {...look} label={t("recording.gap.show")} onPress={() => onShow(gap.span)} />
        <ActionButton {...look} label={t("recording.gap.leave")} onPress={() => setAccepted([...accepted, gap.id])} />
      </View>
    </Notice>
  );
}

/** For Finish: a side way covers nothing unless it comes back within its session. */
export function RejoinNotice({ recording }: { recording: OpenRecording }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const lake = useLakes()[recording.lakeId];
  const covered = useLiveCovered() ?? [];
  const { sideWay, position } = useAtomValue(liveReadingAtom) ?? {};
  const spot = sideWay && position && pickUpSpot(lake, covered, position);
  if (!spot) return null;

  const pickUp = t("recording.finishing.pickUp", { spot: spotName(spot, t, formats) });
  if (sideWay === "tooFar")
    return <Notice icon="sign-direction" title={t("recording.finishing.offRoute")} message={pickUp} />;
  const distance = formats.roughDistance(distanceToRoute(routeOf(lake), position));
  return (
    <Notice
      tone="warning"
      icon="sign-direction"
      title={t("recording.finishing.sideWay")}
      message={`${t("recording.finishing.rejoin", { distance })} ${pickUp}`}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
});
