import type { Lake } from "@lake-trail/core/lakes";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { liveReadingAtom } from "@/atoms/recording";
import { FarWarning } from "../tours/far-warning";

/** Whoever goes on past this means to record here, and needs the map more than the warning. */
const START_M = 200;

/** Tour start cannot warn of the wrong lake before location is allowed, which the first Start does. */
export function FarAtStart({ lake }: { lake: Lake }): ReactElement | null {
  const reading = useAtomValue(liveReadingAtom);
  return reading && reading.distanceM < START_M ? <FarWarning lake={lake} position={reading.position} /> : null;
}
