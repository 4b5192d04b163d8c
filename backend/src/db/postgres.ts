import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { OperatorError } from "../operator-error";
import { MIGRATIONS_FOLDER } from "../paths";
import type { OpenDatabase } from "./database";

/** Long enough to queue behind a burst of uploads, short enough to report a database that does not answer. */
const CONNECT_TIMEOUT_MS = 20_000;

/** The second stores any bytes as they come. The others cannot hold every name. */
const ENCODINGS = ["UTF8", "SQL_ASCII"];

async function prepare(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    const [{ server_encoding: encoding }] = (await client.query("show server_encoding")).rows;
    if (!ENCODINGS.includes(encoding)) throw new Error(`its encoding is ${encoding}, and must be UTF8`);
    // Processes that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('lake-trail migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    client.release(true);
  }
}

export async function openPostgres(connectionString: string): Promise<OpenDatabase> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A dropped connection fails the query that uses it and is then replaced. Unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  await prepare(pool).catch((error: Error) => {
    const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use the database at DATABASE_URL: ${message || code}.`);
  });
  return { db: drizzle(pool, { casing: "snake_case" }), close: () => pool.end() };
}
