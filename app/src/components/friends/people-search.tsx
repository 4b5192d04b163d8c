import { zodResolver } from "@hookform/resolvers/zod";
import {
  type FriendList,
  MAX_SEARCH_MATCHES,
  nameKey,
  peopleSearchSchema,
  type Person,
} from "@lake-trail/core/contracts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeFailure } from "@/api/call-failure";
import { SPACE } from "@/constants/layout";
import { useProfile } from "@/hooks/account/useAccount";
import { useOnline } from "@/hooks/common/useDevice";
import { usePeopleSearch } from "@/hooks/social/useSocialLists";
import { ActionButton } from "../common/action-button";
import { Card } from "../common/card";
import { LabelledInput } from "../common/labelled-input";
import { Notice } from "../common/notice";
import { SectionTitle } from "../common/typography";
import { FriendCard, RELATIONS } from "./friend-card";

/** Without the list, everyone found is offered a request; the server ignores one that is not needed. */
export function PeopleSearch({ list }: { list?: FriendList }): ReactElement {
  const { t } = useTranslation();
  const search = usePeopleSearch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(peopleSearchSchema),
    defaultValues: { query: "" },
  });
  const submit = handleSubmit((body) => search.mutate(body));
  return (
    <>
      <Card>
        <LabelledInput
          control={control}
          name="query"
          label={t("friends.search.label")}
          hint={list && t("friends.search.hint", { tag: list.ownTag })}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChange={search.reset}
          onSubmitEditing={submit}
        />
        <ActionButton
          icon="magnify"
          label={t("friends.search.button")}
          disabled={!useOnline()}
          busy={search.isPending}
          onPress={submit}
        />
      </Card>
      {search.error && <Notice tone="error" message={describeFailure(search.error)} />}
      {search.data && <Matches query={search.variables.query} people={search.data} list={list} />}
    </>
  );
}

function Matches({ query, people, list }: { query: string; people: Person[]; list?: FriendList }): ReactElement {
  const { t } = useTranslation();
  const own = useProfile().data;
  const isOwn = [own?.displayName, own?.email].some((text) => text && nameKey(text) === nameKey(query));
  if (people.length === 0) return <Notice message={t(`friends.search.${isOwn ? "self" : "none"}`)} />;
  return (
    <View role="region" aria-label={t("friends.search.results")} style={styles.matches}>
      <SectionTitle>{t("friends.search.results")}</SectionTitle>
      {people.map((person) => (
        <FriendCard
          key={person.id}
          person={person}
          relation={RELATIONS.find((relation) => list?.[relation].some(({ id }) => id === person.id))}
        />
      ))}
      {people.length === MAX_SEARCH_MATCHES && <Notice message={t("friends.search.many")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  matches: { gap: SPACE.md },
});
