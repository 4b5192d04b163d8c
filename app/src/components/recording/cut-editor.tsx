import { boundsOf } from "@lake-trail/core/geo";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { OpenRecording } from "@/atoms/recording";
import { COMPACT_TEXT_SCALE, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { useLakes } from "@/hooks/map/useLakes";
import { useFinish } from "@/hooks/recording/useCommand";
import { clock } from "@/services/clock";
import type { EndOptions } from "@/services/recording/end-options";
import { ActionButton } from "../common/action-button";
import { Figures } from "../common/figures";
import { IconButton } from "../common/icon";
import { PAGE_CONTENT } from "../common/page";
import { Headline, Muted } from "../common/typography";
import { LakeMap } from "../map/lake-map";
import { linesOfKind } from "../tours/tour-lines";
import { CutSlider } from "./cut-slider";

/** Chooses where the session ends, starting from the suggested end if there is one. */
export function CutEditor({ recording, options }: { recording: OpenRecording; options: EndOptions }): ReactElement {
  const { fromMs, toMs, suggestion } = options;
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useTrailTheme();
  const lake = useLakes()[recording.lakeId];
  const finish = useFinish(recording.sessionKey);
  const [cutMs, setCutMs] = useState(suggestion?.timeMs ?? toMs);

  const whole = useMemo(() => options.previewAt(toMs), [options, toMs]);
  const frame = useMemo(() => boundsOf([...options.lines.flat(), whole.position]), [options, whole]);
  const kept = options.previewAt(cutMs);
  const cuts = cutMs < toMs;
  const time = formats.moment(cutMs, clock.now());
  const endAt = t("recording.cut.endAt", { time });
  const loss =
    (whole.progress.completed && !kept.progress.completed && t("recording.cut.losesCompletion")) ||
    (kept.medals.length < whole.medals.length && t("recording.cut.losesMedal"));

  return (
    <>
      <LakeMap
        lake={lake}
        frame={frame}
        lines={[...linesOfKind("cut", options.lines), ...linesOfKind("path", kept.lines)]}
        pins={[{ id: "end", lat: kept.position.lat, lon: kept.position.lon, face: "flag-checkered", label: endAt }]}
        style={styles.map}
      />
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={[PAGE_CONTENT, styles.content]}>
          {/* What comes and goes lies above the slider, which would otherwise move under the finger. */}
          {loss ? (
            <Text
              role="alert"
              variant="labelLarge"
              maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
              style={{ color: colors.tertiary }}
            >
              {loss}
            </Text>
          ) : null}
          <Muted maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
            {suggestion?.timeMs === cutMs && `${t(`recording.finishing.${suggestion.reason}`, { time })} `}
            {t(cuts ? "recording.cut.deletes" : "recording.cut.hint")}
          </Muted>
          <View style={styles.heading}>
            <Headline style={styles.endAt}>{endAt}</Headline>
            {suggestion && suggestion.timeMs !== cutMs && (
              <IconButton
                icon="restore"
                label={t("recording.cut.useSuggestion")}
                onPress={() => setCutMs(suggestion.timeMs)}
              />
            )}
          </View>
          <CutSlider fromMs={fromMs} toMs={toMs} valueMs={cutMs} onChange={setCutMs} />
          <Figures
            figures={[
              { label: t("recording.distance"), value: formats.km(kept.distanceM / 1000) },
              { label: t("recording.movingTime"), value: formats.duration(kept.movingSeconds) },
              { label: t("recording.cut.tour"), value: t("home.percent", { percent: kept.progress.percent }) },
            ]}
          />
        </ScrollView>
        <View style={[PAGE_CONTENT, styles.footer]}>
          <ActionButton
            large
            icon="flag-checkered"
            label={t("recording.cut.confirm")}
            busy={finish.isPending}
            onPress={() => finish.mutate({ cutAtMs: cuts ? cutMs : undefined })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 140 },
  panel: { flexShrink: 1 },
  content: { gap: 0 },
  heading: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET },
  endAt: { flex: 1, fontVariant: ["tabular-nums"] },
  footer: { paddingTop: SPACE.xs },
});
