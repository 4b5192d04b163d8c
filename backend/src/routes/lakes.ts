import type { Context } from "../services/context";
import { getLake, listLakes } from "../services/lakes";
import type { Route } from "./endpoint";

export function lakeRoutes(route: Route, context: Context): void {
  route("listLakes", () => listLakes(context));
  route("getLake", ({ params, query }) => getLake(context, params.id, query.routeVersion));
}
