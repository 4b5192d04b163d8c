import { LAKE_IDS, type LakeId } from "@lake-trail/core/lakes";
import { type Mode, MODES } from "@lake-trail/core/tracking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MODE_ICONS } from "@/constants/icons";
import { Choices } from "./choices";

interface Props<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function LakePicker({ value, onChange }: Props<LakeId>): ReactElement {
  const { t } = useTranslation();
  const options = LAKE_IDS.map((id) => ({ value: id, label: t(`common.lakesShort.${id}`) }));
  return <Choices compact label={t("common.lake")} options={options} chosen={value} onPress={onChange} />;
}

export function ModePicker({ value, onChange }: Props<Mode>): ReactElement {
  const { t } = useTranslation();
  const options = MODES.map((mode) => ({ value: mode, label: t(`common.modes.${mode}`), icon: MODE_ICONS[mode] }));
  return <Choices label={t("common.mode")} options={options} chosen={value} onPress={onChange} />;
}
