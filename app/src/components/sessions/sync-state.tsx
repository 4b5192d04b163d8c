import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeRefusal } from "@/api/call-failure";
import type { Session } from "@/data/schema";
import { Tag } from "../common/tag";
import { Muted } from "../common/typography";

const TONES = { local: "neutral", synced: "good", refused: "waiting" } as const;

/** Whether the server has the session and, if it refused it or does not count it all, why. */
export function SyncState({ session: { syncState, refusal } }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const isUncounted = syncState === "synced" && refusal !== null;
  return (
    <>
      <Tag
        tone={isUncounted ? "waiting" : TONES[syncState]}
        label={t(`sessions.sync.${isUncounted ? "uncounted" : syncState}`)}
      />
      {refusal && (
        <Muted>
          {describeRefusal(refusal.code)}
          {!isUncounted && ` ${t("sessions.refusedStays")}`}
        </Muted>
      )}
    </>
  );
}
