import { Refusal } from "@lake-trail/core/contracts";
import { LAKE_IDS } from "@lake-trail/core/lakes";
import { type Handlers, newestLake, type State } from "./state";

export function lakeHandlers(state: State): Handlers {
  return {
    listLakes: () => ({ lakes: LAKE_IDS.map((id) => newestLake(state, id)) }),

    getLake({ params: { id }, query: { routeVersion = newestLake(state, id).routeVersion } }) {
      const lake = state.lakes.find((lake) => lake.id === id && lake.routeVersion === routeVersion);
      if (!lake) throw new Refusal("not_found", "There is no such route.");
      return lake;
    },
  };
}
