import type { LeaderboardFilter } from "@lake-trail/core/contracts";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/common/empty-state";
import { Footer, PAGE_CONTENT } from "@/components/common/page";
import { QueryView } from "@/components/common/query-view";
import { StaleNotice } from "@/components/common/stale-notice";
import { BoardFilters } from "@/components/leaderboard/board-filters";
import { StandingRow } from "@/components/leaderboard/standing-row";
import { SPACE } from "@/constants/layout";
import { useServerQuery } from "@/hooks/common/useServerQuery";
import { useChosenLake } from "@/hooks/map/useLakes";

export function LeaderboardScreen(): ReactElement {
  const { t } = useTranslation();
  const [lake] = useChosenLake();
  const [picked, pick] = useState<LeaderboardFilter>();
  const filter = picked ?? { lake, period: "week", mode: "all" };
  const board = useServerQuery("getLeaderboard", { query: filter });
  const me = board.data?.me;

  return (
    <>
      <FlatList
        data={board.data?.rows}
        keyExtractor={(row) => row.userId}
        renderItem={({ item }) => <StandingRow {...item} own={item.userId === me?.userId} testID="standing" />}
        contentContainerStyle={[PAGE_CONTENT, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <BoardFilters filter={filter} onChange={pick} />
            <StaleNotice query={board} />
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
            rank={me?.rank ?? null}
            displayName={t("leaderboard.you")}
            totalKm={me?.totalKm ?? 0}
            testID="own-standing"
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.xs, paddingVertical: SPACE.sm },
  header: { gap: SPACE.sm, marginBottom: SPACE.sm },
});
