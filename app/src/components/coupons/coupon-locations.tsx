import { isSameLocation, type PartnerLocation } from "@lake-trail/core/contracts";
import { type LatLon, metresBetween } from "@lake-trail/core/geo";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { openInMapsApp } from "@/services/links";
import { ActionButton } from "../common/action-button";
import { JoinedCards } from "../common/card";
import { Icon } from "../common/icon";
import { LinkRow } from "../common/link-row";
import { Muted, SectionTitle } from "../common/typography";
import { locationName } from "./coupon-words";
import { ForStaff, useStaffLines } from "./for-staff";

/** The choice starts with so many, which keeps the button below it in view. */
const NEAREST_SHOWN = 3;

/** Where a coupon is good. It gives distances if it has the phone's `position`. */
export function LocationList({
  locations,
  position,
}: {
  locations: PartnerLocation[];
  position: LatLon | null;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      <View>
        <SectionTitle>{t("coupons.locations.title")}</SectionTitle>
        <Muted>{t("coupons.locations.hint")}</Muted>
      </View>
      <JoinedCards>
        {locations.map((location) => (
          <LinkRow
            key={locationName(location)}
            icon="map-marker-outline"
            title={location.name}
            detail={
              location.address + (position ? ` · ${formats.roughDistance(metresBetween(position, location))}` : "")
            }
            onPress={() => openInMapsApp(location, location.name)}
          />
        ))}
      </JoinedCards>
    </>
  );
}

interface ChoiceProps {
  locations: PartnerLocation[];
  chosen: PartnerLocation;
  disabled: boolean;
  onChoose: (location: PartnerLocation) => void;
}

/** Lets the staff say which location is theirs. */
export function LocationChoice({ locations, chosen, disabled, onChoose }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const linesOf = useStaffLines();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? locations : locations.slice(0, NEAREST_SHOWN);
  if (locations.length === 1) return <Text variant="bodyLarge">{locationName(chosen)}</Text>;

  return (
    <>
      <ForStaff words={(t) => t("coupons.confirm.where")} />
      <View role="radiogroup" aria-label={t("coupons.confirm.where")}>
        {shown.map((location) => {
          const checked = isSameLocation(location, chosen);
          const color = checked ? colors.onPrimaryContainer : colors.onSurface;
          return (
            <TouchableRipple
              key={locationName(location)}
              borderless
              role="radio"
              aria-checked={checked}
              disabled={disabled}
              onPress={() => onChoose(location)}
              style={[styles.option, checked && { backgroundColor: colors.primaryContainer }]}
            >
              <View style={styles.face}>
                <Icon name={checked ? "radiobox-marked" : "radiobox-blank"} color={color} />
                <Text variant="bodyLarge" style={[styles.name, { color }]}>
                  {locationName(location)}
                </Text>
              </View>
            </TouchableRipple>
          );
        })}
      </View>
      {shown.length < locations.length && (
        <ActionButton
          kind="text"
          label={linesOf((t) => t("coupons.confirm.others")).join(" · ")}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER,
  },
  face: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  name: { flex: 1 },
});
