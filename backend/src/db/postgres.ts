import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { OperatorError } from "../operator-error";
import { MIGRATIONS_FOLDER } from "../paths";
import type { Db, OpenDatabase } from "./database";

/** Long enough to queue behind a burst of uploads, short enough to report a database that does not answer. */
const CONNECT_TIMEOUT_MS = 20_000;
/** How long closing waits for queries under way. The database undoes whatever is cut off. */
const CLOSE_GRACE_MS = 1_000;

/** SQL_ASCII stores any bytes as they come. Encodings other than these cannot hold every name. */
const ENCODINGS = ["UTF8", "SQL_ASCII"];

/** A dropped connection fails the query that uses it and is then replaced. Unheard, its event would end the process. */
const ignore = (): void => {};

/** Migrates on a connection of its own, with no time limit: that, or the wait for another process's, may take long. */
async function checkAndMigrate(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true });
  client.on("error", ignore);
  try {
    await client.connect();
    const [{ server_encoding: encoding }] = (await client.query("show server_encoding")).rows;
    if (!ENCODINGS.includes(encoding)) throw new Error(`its encoding is ${encoding}, and must be UTF8`);
    // Processes that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('lake-trail migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}

/**
 * In a failover, connections go silent without closing, and each end would wait for the other for a quarter of an hour.
 * So this end drops a silent socket, and the database drops a silent transaction, which may hold a user's row locked.
 */
function createPool(connectionString: string, timeoutMs: number, sockets: Set<Socket>): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: timeoutMs || CONNECT_TIMEOUT_MS,
    // An unused connection is closed in good order before its silence could count as a fault.
    ...(timeoutMs && { idleTimeoutMillis: timeoutMs / 2 }),
    stream() {
      const socket = new Socket();
      sockets.add(socket);
      const silence = (): Error => Object.assign(new Error("The database does not answer"), { code: "ETIMEDOUT" });
      return socket.setTimeout(timeoutMs, () => socket.destroy(silence())).on("close", () => sockets.delete(socket));
    },
    // By SET, since connection poolers refuse these among the start-up parameters.
    onConnect: (client) =>
      timeoutMs &&
      client.query(`set statement_timeout = ${timeoutMs}; set idle_in_transaction_session_timeout = ${timeoutMs}`),
  });
  return pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
}

function drizzleOn(pool: pg.Pool): Db {
  const options = { casing: "snake_case" } as const;
  const db = drizzle(pool, options);
  // One Drizzle for each connection, which keeps its prepared queries.
  const connections = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle's `transaction` never hands a connection back if BEGIN fails, so ten dead ones would empty the pool for good.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    if (!connections.has(client)) connections.set(client, drizzle(client, options));
    return connections
      .get(client)!
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db;
}

/** A `timeoutMs` of 0 lets a query take any time. */
export async function openPostgres(connectionString: string, timeoutMs = 0): Promise<OpenDatabase> {
  await checkAndMigrate(connectionString).catch((error: Error) => {
    const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use the database at DATABASE_URL: ${message || code}.`);
  });
  const sockets = new Set<Socket>();
  const pool = createPool(connectionString, timeoutMs, sockets);
  const close = async (): Promise<void> => {
    await Promise.race([pool.end(), sleep(CLOSE_GRACE_MS, null, { ref: false })]);
    for (const socket of sockets) socket.destroy();
  };
  return { db: drizzleOn(pool), close };
}
