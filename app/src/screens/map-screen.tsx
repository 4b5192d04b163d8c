import { BUNDLED_LAKES, type LakeId } from "@lake-trail/core/lakes";
import { type ReactElement, useState } from "react";
import { LakePicker } from "@/components/common/pickers";
import { TrailMap } from "@/components/map/trail-map";

export function MapScreen(): ReactElement {
  const [lakeId, setLakeId] = useState<LakeId>("balaton");
  return (
    <>
      <LakePicker value={lakeId} onChange={setLakeId} />
      <TrailMap lake={BUNDLED_LAKES[lakeId]} />
    </>
  );
}
