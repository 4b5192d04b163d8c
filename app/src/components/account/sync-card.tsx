import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { describeFailure } from "@/api/call-failure";
import { syncStatusAtom } from "@/atoms/app";
import { useUnsynced } from "@/hooks/account/useAccount";
import { syncNow } from "@/services/sync/scheduler";
import { ActionButton } from "../common/action-button";
import { Card } from "../common/card";
import { Notice } from "../common/notice";

export function SyncCard(): ReactElement {
  const { t } = useTranslation();
  const { running, failure } = useAtomValue(syncStatusAtom);
  const { waiting, refused, changes } = useUnsynced() ?? {};
  return (
    <Card>
      {waiting === 0 && refused === 0 && changes?.length === 0 && (
        <Text variant="bodyMedium">{t("account.sync.done")}</Text>
      )}
      {waiting ? <Text variant="bodyMedium">{t("account.sync.waiting", { amount: waiting })}</Text> : null}
      {changes?.map((change) => (
        <Text key={change} variant="bodyMedium">
          {t(`account.sync.changes.${change}`)}
        </Text>
      ))}
      {refused ? <Notice tone="error" message={t("account.sync.refused", { amount: refused })} /> : null}
      {failure ? <Notice tone="warning" icon="cloud-off-outline" message={describeFailure(failure)} /> : null}
      <ActionButton
        kind="secondary"
        icon="sync"
        label={t(`account.sync.${running ? "running" : "now"}`)}
        busy={running}
        onPress={() => syncNow({ retryRefused: true })}
      />
    </Card>
  );
}
