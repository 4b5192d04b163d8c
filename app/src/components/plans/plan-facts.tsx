import type { Plan } from "@lake-trail/core/contracts";
import { isToday } from "@lake-trail/core/social";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useFormats } from "@/hooks/common/useDevice";
import { useLakes } from "@/hooks/map/useLakes";
import { usePosition } from "@/hooks/recording/useLocationAccess";
import { useTourName } from "@/hooks/tours/useTours";
import { clock } from "@/services/clock";
import { openInMapsApp } from "@/services/links";
import { ActionButton } from "../common/action-button";
import { Card } from "../common/card";
import { Tag } from "../common/tag";
import { Headline, Muted, SectionTitle } from "../common/typography";
import { PersonRow } from "../friends/person-row";
import { MapActions } from "../places/map-actions";
import { MeetingMap } from "./meeting-map";
import { ChangeNotice } from "./plan-notices";
import { StatusTag } from "./plan-row";

export function PlanFacts({ plan }: { plan: Plan }): ReactElement {
  const { startsAtMs, note, owner, invitees, invitation } = plan;
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useTourName();
  return (
    <>
      <ChangeNotice plan={plan} />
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
      <MeetingCard plan={plan} />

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

/** On the day, its map moves and shows the user. Until then it is a picture, which does not catch the page's scrolling. */
function MeetingCard({ plan }: { plan: Plan }): ReactElement {
  const { lakeId, meetingPoint } = plan;
  const { t } = useTranslation();
  const lake = useLakes()[lakeId];
  const today = isToday(plan, clock.now());
  const position = usePosition(useIsFocused() && today);
  return (
    <Card>
      <MeetingMap lake={lake} point={meetingPoint} focus={meetingPoint} position={position} still={!today}>
        {today && <MapActions lake={lake} />}
      </MeetingMap>
      <ActionButton
        kind="secondary"
        icon="open-in-new"
        label={t("map.openInMaps")}
        onPress={() => openInMapsApp(meetingPoint, t("plans.meeting.label"))}
      />
    </Card>
  );
}
