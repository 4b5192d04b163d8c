import type { Answer, Person } from "@lake-trail/core/contracts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/layout";
import { useOnline } from "@/hooks/common/useDevice";
import { useSocialChange } from "@/hooks/social/useSocialChange";
import { ActionButton } from "../common/action-button";
import { Card } from "../common/card";
import { DestructiveButton } from "../common/confirm-sheet";
import { PersonRow } from "./person-row";

/** The lists of a `FriendList`, in the order of the screen. */
export const RELATIONS = ["incoming", "friends", "outgoing"] as const;
type Relation = (typeof RELATIONS)[number];

interface ActionProps {
  person: Person;
  disabled: boolean;
}

/** A person, with what the user can do about them. Without a relation, they are a stranger. */
export function FriendCard({ person, relation }: { person: Person; relation?: Relation }): ReactElement {
  const Actions = relation
    ? { incoming: AnswerRequest, friends: RemoveFriend, outgoing: Withdraw }[relation]
    : AddFriend;
  return (
    <Card style={styles.card}>
      <PersonRow person={person}>
        <Actions person={person} disabled={!useOnline()} />
      </PersonRow>
    </Card>
  );
}

function AddFriend({ person, disabled }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useSocialChange("requestFriend");
  const send = (): void => mutate({ body: { userId: person.id } });
  return (
    <ActionButton kind="secondary" label={t("friends.send")} disabled={disabled} busy={isPending} onPress={send} />
  );
}

function Withdraw({ person, disabled }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useSocialChange("withdrawRequest");
  const withdraw = (): void => mutate({ params: { userId: person.id } });
  return (
    <ActionButton kind="text" label={t("friends.withdraw")} disabled={disabled} busy={isPending} onPress={withdraw} />
  );
}

function AnswerRequest({ person, disabled }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useSocialChange("answerFriend");
  const button = (status: Answer, kind: "primary" | "text"): ReactElement => (
    <ActionButton
      kind={kind}
      label={t(`friends.answer.${status}`)}
      disabled={disabled || isPending}
      busy={isPending && variables.body.status === status}
      onPress={() => mutate({ params: { userId: person.id }, body: { status } })}
    />
  );
  return (
    <>
      {button("declined", "text")}
      {button("accepted", "primary")}
    </>
  );
}

function RemoveFriend({ person, disabled }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useSocialChange("dropFriend");
  const remove = (close: () => void): void => {
    close();
    mutate({ params: { userId: person.id } });
  };
  return (
    <DestructiveButton
      button={{ kind: "text", label: t("friends.remove.button"), disabled, busy: isPending }}
      title={t("friends.remove.title", { name: person.displayName })}
      message={t("friends.remove.message")}
      confirmLabel={t("friends.remove.confirm")}
      onConfirm={remove}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
});
