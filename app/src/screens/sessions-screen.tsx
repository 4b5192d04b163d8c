import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { ActionButton } from "@/components/common/action-button";
import { EmptyState } from "@/components/common/empty-state";
import { FULL_PAGE_CONTENT, LONG_LIST } from "@/components/common/page";
import { PullToRefresh } from "@/components/common/pull-to-refresh";
import { RecordsView } from "@/components/common/records-view";
import { SessionRow } from "@/components/sessions/session-row";
import { usePastSessions } from "@/hooks/tours/useSessions";

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePastSessions();
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return (
    <FlatList
      tabIndex={0}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={FULL_PAGE_CONTENT}
      data={query.data}
      {...LONG_LIST}
      onEndReached={loadMore}
      renderItem={({ item }) => <SessionRow session={item} />}
      ListEmptyComponent={
        <RecordsView query={query}>
          {() => <EmptyState icon="history" title={t("sessions.emptyTitle")} message={t("sessions.empty")} />}
        </RecordsView>
      }
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <ActionButton kind="secondary" label={t("common.retry")} onPress={loadMore} />
        ) : null
      }
    />
  );
}
