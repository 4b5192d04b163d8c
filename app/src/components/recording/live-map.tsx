import type { Lake } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useLiveCovered, useLivePosition, usePathPieces, usePathTail } from "@/hooks/recording/useRecording";
import type { MapLine } from "../map/model";
import { LakeMap } from "../map/lake-map";
import { linesOfKind, useCoveredLines } from "../tours/tour-lines";

/** Of all its lines, a fix gives new points to the tail alone. */
export function LiveMap({ lake }: { lake: Lake }): ReactElement {
  const lines: MapLine[] = [
    ...useCoveredLines(lake, useLiveCovered()),
    ...linesOfKind("path", usePathPieces() ?? []),
    { id: "tail", kind: "path", points: usePathTail() ?? [] },
  ];
  return <LakeMap follow lake={lake} lines={lines} position={useLivePosition()} style={styles.map} />;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
