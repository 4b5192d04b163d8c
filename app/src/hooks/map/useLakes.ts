import type { Lake, LakeId } from "@lake-trail/core/lakes";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { lakesAtom } from "@/atoms/app";
import { useTours } from "../tours/useTours";

/** The newest version of each lake that this phone holds. */
export function useLakes(): Record<LakeId, Lake> {
  return useAtomValue(lakesAtom);
}

/** A lake picker's state: the lake of the newest active tour, until the user picks another. */
export function useChosenLake(): [LakeId, (lakeId: LakeId) => void] {
  const [chosen, choose] = useState<LakeId>();
  const touring = useTours().data?.active[0]?.lakeId;
  return [chosen ?? touring ?? "balaton", choose];
}
