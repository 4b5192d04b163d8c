import { budapestDate, fromBudapestClock } from "@lake-trail/core/calendar";
import { type CSSProperties, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FONT } from "@/constants/fonts";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { formatsFor } from "@/i18n/formats";
import type { StartInputProps } from "./start-input";

/** The browser's own inputs, which know no time zone: their text is read as a clock in Budapest. */
export function StartInput({ value, onChange }: StartInputProps): ReactElement[] {
  const { t } = useTranslation();
  const { colors, dark } = useTrailTheme();
  const [texts, setTexts] = useState(() => ({ date: budapestDate(value), time: formatsFor("en").time(value) }));
  const themed = { color: colors.onSurface, background: colors.surface, border: `1px solid ${colors.outline}` };

  const change = (typed: typeof texts): void => {
    const [[year, month, day], [hour, minute]] = [typed.date.split("-"), typed.time.split(":")].map((parts) =>
      parts.map(Number),
    );
    setTexts(typed);
    onChange(fromBudapestClock({ year, month, day, hour, minute }));
  };

  return (["date", "time"] as const).map((type) => (
    <input
      key={type}
      type={type}
      aria-label={t(`plans.form.${type}`)}
      value={texts[type]}
      onChange={({ target }) => change({ ...texts, [type]: target.value })}
      style={{ ...INPUT, ...themed, colorScheme: dark ? "dark" : "light" }}
    />
  ));
}

const INPUT: CSSProperties = {
  flexGrow: 1,
  boxSizing: "border-box",
  maxWidth: "100%",
  minHeight: TOUCH_TARGET,
  padding: SPACE.sm,
  borderRadius: CORNER,
  fontFamily: FONT.regular,
  fontSize: 16,
};
