// The copy of a user's data that the privacy notice promises.
import { budapestDate } from "@lake-trail/core/calendar";
import { MAX_POINTS_PER_SESSION } from "@lake-trail/core/contracts";
import { writeGpx } from "@lake-trail/core/files";
import { segmentAt } from "@lake-trail/core/tracking";
import { eq, getTableName, is, or } from "drizzle-orm";
import { getTableConfig, type PgColumn, PgTable } from "drizzle-orm/pg-core";
import * as schema from "../db/schema";
import type { Context } from "./context";
import { listFriends } from "./friends";
import { type Account, listSessionLines, type SessionLine } from "./moderation";
import { readPoints } from "./tracks";

interface CopiedFile {
  name: string;
  text: string;
}

/** The server's working notes, which say nothing that the other fields do not. */
const LEFT_OUT = ["revision", "resumePoint", "finalCoverage", "nameKey"];
const IN_A_PAUSE = -1;

/** With times as people read them: `startedAtMs` becomes `startedAt`, in ISO 8601. */
function readable(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(readable);
  if (!value || typeof value !== "object") return value;
  const fields = Object.entries(value).filter(([name]) => !LEFT_OUT.includes(name));
  return Object.fromEntries(
    fields.map(([name, field]) =>
      name.endsWith("Ms") ? [name.replace(/Ms$/, ""), field ? new Date(field) : null] : [name, readable(field)],
    ),
  );
}

const jsonFile = (name: string, content: unknown): CopiedFile => ({
  name: `${name}.json`,
  text: `${JSON.stringify(readable(content), null, 2)}\n`,
});

/** The columns by which a row goes with an account. What a deletion removes is what a copy must hold. */
function ownerColumns(table: PgTable): PgColumn[] {
  return getTableConfig(table)
    .foreignKeys.filter((key) => key.onDelete === "cascade" && key.reference().foreignTable === schema.users)
    .flatMap((key) => key.reference().columns);
}

/** Every stored fix, also those that the tracker refused. */
async function trackFile({ db }: Context, { id, startedAtMs, pauses, tour }: SessionLine): Promise<CopiedFile> {
  const points = await readPoints(db, id, 0, MAX_POINTS_PER_SESSION);
  const fixes = points.map((point) => ({ ...point, segment: segmentAt(point.timeMs, pauses) ?? IN_A_PAUSE }));
  const name = [budapestDate(startedAtMs), tour.lakeId, tour.mode, id].join("_");
  return { name: `${name}.gpx`, text: writeGpx({ name, mode: tour.mode, fixes }) };
}

/** The account, each table that has rows of it, and each session's track. One at a time, since tracks are large. */
export async function* filesOfUser(context: Context, user: Account): AsyncGenerator<CopiedFile> {
  yield jsonFile("account", { ...user, ...(await listFriends(context, user.id)) });
  for (const table of Object.values(schema)) {
    if (!is(table, PgTable)) continue;
    const isOwn = or(...ownerColumns(table).map((column) => eq(column, user.id)));
    const rows = isOwn ? await context.db.select().from<PgTable>(table).where(isOwn) : [];
    if (rows.length) yield jsonFile(getTableName(table), rows);
  }
  for (const session of await listSessionLines(context, user.id)) yield await trackFile(context, session);
}
