import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useTrailTheme } from "@/constants/theme";
import { useFormats, useLanguage } from "@/hooks/common/useDevice";
import { ActionButton } from "../common/action-button";

const MONDAY = 1;

export interface StartInputProps {
  /** Milliseconds since 1970. A browser's inputs can be left half filled, which gives NaN. */
  value: number;
  onChange: (timeMs: number) => void;
}

/** A date and a time in Budapest. Each picker keeps the other half of the value, in that zone. */
export function StartInput({ value, onChange }: StartInputProps): ReactElement[] {
  const { t } = useTranslation();
  const formats = useFormats();
  const language = useLanguage();
  const { colors, dark } = useTrailTheme();
  // The rest of Android's dialog is in the phone's language: the library has no way to set it.
  const negativeButton = { label: t("common.cancel") };

  return (["date", "time"] as const).map((mode) => {
    const picker = {
      mode,
      value: new Date(value),
      timeZoneName: "Europe/Budapest",
      onValueChange: (_: unknown, date: Date) => onChange(date.getTime()),
    };
    return Platform.OS === "android" ? (
      <ActionButton
        key={mode}
        kind="secondary"
        icon={mode === "date" ? "calendar-outline" : "clock-outline"}
        label={formats[mode](value)}
        onPress={() =>
          DateTimePickerAndroid.open({ ...picker, is24Hour: true, firstDayOfWeek: MONDAY, negativeButton })
        }
      />
    ) : (
      <DateTimePicker
        key={mode}
        {...picker}
        display="compact"
        accessibilityLabel={t(`plans.form.${mode}`)}
        locale={language === "hu" ? "hu-HU" : "en-GB"}
        themeVariant={dark ? "dark" : "light"}
        accentColor={colors.primary}
      />
    );
  });
}
