import { PLACE_CATEGORIES, type PlaceCategory } from "@lake-trail/core/lakes";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Choices } from "@/components/common/choices";
import { PAGE_CONTENT } from "@/components/common/page";
import { LakePicker } from "@/components/common/pickers";
import { MapActions } from "@/components/places/map-actions";
import { PlacesMap } from "@/components/places/places-map";
import { useCoveredLines } from "@/components/tours/tour-lines";
import { PLACE_ICONS } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useChosenLake, useLakes } from "@/hooks/map/useLakes";
import { usePosition } from "@/hooks/recording/useLocationAccess";
import { useCoveredSpans } from "@/hooks/tours/useTours";

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation();
  const [lakeId, chooseLake] = useChosenLake();
  const [categories, setCategories] = useState<PlaceCategory[]>([]);
  const lake = useLakes()[lakeId];
  const position = usePosition(useIsFocused());
  const lines = useCoveredLines(lake, useCoveredSpans(lakeId).data);
  // With no chip chosen, nothing is filtered out.
  const places = useMemo(
    () => lake.places.filter(({ category }) => categories.length === 0 || categories.includes(category)),
    [lake.places, categories],
  );

  const toggle = (category: PlaceCategory): void =>
    setCategories(PLACE_CATEGORIES.filter((each) => categories.includes(each) !== (each === category)));

  return (
    <>
      <View style={[PAGE_CONTENT, styles.filters]}>
        <LakePicker value={lakeId} onChange={chooseLake} />
        <Choices
          compact
          label={t("map.places")}
          options={PLACE_CATEGORIES.map((value) => ({
            value,
            label: t(`map.categories.${value}`),
            icon: PLACE_ICONS[value],
          }))}
          chosen={categories}
          onPress={toggle}
        />
      </View>
      <View style={styles.map}>
        <PlacesMap key={lakeId} lake={lake} places={places} lines={lines} position={position} />
        <MapActions lake={lake} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  map: { flex: 1 },
});
