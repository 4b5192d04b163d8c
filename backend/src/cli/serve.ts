import { readConfig } from "../config";
import { startServer } from "./server";
import { userPath } from "./user-path";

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
