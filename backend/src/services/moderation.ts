// How the operator finds users, renames one or hides one from the others.
import { emailSchema, idSchema, nameKey } from "@lake-trail/core/contracts";
import { TAG_LENGTH } from "@lake-trail/core/social";
import { eq, inArray, or, type SQL, sql } from "drizzle-orm";
import { certificates, coupons, sessions, tours, users } from "../db/schema";
import { OperatorError } from "../operator-error";
import { updateProfile } from "./accounts";
import { changeRecords, type Context } from "./context";
import type { Session } from "./sessions";
import { recountStandings } from "./standings";
import type { Tour } from "./tours";

export type Account = typeof users.$inferSelect;

/** Picks the user whose e-mail address or id this is. Unlike a name, those can mean nobody else. */
function isAccount(text: string): SQL {
  const { data: id } = idSchema.safeParse(text.trim());
  return id ? eq(users.id, id) : eq(users.email, emailSchema.safeParse(text).data ?? "");
}

export async function getAccount({ db }: Context, addressOrId: string): Promise<Account> {
  const [user] = await db.select().from(users).where(isAccount(addressOrId));
  if (!user) throw new OperatorError(`No user has the e-mail address or id "${addressOrId}". Try find-user.`);
  return user;
}

/** The owner of an address or id; or else all whose address or names hold the text, or whose tag, serial or code it is. */
export async function findAccounts({ db }: Context, text: string, limit: number): Promise<Account[]> {
  const owner = await db.select().from(users).where(isAccount(text));
  if (owner.length) return owner;
  const key = nameKey(text);
  const code = key.replace(/[\s#]/g, "").toUpperCase();
  const matches = or(
    sql`strpos(${users.email}, ${key}) > 0`,
    sql`strpos(${users.nameKey}, ${key}) > 0`,
    sql`strpos(lower(${users.certificateName}), lower(${text.trim().normalize("NFC")})) > 0`,
    eq(sql`upper(left(${users.id}::text, ${TAG_LENGTH}))`, code),
    inArray(users.id, db.select({ id: certificates.userId }).from(certificates).where(eq(certificates.serial, code))),
    inArray(users.id, db.select({ id: coupons.userId }).from(coupons).where(eq(coupons.code, code))),
  );
  // Those of exactly that name come first.
  const order = [sql`${users.nameKey} is distinct from ${key}`, users.email];
  return db
    .select()
    .from(users)
    .where(matches)
    .orderBy(...order)
    .limit(limit);
}

export async function getCertificate({ db }: Context, serial: string): Promise<typeof certificates.$inferSelect> {
  const [held] = await db.select().from(certificates).where(eq(certificates.serial, serial.trim().toUpperCase()));
  if (!held) throw new OperatorError(`No certificate has the serial "${serial}". find-user lists a user's.`);
  return held;
}

export interface SessionLine extends Pick<Session, "id" | "state" | "startedAtMs" | "pauses" | "notCounted"> {
  tour: Pick<Tour, "lakeId" | "mode">;
  measurement: Pick<Session["measurement"], "distanceM" | "movingSeconds">;
}

/** A user's sessions, oldest first, without the bulk of their measurements. */
export function listSessionLines({ db }: Context, userId: string): Promise<SessionLine[]> {
  const { id, state, startedAtMs, pauses, notCounted } = sessions;
  const measurement = sql<SessionLine["measurement"]>`${sessions.measurement}::jsonb - 'timeline' - 'coverage'`;
  return db
    .select({
      id,
      state,
      startedAtMs,
      pauses,
      notCounted,
      measurement,
      tour: { lakeId: tours.lakeId, mode: tours.mode },
    })
    .from(sessions)
    .innerJoin(tours, eq(tours.id, sessions.tourId))
    .where(eq(sessions.userId, userId))
    .orderBy(startedAtMs, id);
}

/** The other name keeps its time, so that an edit of it which a phone has yet to send still counts. */
export async function setDisplayName(context: Context, user: Account, displayName: string): Promise<void> {
  const { certificateName, certificateNameAtMs } = user;
  const update = { displayName, certificateName, certificateNameAtMs };
  await updateProfile(context, user.id, update);
}

/** A hidden user's days are still kept, so that undoing it brings back all their kilometres. */
export function setHidden(context: Context, userId: string, hidden: boolean): Promise<void> {
  return changeRecords(context, userId, async (change) => {
    const [user] = await change.db.update(users).set({ hidden }).where(eq(users.id, userId)).returning();
    await recountStandings({ ...change, user });
  });
}
