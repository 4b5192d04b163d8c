import {
  CODE_DIGITS,
  CODE_LIFETIME_MS,
  CODE_TRIES_PER_ADDRESS,
  type Language,
  MAILS_PER_ADDRESS,
  MAILS_PER_ADDRESS_BURST,
  MAILS_PER_IP,
  Refusal,
  TRIES_PER_CODE,
} from "@lake-trail/core/contracts";
import { and, eq, gt, inArray, isNull, lt, ne, or, type SQL, sql } from "drizzle-orm";
import { randomInt, randomUUID } from "node:crypto";
import { mailedCodes } from "../db/schema";
import { CODE_PURPOSES, codeMail, type CodePurpose } from "../views/code-mail";
import { type Context, inTransaction, keyedHash } from "./context";
import { countUse, refundUse } from "./limits";

interface CodeRequest {
  purpose: CodePurpose;
  email: string;
  language: Language;
  /** The caller's address, or its IPv6 network. */
  network: string;
}

/** Never looks whether the address has an account, so neither the answer nor its timing can tell. */
export async function mailCode(context: Context, { purpose, email, language, network }: CodeRequest): Promise<void> {
  // In one transaction, so that a request which one limit refuses uses up none of the others.
  const uses = await inTransaction(context, async (tx) => [
    await countUse(tx, { ...MAILS_PER_ADDRESS, what: "codes for this address today", who: email }),
    await countUse(tx, { ...MAILS_PER_IP, what: "codes from this network", who: network }),
    await countUse(tx, { ...MAILS_PER_ADDRESS_BURST, what: "codes for this address in a minute", who: email }),
  ]);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  try {
    await context.mailer({ to: email, code, ...codeMail(purpose, language, code) });
  } catch (cause) {
    // An outage of the mail server must not lock anyone out.
    for (const use of uses) await refundUse(context, use);
    throw Object.assign(new Refusal("mail_failed", "The mail server did not take the message."), { cause });
  }

  // Stored only now, since it replaces the code that the user may already hold.
  const key = keyedHash(context, purpose, email);
  const fresh = {
    codeHash: keyedHash(context, key, code),
    tries: 0,
    spentBy: null,
    expiresAtMs: context.now() + CODE_LIFETIME_MS,
  };
  await context.db
    .insert(mailedCodes)
    .values({ key, ...fresh })
    .onConflictDoUpdate({ target: mailedCodes.key, set: fresh });
}

export interface CodeAnswer {
  email: string;
  code: string;
  idempotencyKey?: string;
}

const isCodeOf = (context: Context, email: string): SQL =>
  inArray(
    mailedCodes.key,
    CODE_PURPOSES.map((purpose) => keyedHash(context, purpose, email)),
  );

/**
 * Succeeds once for the right code, and refuses otherwise. Since a reply can be lost, it succeeds again for whoever has
 * the idempotency key of that first time, which gets as few tries as the code did.
 */
export async function spendCode(context: Context, purpose: CodePurpose, answer: CodeAnswer): Promise<void> {
  const { email, code, idempotencyKey = randomUUID() } = answer;
  const key = keyedHash(context, purpose, email);
  const spentBy = keyedHash(context, key, "spentBy", idempotencyKey);
  const isLive = and(gt(mailedCodes.expiresAtMs, context.now()), lt(mailedCodes.tries, TRIES_PER_CODE));

  // Returned, since a refusal that is thrown here would undo the count of tries.
  const refusal = await inTransaction(context, async (tx) => {
    const [live] = await tx.db
      .update(mailedCodes)
      .set({ tries: sql`${mailedCodes.tries} + 1` })
      .where(and(eq(mailedCodes.key, key), isLive))
      .returning();
    if (!live || (live.spentBy !== null && live.spentBy !== spentBy))
      return new Refusal("code_expired", "The code has expired, was used or is out of tries. Ask for a new one.");
    await countUse(tx, { ...CODE_TRIES_PER_ADDRESS, what: "tries for this address today", who: email });
    if (live.codeHash !== keyedHash(context, key, code))
      return new Refusal("code_wrong", "That is not the code that was mailed last.");
    await tx.db.update(mailedCodes).set({ spentBy, tries: 0 }).where(eq(mailedCodes.key, key));
    // Without this, a deletion that is sent again could hit an account that was made since.
    await tx.db.delete(mailedCodes).where(and(isCodeOf(context, email), ne(mailedCodes.spentBy, spentBy)));
    return null;
  });
  if (refusal) throw refusal;
}

/** All but the code that has just deleted the account, whose form may be sent again. */
export async function forgetCodes(context: Context, email: string): Promise<void> {
  const isSignIn = eq(mailedCodes.key, keyedHash(context, "signIn", email));
  await context.db.delete(mailedCodes).where(and(isCodeOf(context, email), or(isSignIn, isNull(mailedCodes.spentBy))));
}
