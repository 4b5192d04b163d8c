import { NAME_FIELDS, nameKey, type ProfileUpdate, type SignedIn, type User } from "@lake-trail/core/contracts";
import { eq, sql } from "drizzle-orm";
import { hash } from "node:crypto";
import { deletedAccounts, users } from "../db/schema";
import { type Context, inTransaction, requireUser } from "./context";
import { mailboxOf, rememberCoupons } from "./mailboxes";
import { type CodeAnswer, forgetCodes, spendCode } from "./mailed-codes";
import { cancelPlansOf } from "./plans";
import { keepCouponCounts } from "./reports";
import { addDevice } from "./tokens";

export async function signIn(context: Context, answer: CodeAnswer): Promise<SignedIn> {
  const { email } = answer;
  await spendCode(context, "signIn", answer);
  const [user] = await context.db
    .insert(users)
    .values({ email, mailbox: mailboxOf(email), createdAtMs: context.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return { ...(await addDevice(context, user.id)), user };
}

export async function getUser({ db }: Context, userId: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return requireUser(user);
}

/** Each name keeps its latest edit, since a phone that was offline may bring an older one. */
export function updateProfile(context: Context, userId: string, update: ProfileUpdate): Promise<User> {
  return inTransaction(context, async ({ db, now }) => {
    const user = requireUser((await db.select().from(users).where(eq(users.id, userId)).for("no key update"))[0]);
    for (const field of NAME_FIELDS) {
      const time = `${field}AtMs` as const;
      const isChange = update[field] !== user[field];
      const editedAtMs = update[time] ?? (isChange ? Infinity : user[time]);
      if (editedAtMs < user[time]) continue;
      // A clock that is ahead must not lock the name against the edits that follow.
      const atMs = Math.max(Math.min(editedAtMs, now()), user[time] + (isChange ? 1 : 0));
      Object.assign(user, { [field]: update[field], [time]: atMs });
    }
    const { displayName, displayNameAtMs, certificateName, certificateNameAtMs } = user;
    const names = { displayName, displayNameAtMs, certificateName, certificateNameAtMs };
    await db
      .update(users)
      .set({ ...names, nameKey: displayName && nameKey(displayName) })
      .where(eq(users.id, userId));
    return user;
  });
}

/** Not keyed: the id is random, and a deletion must outlast a change of the secret. */
const deletionKey = (userId: string): string => hash("sha256", userId, "base64url");

export async function wasDeleted(context: Context, userId: string): Promise<boolean> {
  return (await context.db.$count(deletedAccounts, eq(deletedAccounts.key, deletionKey(userId)))) > 0;
}

/** Every table that holds something of a user refers to this row, and goes with it. */
export function eraseUser(context: Context, email: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    // Deletions take turns: two friends would otherwise each wait for invitations that the other is deleting.
    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('lake-trail deletions'))`);
    const [user] = await tx.db.select().from(users).where(eq(users.email, email)).for("update");
    if (user) {
      await cancelPlansOf(tx, user.id);
      await rememberCoupons(tx, user);
      await keepCouponCounts(tx.db, user.id);
      await tx.db.delete(users).where(eq(users.id, user.id));
      await tx.db.insert(deletedAccounts).values({ key: deletionKey(user.id) });
    }
    await forgetCodes(tx, email);
  });
}
