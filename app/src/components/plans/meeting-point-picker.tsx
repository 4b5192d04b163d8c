import { type LatLon, roundedPoint } from "@lake-trail/core/geo";
import type { LakeId } from "@lake-trail/core/lakes";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLakes } from "@/hooks/map/useLakes";
import { ActionButton } from "../common/action-button";
import { Choices } from "../common/choices";
import { Sheet } from "../common/sheet";
import { Muted } from "../common/typography";
import { MeetingMap } from "./meeting-map";

interface Props {
  lakeId: LakeId;
  value: LatLon | null;
  onChange: (point: LatLon) => void;
}

/** A tap on the map sets the point. So does choosing a town, which needs no pointer and zooms the map to it. */
export function MeetingPointPicker({ lakeId, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const lake = useLakes()[lakeId];
  const { towns } = lake;
  const [focus, setFocus] = useState(value);
  const [choosing, setChoosing] = useState(false);
  const options = towns
    .map(({ name }) => ({ value: name, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label, "hu"));
  const chosen = towns.find((town) => value && town.lat === value.lat && town.lon === value.lon);

  const chooseTown = (name: string): void => {
    const { lat, lon } = towns.find((town) => town.name === name)!;
    const centre = { lat, lon };
    onChange(centre);
    setFocus(centre);
    setChoosing(false);
  };

  return (
    <>
      <Muted>{t("plans.meeting.hint")}</Muted>
      <MeetingMap lake={lake} point={value} focus={focus} onPress={(point) => onChange(roundedPoint(point))} />
      <ActionButton kind="secondary" label={t("plans.meeting.chooseTown")} onPress={() => setChoosing(true)} />
      <Sheet visible={choosing} title={t("plans.meeting.chooseTown")} onDismiss={() => setChoosing(false)}>
        <Choices label={t("plans.meeting.towns")} options={options} chosen={chosen?.name ?? ""} onPress={chooseTown} />
        <ActionButton kind="text" label={t("common.cancel")} onPress={() => setChoosing(false)} />
      </Sheet>
    </>
  );
}
