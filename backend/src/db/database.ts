import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgDatabase, PgQueryResultHKT, PgTable } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

/**
 * The database, or a transaction on it. Inside a transaction use only that: the embedded database has one connection,
 * and a query beside the transaction would wait for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface OpenDatabase {
  db: Db;
  close(): Promise<void>;
}

/** What stands for each of a prepared query's values while it is built. */
export type Placeholders<Values> = { [Name in keyof Values]: SQL<Values[Name]> };

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

function mapValues(values: object, map: (value: unknown, name: string) => unknown): Record<string, unknown> {
  const mapped: Record<string, unknown> = { ...values };
  for (const name in mapped) mapped[name] = map(mapped[name], name);
  return mapped;
}

const toParameter = (value: unknown): unknown =>
  value && typeof value === "object" && !ArrayBuffer.isView(value) ? JSON.stringify(value) : value;

/**
 * A query that is built once for each connection, since building one costs more CPU than running it. Every call must give the
 * same names of values; lists and objects are sent as JSON. The statement has no name, so it passes a connection pooler.
 */
export function prepared<Values extends object, Result>(
  build: (db: Db, values: Placeholders<Values>) => { prepare(name: string): Statement<Result> },
): (db: Db, values: Values) => Promise<Result> {
  const statements = new WeakMap<object, Statement<Result>>();
  return (db, values) => {
    if (!statements.has(db._.session)) {
      const placeholders = mapValues(values, (_, name) => sql`${sql.placeholder(name)}`) as Placeholders<Values>;
      statements.set(db._.session, build(db, placeholders).prepare(""));
    }
    return statements.get(db._.session)!.execute(mapValues(values, toParameter));
  };
}

/** `inArray` for a prepared query. */
export const inList = (column: PgColumn, list: SQL<string[]>): SQL =>
  sql`${column} = any(array(select json_array_elements_text(${list}::text::json))::${sql.raw(column.getSQLType())}[])`;

/** Selects any number of whole rows from one value, for a prepared insert. */
export function rowsOf<Table extends PgTable>(table: Table, rows: SQL<Table["$inferSelect"][]>): SQL {
  const columns = Object.entries(getTableColumns(table)).map(([name, column]) => `"${name}" ${column.getSQLType()}`);
  return sql`select * from json_to_recordset(${rows}::text::json) as (${sql.raw(columns.join())})`;
}

/** The reverse: a table's rows as one value, so that one statement can read several tables. */
export function listOf<Fields extends Record<string, PgColumn | SQL>>(
  table: PgTable,
  fields: Fields,
  where: SQL | undefined,
): SQL<SelectResultFields<Fields>[]> {
  const pairs = Object.entries(fields).map(([name, field]) => sql`'${sql.raw(name)}', ${field}`);
  return sql`array_to_json(array(select json_build_object(${sql.join(pairs, sql`, `)}) from ${table} where ${where}))`;
}
