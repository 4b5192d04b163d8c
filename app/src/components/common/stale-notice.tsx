import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormats, useOnline } from "@/hooks/common/useDevice";
import type { ServerQuery } from "@/hooks/common/useServerQuery";
import { ActionButton } from "./action-button";
import { Notice } from "./notice";

interface Props {
  query: Omit<ServerQuery<unknown>, "data">;
  title?: string;
}

/** Says how old the data on screen is, while it cannot be renewed. */
export function StaleNotice({ query, title }: Props): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const formats = useFormats();
  if (!query.stale || query.fetchedAtMs === undefined) return null;
  const time = formats.dateTime(query.fetchedAtMs);
  const cause = online ? (query.isFetching ? "waiting" : "unreachable") : "offline";
  return (
    <Notice icon="cloud-off-outline" title={title} message={t(`account.stale.${cause}`, { time })}>
      {online && <ActionButton kind="text" label={t("common.retry")} busy={query.isFetching} onPress={query.refetch} />}
    </Notice>
  );
}
