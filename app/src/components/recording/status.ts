import type { LiveReading } from "@lake-trail/core/tracking";
import type { TFunction } from "i18next";
import type { OpenRecording } from "@/atoms/recording";
import type { IconName } from "@/constants/icons";
import type { TrailTheme } from "@/constants/theme";
import type { Formats } from "@/i18n/formats";

export interface Status {
  text: string;
  /** What follows from it, on a second line. */
  detail?: string;
  icon: IconName;
  tone: "good" | "trouble" | "neutral";
}

/** Solid, so that they tell apart in sunlight and from the map. In the dark, only trouble is bright. */
export function toneColors(
  { colors, dark }: TrailTheme,
  tone: Status["tone"],
): { backgroundColor: string; color: string } {
  const [backgroundColor, color] = {
    good: dark ? [colors.primaryContainer, colors.onPrimaryContainer] : [colors.primary, colors.onPrimary],
    trouble: [colors.tertiary, colors.onTertiary],
    neutral: dark ? [colors.secondaryContainer, colors.onSecondaryContainer] : [colors.secondary, colors.onSecondary],
  }[tone];
  return { backgroundColor, color };
}

const LOOKS = {
  counting: { icon: "record-circle-outline", tone: "good" },
  paused: { icon: "pause-circle-outline", tone: "trouble" },
  stopped: { icon: "timer-pause-outline", tone: "neutral" },
  waiting: { icon: "crosshairs-question", tone: "trouble" },
  weakSignal: { icon: "signal-cellular-1", tone: "trouble" },
  tooFast: { icon: "speedometer", tone: "trouble" },
  driving: { icon: "car", tone: "trouble" },
  mayBeDriving: { icon: "speedometer", tone: "neutral" },
  offRoute: { icon: "sign-direction", tone: "trouble" },
} as const;

/** Whether the recording is counting and, if not, why. */
export function statusOf(recording: OpenRecording, reading: LiveReading, t: TFunction, formats: Formats): Status {
  const status = recording.state === "paused" ? "paused" : reading.status;
  const text =
    status === "tooFast"
      ? t(`recording.status.tooFast.${recording.mode}`)
      : t(`recording.status.${status}`, { distance: formats.roughDistance(reading.offRouteM ?? 0) });
  const outlook = status === "offRoute" ? reading.sideWay : status === "mayBeDriving" ? status : null;
  const { icon, tone } = LOOKS[status];
  if (!outlook) return { text, icon, tone };
  return {
    text,
    detail: t(`recording.status.detail.${outlook}`),
    icon,
    tone: outlook === "willCount" ? "neutral" : tone,
  };
}
