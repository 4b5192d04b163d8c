import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";
import { EmptyState } from "@/components/common/empty-state";
import { PAGE_CONTENT } from "@/components/common/page";
import { PullToRefresh } from "@/components/common/pull-to-refresh";
import { QueryView } from "@/components/common/query-view";
import { StaleNotice } from "@/components/common/stale-notice";
import { SectionTitle } from "@/components/common/typography";
import { FriendCard, RELATIONS } from "@/components/friends/friend-card";
import { PeopleSearch } from "@/components/friends/people-search";
import { SPACE } from "@/constants/layout";
import { useFriends } from "@/hooks/social/useSocialLists";

export function FriendListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFriends();
  const sections = RELATIONS.map((key) => ({ key, data: query.data?.[key] ?? [] })).filter(({ data }) => data.length);
  const blank = (
    <EmptyState icon="account-multiple-outline" title={t("friends.none.title")} message={t("friends.none.message")} />
  );
  return (
    <SectionList
      tabIndex={0}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={PAGE_CONTENT}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      sections={sections}
      keyExtractor={({ id }) => id}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <StaleNotice query={query} title={t("friends.needConnection")} />
          <PeopleSearch list={query.data} />
        </>
      }
      ListEmptyComponent={
        <QueryView remote query={query}>
          {() => blank}
        </QueryView>
      }
      renderSectionHeader={({ section: { key, data } }) => (
        <SectionTitle>{t(`friends.sections.${key}`, { amount: data.length })}</SectionTitle>
      )}
      renderItem={({ item, section }) => <FriendCard person={item} relation={section.key} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
