import { NOTE_MAX_LENGTH, type Person } from "@lake-trail/core/contracts";
import type { LatLon } from "@lake-trail/core/geo";
import type { LakeId } from "@lake-trail/core/lakes";
import { type ReactElement, type ReactNode, useRef } from "react";
import { type FieldError, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import type { PlanControl } from "@/hooks/social/usePlanForm";
import { FieldMessage, LabelledInput } from "../common/labelled-input";
import { LakePicker, ModePicker } from "../common/pickers";
import { InviteePicker } from "./invitee-picker";
import { MeetingPointPicker } from "./meeting-point-picker";
import { StartInput } from "./start-input";

export function PlanFields({ control, invitable }: { control: PlanControl; invitable: Person[] }): ReactElement {
  const { t } = useTranslation();
  const lake = useController({ control, name: "lakeId" }).field;
  const mode = useController({ control, name: "mode" }).field;
  const start = useController({ control, name: "startsAtMs" });
  const meeting = useController({ control, name: "meetingPoint" });
  const invitees = useController({ control, name: "inviteeIds" });

  const pointByLake = useRef<Partial<Record<LakeId, LatLon | null>>>({});
  const changeLake = (lakeId: LakeId): void => {
    pointByLake.current[lake.value] = meeting.field.value;
    meeting.field.onChange(pointByLake.current[lakeId] ?? null);
    lake.onChange(lakeId);
  };

  return (
    <>
      <Field label={t("common.lake")}>
        <LakePicker value={lake.value} onChange={changeLake} />
      </Field>
      <Field label={t("common.mode")}>
        <ModePicker value={mode.value} onChange={mode.onChange} />
      </Field>
      <Field label={t("plans.form.start")} error={start.fieldState.error}>
        <View style={styles.row}>
          <StartInput value={start.field.value} onChange={start.field.onChange} />
        </View>
      </Field>
      <Field label={t("plans.meeting.label")} error={meeting.fieldState.error}>
        <MeetingPointPicker
          key={lake.value}
          lakeId={lake.value}
          value={meeting.field.value}
          onChange={meeting.field.onChange}
        />
      </Field>
      <Field label={t("plans.form.invite")} error={invitees.fieldState.error}>
        <InviteePicker people={invitable} value={invitees.field.value ?? []} onChange={invitees.field.onChange} />
      </Field>
      <LabelledInput
        multiline
        control={control}
        name="note"
        label={t("plans.form.note")}
        hint={t("plans.form.noteHint", { amount: NOTE_MAX_LENGTH })}
        style={styles.note}
      />
    </>
  );
}

function Field({ label, error, children }: { label: string; error?: FieldError; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="labelLarge">{label}</Text>
      {children}
      {error && <FieldMessage error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  note: { minHeight: 88, textAlignVertical: "top" },
});
