import { MS_PER_HOUR } from "@lake-trail/core/calendar";
import { eq } from "drizzle-orm";
import type { Config } from "../config";
import type { Db } from "../db/database";
import { openDatabase } from "../db/open";
import { partners } from "../db/schema";
import { OperatorError } from "../operator-error";
import { buildApp } from "../routes/app";
import { logFailure } from "../routes/errors";
import type { Context } from "../services/context";
import { fillInMailboxes } from "../services/mailboxes";
import { createMailer } from "../services/mailer";
import { deleteExpired, generatedSecret } from "../services/upkeep";

/** How long requests under way may take to finish at shutdown. Phones repeat whatever is cut off. */
const SHUTDOWN_GRACE_MS = 5_000;

export interface RunningServer {
  url: string;
  context: Context;
  stop(): Promise<void>;
}

async function refuseSamplePartners(db: Db): Promise<void> {
  const samples = await db.select().from(partners).where(eq(partners.sample, true));
  if (!samples.length) return;
  const challenges = samples.map(({ challengeId }) => challengeId).join(", ");
  throw new OperatorError(
    `Production mode needs real partners, and these have samples: ${challenges}. Run import-partners.`,
  );
}

/** Tests bring their own clock and mailbox as `standIns`, and can have production's rules without its settings. */
export async function startServer(
  config: Config,
  standIns: Partial<Pick<Context, "now" | "mailer" | "production">> = {},
): Promise<RunningServer> {
  const { db, close } = await openDatabase(config);
  try {
    if (config.production) await refuseSamplePartners(db);
    let url = "";
    const context: Context = {
      db,
      production: config.production,
      mailer: createMailer(config),
      secret: config.secret ?? (await generatedSecret(db)),
      now: Date.now,
      publicUrl: () => config.publicUrl ?? url,
      routes: new Map(),
      ...standIns,
    };
    await fillInMailboxes(context);
    await deleteExpired(context);

    const app = await buildApp(context, config);
    url = await app.listen({ host: config.host, port: config.port }).catch((error: NodeJS.ErrnoException) => {
      throw error.syscall ? new OperatorError(`${error.message}. Choose another --port or HOST.`) : error;
    });
    const upkeep = setInterval(() => deleteExpired(context).catch((error) => logFailure(app.log, error)), MS_PER_HOUR);

    const stop = async (): Promise<void> => {
      clearInterval(upkeep);
      const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await app.close();
      clearTimeout(cutOff);
      await close();
    };
    return { url, context, stop };
  } catch (error) {
    await close();
    throw error;
  }
}
