// The commands with which an operator runs a season: users, their sessions and certificates, and the reports.
import { budapestAsUtc, budapestDate, formatDuration } from "@lake-trail/core/calendar";
import {
  certificateNameSchema,
  displayNameSchema,
  FIELD_ERRORS,
  type FieldError,
  idSchema,
  Refusal,
} from "@lake-trail/core/contracts";
import { writeCsv } from "@lake-trail/core/files";
import { personOf } from "@lake-trail/core/social";
import { randomUUID } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { z } from "zod";
import { OperatorError } from "../operator-error";
import { userPath } from "../paths";
import { renameCertificate as putCertificateName } from "../services/certificates";
import type { Context } from "../services/context";
import {
  type Account,
  findAccounts,
  getAccount,
  getCertificate,
  listSessionLines,
  type SessionLine,
  setDisplayName,
  setHidden,
} from "../services/moderation";
import { couponReport, type Finisher, listFinishers } from "../services/reports";
import { filesOfUser } from "../services/user-copy";
import { voidSession as markVoided } from "../services/voiding";
import { type DatabaseOptions, withDatabase } from "./database";
import { km, listRows, printReport, type ReportRow } from "./report";

const LISTED_USERS = 50;

/** No command here sends mail, gives out a link or keys a hash, so none needs a setting but the database's. */
function withContext<Result>(options: DatabaseOptions, work: (context: Context) => Promise<Result>): Promise<Result> {
  const unused = { production: true, secret: randomUUID(), mailer: async () => {}, publicUrl: () => "" };
  return withDatabase(options, (db) => work({ ...unused, db, now: Date.now, lakeCache: new Map() })).catch((error) => {
    throw error instanceof Refusal ? new OperatorError(error.message) : error;
  });
}

/** By the rules that the app's forms have. */
function checkedName(schema: z.ZodString, text: string): string {
  const { data, error } = schema.safeParse(text);
  if (error) throw new OperatorError(`${FIELD_ERRORS[error.issues[0].message as FieldError]}.`);
  return data;
}

const taggedName = (user: Account): string => `${user.displayName ?? "(no name yet)"} #${personOf(user).tag}`;

function describeSession({ tour, state, startedAtMs, measurement, notCounted }: SessionLine): string {
  const start = new Date(budapestAsUtc(startedAtMs)).toISOString().replace(/T(\d\d:\d\d).*/, " $1");
  const figures = `${km(measurement.distanceM)} in ${formatDuration(measurement.movingSeconds)}`;
  const remarks = [state !== "finished" && "open", notCounted?.code].filter(Boolean);
  return [start, tour.lakeId, tour.mode, figures, ...remarks].join(", ");
}

function describeCertificate({ serial, completedAtMs, mode, name }: Finisher): string {
  return `${serial}  ${budapestDate(completedAtMs)}, ${mode}, ${name}`;
}

async function printAccount(context: Context, user: Account): Promise<void> {
  const sessions = await listSessionLines(context, user.id);
  printReport(taggedName(user), [
    ["E-mail address", user.email],
    ["Id", user.id],
    ["Full name", user.certificateName ?? "none"],
    ["Joined", budapestDate(user.createdAtMs)],
    ["Hidden", user.hidden ? "yes" : "no"],
    ...listRows("Certificates", (await listFinishers(context.db, user.id)).map(describeCertificate)),
    ...listRows(
      "Sessions",
      sessions.map((session) => `${session.id}  ${describeSession(session)}`),
    ),
  ]);
}

export function findUser(text: string, options: DatabaseOptions): Promise<void> {
  return withContext(options, async (context) => {
    const found = await findAccounts(context, text, LISTED_USERS + 1);
    if (found.length === 0) throw new OperatorError(`No user matches "${text}".`);
    if (found.length === 1) return printAccount(context, found[0]);
    const count = found.length > LISTED_USERS ? `More than ${LISTED_USERS}` : found.length;
    printReport(
      `${count} users match. Give an e-mail address to see one's sessions.`,
      found.slice(0, LISTED_USERS).map((user): ReportRow => [user.email, taggedName(user)]),
    );
  });
}

export function renameUser(addressOrId: string, name: string, options: DatabaseOptions): Promise<void> {
  const displayName = checkedName(displayNameSchema, name);
  return withContext(options, async (context) => {
    const user = await getAccount(context, addressOrId);
    await setDisplayName(context, user, displayName);
    console.log(`${taggedName(user)} is now ${displayName}.`);
  });
}

export function hideUser(addressOrId: string, options: DatabaseOptions & { undo?: boolean }): Promise<void> {
  return withContext(options, async (context) => {
    const user = await getAccount(context, addressOrId);
    await setHidden(context, user.id, !options.undo);
    console.log(
      `${taggedName(user)} is ${options.undo ? "no longer " : ""}hidden from the leaderboard and from search.`,
    );
  });
}

export async function voidSession(text: string, options: DatabaseOptions): Promise<void> {
  const { data: id } = idSchema.safeParse(text.trim());
  if (!id) throw new OperatorError(`"${text}" is not a session's id. find-user lists a user's sessions.`);
  const { email, session, tour, withdrawn, redeemedCodes } = await withContext(options, (context) =>
    markVoided(context, id),
  );
  printReport(`${options.dryRun ? "Dry run: would void" : "Voided"} a session of ${email}.`, [
    ["Session", describeSession({ ...session, tour })],
    ["Medals withdrawn", withdrawn.medalIds.join(", ") || "none"],
    ["Certificate withdrawn", withdrawn.serial ?? "none"],
    ["Coupons withdrawn", withdrawn.couponCodes.join(", ") || "none"],
    ...redeemedCodes.map((code): ReportRow => ["Redeemed already", code]),
  ]);
}

export function renameCertificate(serial: string, text: string, options: DatabaseOptions): Promise<void> {
  const name = checkedName(certificateNameSchema, text);
  return withContext(options, async (context) => {
    const held = await getCertificate(context, serial);
    await putCertificateName(context, held.userId, held.tourId, { name });
    console.log(`${held.serial} now names ${name} (before: ${held.facts.name}).`);
  });
}

/** The folder must be new, so that nobody is sent what is left of another user's copy. */
export function exportUser(addressOrId: string, dir: string, options: DatabaseOptions): Promise<void> {
  const folder = userPath(dir);
  const explain = (error: NodeJS.ErrnoException): never => {
    if (error.code === "EEXIST") throw new OperatorError(`${dir} exists already. Name a new folder.`);
    throw error.path ? new OperatorError(`${dir} cannot be written (${error.code}).`) : error;
  };
  return withContext(options, async (context) => {
    const user = await getAccount(context, addressOrId);
    await mkdir(folder, { mode: 0o700 }).catch(explain);
    let count = 0;
    try {
      for await (const { name, text } of filesOfUser(context, user)) {
        await writeFile(join(folder, name), text);
        count++;
      }
    } catch (error) {
      await rm(folder, { recursive: true });
      explain(error as NodeJS.ErrnoException);
    }
    printReport(`Copied the data of ${user.email}.`, [
      ["Folder", folder],
      ["Files", String(count)],
    ]);
  });
}

export async function reportCoupons(options: DatabaseOptions): Promise<void> {
  const counts = await withDatabase(options, couponReport);
  const rows = counts.map((count) => ({ ...count, challenge: count.challengeId }));
  console.log(writeCsv(["location", "address", "month", "challenge", "issued", "redeemed"], rows));
}

export async function reportFinishers(options: DatabaseOptions): Promise<void> {
  const rows = (await withDatabase(options, listFinishers)).map((finisher) => ({
    ...finisher,
    lake: finisher.lakeId,
    date: budapestDate(finisher.completedAtMs),
    distance_m: Math.round(finisher.distanceM),
    moving_time: formatDuration(finisher.movingSeconds),
  }));
  // The name comes first: there its quotes hold even for a spreadsheet that splits at semicolons, as Hungarian ones do.
  console.log(writeCsv(["name", "lake", "date", "mode", "distance_m", "moving_time", "serial"], rows));
}
