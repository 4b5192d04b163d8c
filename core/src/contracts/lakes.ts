import { z } from "zod";
import { type Lake, PLACE_CATEGORIES, PLACE_POSITIONS } from "../lakes";
import { lakeIdSchema, latLonSchema, queryIntSchema } from "./common";

const lakeVersionSchema = z.object({ id: lakeIdSchema, routeVersion: z.int(), placesVersion: z.int() });
export const lakeVersionsSchema = z.object({
  lakes: z.array(lakeVersionSchema),
  /** Who certifies a lap of them. It is no part of a certificate's facts, so that a change reaches them all. */
  issuer: z.string().optional(),
  /** How to reach whoever runs the server, in their own words. */
  operatorContact: z.string().optional(),
});

export const lakeParamsSchema = z.object({ id: lakeIdSchema });
/** An earlier route is needed to carry over the coverage that was measured on it. */
export const lakeQuerySchema = z.object({ routeVersion: queryIntSchema.optional() });

export const lakeSchema = lakeVersionSchema.extend({
  name: z.string(),
  routeLengthKm: z.number(),
  credits: z.object({ route: z.string(), towns: z.string(), places: z.string() }),
  waypoints: z.array(latLonSchema.extend({ corridorM: z.number(), approximate: z.boolean() })),
  towns: z.array(latLonSchema.extend({ name: z.string() })),
  places: z.array(
    latLonSchema.extend({
      id: z.string(),
      name: z.string(),
      category: z.enum(PLACE_CATEGORIES),
      address: z.string().nullable(),
      position: z.enum(PLACE_POSITIONS),
    }),
  ),
}) satisfies z.ZodType<Lake>;
