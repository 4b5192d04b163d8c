import type { LatLon } from "@lake-trail/core/geo";
import { distanceToRoute, type Lake, routeOf } from "@lake-trail/core/lakes";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { liveReadingAtom } from "@/atoms/recording";
import type { Tour } from "@/data/schema";
import { useFormats } from "@/hooks/common/useDevice";
import { Notice } from "../common/notice";

/** Beyond an hour's walk, it is more likely the wrong lake than the way there. */
const FAR_KM = 5;

export function FarWarning({ lake, position }: { lake: Lake; position: LatLon | null }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const awayKm = position ? distanceToRoute(routeOf(lake), position) / 1000 : 0;
  if (awayKm <= FAR_KM) return null;
  return (
    <Notice
      tone="warning"
      icon="map-marker-distance"
      title={t("home.start.farTitle", { distance: formats.km(awayKm, 0) })}
      message={t("home.start.far")}
    />
  );
}

/** Whoever goes on past this means to record here, and needs the map more than the warning. */
const START_M = 200;

/** Tour start cannot warn of the wrong lake before location is allowed, which the first Start does. */
export function FarAtStart({ lake }: { lake: Lake }): ReactElement | null {
  const reading = useAtomValue(liveReadingAtom);
  return reading && reading.distanceM < START_M ? <FarWarning lake={lake} position={reading.position} /> : null;
}

/** For a new tour at a lake where `others` are active in other modes. */
export function SeparateTourNotice({ others }: { others: Tour[] }): ReactElement | null {
  const { t } = useTranslation();
  if (others.length === 0) return null;
  const named = others.map(({ mode, percent }) => `${t(`common.modes.${mode}`)} ${t("home.percent", { percent })}`);
  return (
    <Notice title={t("home.start.separateTitle")} message={t("home.start.separate", { others: named.join(", ") })} />
  );
}
