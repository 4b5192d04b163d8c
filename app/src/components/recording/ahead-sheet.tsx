import { MEDALS, reachesMedal } from "@lake-trail/core/awards";
import { type Lake, type Place, PLACE_CATEGORIES, routeOf, stepsIn, type Town } from "@lake-trail/core/lakes";
import {
  type Ahead,
  inOrderAhead,
  metresToCover,
  progressOf,
  type RoutePosition,
  stepsOf,
  stepsToComplete,
} from "@lake-trail/core/progress";
import { atom, useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { liveReadingAtom } from "@/atoms/recording";
import { type IconName, PLACE_ICONS } from "@/constants/icons";
import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useMedalDates, useMedalTitle } from "@/hooks/awards/useAwards";
import { useFormats, useLargeText } from "@/hooks/common/useDevice";
import { type TownsAhead, useDistanceAhead } from "@/hooks/recording/useAhead";
import { useLiveCovered } from "@/hooks/recording/useRecording";
import { ActionButton, ButtonRow } from "../common/action-button";
import { Choices } from "../common/choices";
import { Icon } from "../common/icon";
import { Sheet } from "../common/sheet";
import { Muted } from "../common/typography";
import { DETOUR_M, PlaceFacts } from "../places/places-sheet";

const KINDS = ["town", ...PLACE_CATEGORIES] as const;
const ROWS = { first: 5, more: 15 };
/** The route does not pass through a town whose centre is further from it than this. */
export const THROUGH_TOWN_M = 2000;

const onSideWayAtom = atom((get) => get(liveReadingAtom)?.sideWay === "willCount");

interface Props {
  lake: Lake;
  position: RoutePosition;
}

export function AheadSheet(props: Props & TownsAhead & { onDismiss: () => void }): ReactElement {
  const { lake, position, towns, goal, toggleGoal, onDismiss } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const [{ kind, rows }, setList] = useState({ kind: KINDS[0] as (typeof KINDS)[number], rows: ROWS.first });
  const [place, setPlace] = useState<Place | null>(null);

  if (place) {
    const back = (): void => setPlace(null);
    // The same sheet with other content: an iPhone cannot open a second while the first is closing.
    return (
      <Sheet visible title={place.name} onDismiss={back}>
        <PlaceFacts lake={lake} place={place} from={position.point} direction={position.direction} />
        <ActionButton kind="secondary" label={t("common.back")} onPress={back} />
      </Sheet>
    );
  }

  const places = lake.places.filter(({ category }) => category === kind);
  const listed: Ahead<Town | Place>[] = kind === "town" ? towns : inOrderAhead(routeOf(lake), position, places);

  const rowOf = ({ item, metres, offRouteM }: Ahead<Town | Place>): ReactElement => {
    const onTheWay = offRouteM < (kind === "town" ? THROUGH_TOWN_M : DETOUR_M);
    const detail = onTheWay
      ? undefined
      : t("recording.status.offRoute", { distance: formats.roughDistance(offRouteM) });
    const row = { name: item.name, metres, detail };
    if ("category" in item) {
      return (
        <TouchableRipple key={item.id} role="button" onPress={() => setPlace(item)}>
          <AheadRow {...row} icon={PLACE_ICONS[item.category]} />
        </TouchableRipple>
      );
    }
    const isGoal = item === goal?.item;
    return (
      <TouchableRipple key={item.name} role="checkbox" aria-checked={isGoal} onPress={() => toggleGoal(item)}>
        {isGoal ? (
          <AheadRow {...row} accent icon="flag-variant" detail={t("recording.ahead.todaysGoal")} />
        ) : (
          <AheadRow {...row} icon="flag-variant-outline" />
        )}
      </TouchableRipple>
    );
  };

  return (
    <Sheet visible title={t("recording.ahead.title")} onDismiss={onDismiss}>
      <Milestones lake={lake} position={position} />
      <Choices
        quiet
        compact
        label={t("recording.ahead.title")}
        options={KINDS.map((value) => ({ value, label: t(`recording.ahead.kinds.${value}`) }))}
        chosen={kind}
        onPress={(chosen) => setList({ kind: chosen, rows: ROWS.first })}
      />
      {!position.direction && <Muted>{t("recording.ahead.nearby")}</Muted>}
      <View style={styles.list}>
        {kind === "town" && <Muted variant="bodySmall">{t("recording.ahead.chooseGoal")}</Muted>}
        {listed.length === 0 && <Muted>{t("recording.ahead.none")}</Muted>}
        {listed.slice(0, rows).map(rowOf)}
      </View>
      <ButtonRow>
        {listed.length > rows && (
          <ActionButton
            kind="text"
            label={t("recording.ahead.more")}
            onPress={() => setList({ kind, rows: rows + ROWS.more })}
          />
        )}
        <ActionButton kind="secondary" label={t("common.close")} onPress={onDismiss} />
      </ButtonRow>
    </Sheet>
  );
}

/** Where the next medal and the finish will be reached, going on this way round. */
function Milestones({ lake, position: { index, direction } }: Props): ReactNode {
  const { t } = useTranslation();
  const titleOf = useMedalTitle();
  const held = useMedalDates().data;
  const covered = useLiveCovered() ?? [];
  const onSideWay = useAtomValue(onSideWayAtom);
  const progress = progressOf(lake, covered);
  if (!direction || progress.completed) return null;

  const route = routeOf(lake);
  // The last medal comes with completion, short of its threshold.
  const metresTo = (km: number): number => {
    const steps = Math.min(stepsOf(route, km), stepsToComplete(route)) - stepsIn(covered);
    return metresToCover(route, covered, { index, direction, onSideWay }, steps) ?? 0;
  };
  const medal = held && MEDALS[lake.id].find((each) => !held[each.id] && !reachesMedal(each, progress));
  return (
    <View>
      {medal && (
        <AheadRow
          accent
          icon="medal-outline"
          name={t("recording.ahead.medal")}
          detail={titleOf(medal)}
          metres={metresTo(medal.thresholdKm)}
        />
      )}
      <AheadRow accent icon="flag-checkered" name={t("recording.ahead.finish")} metres={metresTo(lake.routeLengthKm)} />
    </View>
  );
}

interface RowProps {
  icon: IconName;
  name: string;
  detail?: string;
  metres: number;
  accent?: boolean;
}

function AheadRow({ icon, name, detail, metres, accent }: RowProps): ReactElement {
  const { colors } = useTrailTheme();
  const largeText = useLargeText();
  const { distance, time } = useDistanceAhead()(metres);
  return (
    <View style={largeText ? styles.stacked : styles.row}>
      {!largeText && <Icon name={icon} color={accent ? colors.tertiary : colors.primary} />}
      <View style={!largeText && styles.words}>
        <Text variant="titleSmall">{name}</Text>
        {detail && <Muted variant="bodySmall">{detail}</Muted>}
      </View>
      <View style={!largeText && styles.figures}>
        <Text variant="titleSmall" style={styles.figure}>
          {distance}
        </Text>
        {time && <Muted variant="bodySmall">{time}</Muted>}
      </View>
    </View>
  );
}

const ROW_HEIGHT = TOUCH_TARGET + SPACE.xs;

const styles = StyleSheet.create({
  // As tall for each kind, so that the choices above it stay under the thumb.
  list: { minHeight: ROWS.first * ROW_HEIGHT + SPACE.lg },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: ROW_HEIGHT },
  stacked: { paddingVertical: SPACE.sm },
  words: { flex: 1 },
  figures: { alignItems: "flex-end" },
  figure: { fontVariant: ["tabular-nums"] },
});
