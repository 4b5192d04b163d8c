import type { LeaderboardFilter } from "@lake-trail/core/contracts";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/common/empty-state";
import { Footer, LONG_LIST, PAGE_CONTENT } from "@/components/common/page";
import { PullToRefresh } from "@/components/common/pull-to-refresh";
import { QueryView } from "@/components/common/query-view";
import { StaleNotice } from "@/components/common/stale-notice";
import { Muted } from "@/components/common/typography";
import { BoardFilters, type BoardFiltersProps } from "@/components/leaderboard/board-filters";
import { StandingRow } from "@/components/leaderboard/standing-row";
import { SPACE } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { useCurrentUserId } from "@/hooks/common/useStoredQuery";
import { useChosenLake } from "@/hooks/map/useLakes";
import { useLastBoard, useLeaderboard } from "@/hooks/social/useLeaderboard";
import { clock } from "@/services/clock";

export function LeaderboardScreen(): ReactElement | null {
  const [lake] = useChosenLake();
  const last = useLastBoard();
  const [picked, pick] = useState<LeaderboardFilter>();
  if (last.isPending) return null;
  return <Board filter={picked ?? last.data?.value ?? { lake, period: "week", mode: "all" }} onChange={pick} />;
}

function Board({ filter, onChange }: Pick<BoardFiltersProps, "filter" | "onChange">): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const userId = useCurrentUserId();
  const board = useLeaderboard(filter);
  const me = board.data?.me;

  return (
    <>
      <FlatList
        data={board.data?.rows}
        {...LONG_LIST}
        keyExtractor={(row) => row.userId}
        renderItem={({ item }) => <StandingRow {...item} own={item.userId === userId} />}
        refreshControl={<PullToRefresh />}
        contentContainerStyle={[PAGE_CONTENT, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <BoardFilters filter={filter} onChange={onChange} pastPeriodMs={board.pastPeriodMs} />
            <StaleNotice query={board} />
            {board.fetchedAtMs !== undefined && !board.stale && (
              <Muted variant="bodySmall" style={styles.updated}>
                {t("leaderboard.updated", { time: formats.moment(board.fetchedAtMs, clock.now()) })}
              </Muted>
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryView remote query={board}>
            {() => (
              <EmptyState
                icon="trophy-outline"
                title={t("leaderboard.empty.title")}
                message={t("leaderboard.empty.message")}
              />
            )}
          </QueryView>
        }
      />
      {board.data && (
        <Footer>
          <StandingRow
            own
            pinned
            userId={userId}
            rank={me?.rank ?? null}
            displayName={t("leaderboard.you")}
            totalKm={me?.totalKm ?? 0}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.xs, paddingVertical: SPACE.sm },
  header: { gap: SPACE.sm, marginBottom: SPACE.xs },
  updated: { marginHorizontal: SPACE.xs },
});
