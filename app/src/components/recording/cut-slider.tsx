import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { clock } from "@/services/clock";
import { IconButton } from "../common/icon";

/** A point of the slider is minutes of a long session, so the buttons do the fine work. */
const NUDGE_MS = 60_000;

interface Props {
  fromMs: number;
  toMs: number;
  valueMs: number;
  onChange: (timeMs: number) => void;
}

export function CutSlider({ fromMs, toMs, valueMs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors, map } = useTrailTheme();
  const move = (timeMs: number): void => onChange(Math.min(toMs, Math.max(fromMs, timeMs)));
  // A native slider holds a float, which is too coarse for a date.
  const secondsTo = (timeMs: number): number => Math.ceil((timeMs - fromMs) / 1000);
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" label={t("recording.cut.earlier")} onPress={() => move(valueMs - NUDGE_MS)} />
      <Slider
        aria-label={t("recording.cut.slider")}
        aria-valuemin={0}
        aria-valuemax={secondsTo(toMs)}
        aria-valuenow={secondsTo(valueMs)}
        aria-valuetext={formats.moment(valueMs, clock.now())}
        tapToSeek
        step={1}
        maximumValue={secondsTo(toMs)}
        value={secondsTo(valueMs)}
        onValueChange={(seconds) => move(fromMs + seconds * 1000)}
        minimumTrackTintColor={map.path}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.tertiary}
        style={styles.slider}
      />
      <IconButton icon="chevron-right" label={t("recording.cut.later")} onPress={() => move(valueMs + NUDGE_MS)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  slider: { flex: 1, height: TOUCH_TARGET },
});
