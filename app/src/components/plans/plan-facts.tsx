import type { Plan } from "@lake-trail/core/contracts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useFormats } from "@/hooks/common/useDevice";
import { useChangeNotice } from "@/hooks/social/useSocialLists";
import { useTourName } from "@/hooks/tours/useTours";
import { Card } from "../common/card";
import { Notice } from "../common/notice";
import { Tag } from "../common/tag";
import { Headline, Muted, SectionTitle } from "../common/typography";
import { PersonRow } from "../friends/person-row";
import { MeetingMap } from "./meeting-map";
import { StatusTag } from "./plan-row";

export function PlanFacts({ plan }: { plan: Plan }): ReactElement {
  const { lakeId, startsAtMs, meetingPoint, note, owner, invitees, invitation } = plan;
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useTourName();
  const changed = useChangeNotice(plan);
  return (
    <>
      {changed && <Notice tone="warning" message={t("plans.changedBy", { name: owner.displayName })} />}
      <Card>
        <Headline role="heading" aria-level={2}>
          {nameOf(plan)}
        </Headline>
        <Text variant="bodyLarge">{t("plans.budapestTime", { time: formats.dateTime(startsAtMs) })}</Text>
        {note ? (
          <Text selectable variant="bodyLarge">
            {note}
          </Text>
        ) : null}
        {invitation && <StatusTag status={invitation.status} />}
      </Card>

      <SectionTitle>{t("plans.meeting.label")}</SectionTitle>
      <Card>
        <MeetingMap lakeId={lakeId} point={meetingPoint} focus={meetingPoint} />
      </Card>

      <SectionTitle>{t("plans.people")}</SectionTitle>
      <Card>
        <PersonRow person={owner}>
          <Tag label={t("plans.organiser")} />
        </PersonRow>
        {invitees.map((invitee) => (
          <PersonRow key={invitee.id} person={invitee}>
            <StatusTag status={invitee.status} />
          </PersonRow>
        ))}
        {invitees.length === 0 && <Muted>{t("plans.nobody")}</Muted>}
      </Card>
    </>
  );
}
