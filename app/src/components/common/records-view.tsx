import { useAtomValue } from "jotai";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/call-failure";
import { syncStatusAtom } from "@/atoms/app";
import { useRecordsKnown } from "@/hooks/account/useAccount";
import { useOnline } from "@/hooks/common/useDevice";
import { syncNow } from "@/services/sync/scheduler";
import { ActionButton } from "./action-button";
import { Notice } from "./notice";
import { QueryView } from "./query-view";

/**
 * A `QueryView` of the user's tours, sessions or awards. On a new phone, that none are stored does not mean that there
 * are none: until they have all arrived, an empty result waits for the sync, and any other comes with a notice.
 */
export function RecordsView<Data extends object>(props: ComponentProps<typeof QueryView<Data>>): ReactElement {
  const known = useRecordsKnown();
  const { data } = props.query;
  if (!known && data && Object.keys(data).length === 0) return <FirstSyncWait />;
  return (
    <>
      {!known && <FirstSyncNotice />}
      <QueryView {...props} />
    </>
  );
}

function FirstSyncWait(): ReactElement {
  const { running, failure } = useAtomValue(syncStatusAtom);
  return (
    <QueryView remote query={{ data: undefined, isError: failure !== null && !running, refetch: syncNow }}>
      {() => null}
    </QueryView>
  );
}

function FirstSyncNotice(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { running, failure } = useAtomValue(syncStatusAtom);
  if (!failure) return <Notice icon="cloud-download-outline" message={t("account.firstSync.running")} />;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t("account.firstSync.failed")}
      message={describeFailure(failure)}
    >
      {online && <ActionButton kind="text" label={t("common.retry")} busy={running} onPress={syncNow} />}
    </Notice>
  );
}
