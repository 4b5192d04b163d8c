import balaton from "./data/balaton.json" with { type: "json" };
import tisza from "./data/tisza.json" with { type: "json" };
import velence from "./data/velence.json" with { type: "json" };
import type { Lake, LakeId } from "./lake";

/** Version 1 of each lake. An operator's import makes later versions, which phones fetch from the server. */
export const BUNDLED_LAKES = { balaton, tisza, velence } as Record<LakeId, Lake>;
