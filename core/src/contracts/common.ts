import { z } from "zod";
import { LAKE_IDS } from "../lakes";
import { MODES } from "../tracking";

const LATEST_TIME_MS = Date.UTC(2200, 0);

export const LANGUAGES = ["en", "hu"] as const;
export type Language = (typeof LANGUAGES)[number];

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const lakeIdSchema = z.enum(LAKE_IDS);
export const modeSchema = z.enum(MODES);
export const languageSchema = z.enum(LANGUAGES);

/** Milliseconds since 1970, UTC. iPhones report fractions. */
export const timeMsSchema = z.number().min(0).max(LATEST_TIME_MS);

export const latLonSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

/** A whole number in a query string. */
export const queryIntSchema = z.coerce.number<number>().pipe(z.int32().min(0));

export const okSchema = z.object({ ok: z.literal(true) });
