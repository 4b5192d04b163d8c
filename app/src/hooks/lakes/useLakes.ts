import type { Lake, LakeId } from "@lake-trail/core/lakes";
import { useAtomValue } from "jotai";
import { lakesAtom } from "@/atoms/lakes";

/** The newest version of each lake that this phone holds. */
export function useLakes(): Record<LakeId, Lake> {
  return useAtomValue(lakesAtom);
}
