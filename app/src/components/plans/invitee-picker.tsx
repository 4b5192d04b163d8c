import type { Person } from "@lake-trail/core/contracts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFriends } from "@/hooks/social/useSocialLists";
import { Choices } from "../common/choices";
import { QueryView } from "../common/query-view";
import { Muted } from "../common/typography";

interface Props {
  /** Sorted by name. */
  people: Person[];
  value: string[];
  onChange: (ids: string[]) => void;
}

export function InviteePicker({ people, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = people.map(({ id, displayName, tag }, index) => {
    const hasNamesake = [people[index - 1], people[index + 1]].some((other) => other?.displayName === displayName);
    const icon = value.includes(id) ? ("check" as const) : ("plus" as const);
    return { value: id, label: hasNamesake ? `${displayName} #${tag}` : displayName, icon };
  });
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);

  return (
    <QueryView remote query={useFriends()}>
      {() =>
        people.length > 0 ? (
          <Choices label={t("plans.form.invite")} options={options} chosen={value} onPress={toggle} />
        ) : (
          <Muted>{t("plans.form.noFriends")}</Muted>
        )
      }
    </QueryView>
  );
}
