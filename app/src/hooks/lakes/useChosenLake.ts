import type { LakeId } from "@lake-trail/core/lakes";
import { useState } from "react";
import { useTours } from "../tours/useTours";

/** A lake picker's state: the lake of the newest active tour, until the user picks another. */
export function useChosenLake(): [LakeId, (lakeId: LakeId) => void] {
  const [chosen, choose] = useState<LakeId>();
  const touring = useTours().data?.active[0]?.lakeId;
  return [chosen ?? touring ?? "balaton", choose];
}
