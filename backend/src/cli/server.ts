import { MS_PER_HOUR } from "@lake-trail/core/calendar";
import { type Config, readConfig } from "../config";
import { OperatorError } from "../operator-error";
import { userPath } from "../paths";
import { buildApp } from "../routes/app";
import { logFailure } from "../routes/errors";
import type { Context } from "../services/context";
import { deleteExpired, generatedSecret, openDatabase, refuseSamplePartners } from "../services/database";
import { fillInMailboxes } from "../services/mailboxes";
import { createMailer } from "../services/mailer";

/** How long requests under way may take to finish at shutdown. Phones repeat whatever is cut off. */
const SHUTDOWN_GRACE_MS = 5_000;

export interface RunningServer {
  url: string;
  context: Context;
  stop(): Promise<void>;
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
      lakeCache: new Map(),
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

export async function serve({ data, ...options }: { port?: string; data: string; demo?: boolean }): Promise<void> {
  const config = readConfig(process.env, { ...options, dataDir: userPath(data) });
  const server = await startServer(config);
  const stopped = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));

  console.log(`Lake Trail Tracker is listening on ${server.url}`);
  if (!config.production)
    console.log(`This is a demo, with its data in ${config.databaseUrl ? "PostgreSQL" : config.dataDir}`);
  if (!config.smtpUrl) console.log("No mail is sent: sign-in codes appear here.");

  await stopped;
  await server.stop();
}
