import { COMPLETION_PERCENT, MAX_BRIDGED_SHARE } from "@lake-trail/core/progress";
import { SPEED_CAP_KMH } from "@lake-trail/core/tracking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { getSetting } from "@/data/settings";
import { useStoredQuery } from "@/hooks/common/useStoredQuery";
import { emailAddressIn, writeEmail } from "@/services/links";
import { ActionButton } from "../common/action-button";
import { Card, JoinedCards } from "../common/card";
import { LinkRow } from "../common/link-row";
import { Notice } from "../common/notice";

const RULES = [
  ["route", "map-marker-path"],
  ["offRoute", "sign-direction"],
  ["mode", "speedometer"],
  ["recording", "cellphone-lock"],
  ["gps", "satellite-variant"],
  ["finish", "flag-checkered"],
] as const;

const FIGURES = { percent: COMPLETION_PERCENT, bridged: MAX_BRIDGED_SHARE * 100, ...SPEED_CAP_KMH };

/** Any larger, and an e-mail address would break across lines on a small phone. */
const CONTACT_TEXT_SCALE = 1.5;

export function LapRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <JoinedCards>
      {RULES.map(([rule, icon]) => (
        <LinkRow
          key={rule}
          icon={icon}
          title={t(`settings.help.rules.${rule}.title`, FIGURES)}
          detail={t(`settings.help.rules.${rule}.text`, FIGURES)}
        />
      ))}
    </JoinedCards>
  );
}

export function OperatorContact(): ReactElement | null {
  const { t } = useTranslation();
  const { data: contact } = useStoredQuery(
    ["operatorContact"],
    async (db) => (await getSetting(db, "operatorContact")) ?? null,
  );
  if (contact === undefined) return null;
  if (!contact)
    return <Notice message={t(contact === null ? "settings.help.contactUnknown" : "settings.help.contactMissing")} />;
  const address = emailAddressIn(contact);
  return (
    <Card>
      <Text selectable variant="bodyLarge" maxFontSizeMultiplier={CONTACT_TEXT_SCALE}>
        {contact}
      </Text>
      {address && (
        <ActionButton
          kind="secondary"
          icon="email-outline"
          label={t("settings.help.write")}
          onPress={() => writeEmail(address)}
        />
      )}
    </Card>
  );
}
