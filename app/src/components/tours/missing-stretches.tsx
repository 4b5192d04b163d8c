import { boundsOf } from "@lake-trail/core/geo";
import { type Lake, routeOf, type RouteSpan } from "@lake-trail/core/lakes";
import { lineOf, missingStretches } from "@lake-trail/core/progress";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { SPACE } from "@/constants/layout";
import type { Tour } from "@/data/schema";
import { useFormats } from "@/hooks/common/useDevice";
import { usePosition } from "@/hooks/recording/useLocationAccess";
import { gapName } from "@/i18n/route-words";
import { Card } from "../common/card";
import { EmptyState } from "../common/empty-state";
import { LinkRow } from "../common/link-row";
import { PAGE_CONTENT } from "../common/page";
import { SectionTitle } from "../common/typography";
import { LakeMap } from "../map/lake-map";
import { missingLines, useCoveredLines } from "./tour-lines";
import { TourProgress } from "./tour-progress";

/** What a tour lacks, on the map and as a list. Pressing a stretch moves the map to it. */
export function MissingStretches({ lake, tour, gap }: { lake: Lake; tour: Tour; gap?: RouteSpan }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [frame, setFrame] = useState(() => boundsOf(gap ? lineOf(routeOf(lake), gap) : lake.waypoints));
  const { covered } = tour;
  const untouched = covered.length === 0;
  const listed = useMemo(() => (untouched ? [] : missingStretches(lake, covered)), [lake, covered, untouched]);
  const missing = useMemo(() => (untouched ? [] : missingLines(lake, covered)), [lake, covered, untouched]);
  const lines = [...useCoveredLines(lake, covered), ...missing];

  const blank = untouched ? "whole" : "none";

  return (
    <>
      <LakeMap lake={lake} lines={lines} frame={frame} position={usePosition()} style={styles.half} />
      <FlatList
        tabIndex={0}
        style={styles.half}
        contentContainerStyle={[PAGE_CONTENT, styles.list]}
        data={listed}
        ListHeaderComponentStyle={styles.list}
        ListHeaderComponent={
          <>
            <Card>
              <TourProgress lake={lake} progress={tour} />
            </Card>
            {listed.length > 0 && <SectionTitle>{t("home.missing.longestFirst")}</SectionTitle>}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="map-marker-path"
            title={t(`home.missing.${blank}Title`)}
            message={t(`home.missing.${blank}`)}
          />
        }
        renderItem={({ item }) => (
          <LinkRow
            icon="map-marker-distance"
            title={gapName(item, t, formats)}
            detail={formats.roughDistance(item.metres)}
            onPress={() => setFrame(boundsOf(item.line))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  list: { gap: SPACE.sm },
});
