// For statements that do the work of several, which Drizzle's builder cannot say. A round trip costs the server more
// than most queries do.
import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./database";

export async function queryRows<Row>(db: Db, statement: SQL): Promise<Row[]> {
  return ((await db.execute(statement)) as { rows: Row[] }).rows;
}

/** As text first, since the two drivers differ in how they send JSON. */
export const asJson = (value: unknown): SQL => sql`${JSON.stringify(value)}::text::json`;

type ColumnName<Table extends PgTable> = keyof Table["$inferSelect"];

const namesOf = <Table extends PgTable>(table: Table, without: ColumnName<Table>[]): string[] =>
  Object.keys(getTableColumns(table)).filter((name) => !without.includes(name));

/** A table's columns under the names that the code uses, for rows that are read as JSON. */
export function columnsOf<Table extends PgTable>(table: Table, ...without: ColumnName<Table>[]): SQL {
  const aliased = namesOf(table, without).map((name) => `${toSnakeCase(name)} as "${name}"`);
  return sql.raw(aliased.join());
}

/** The `set` of an upsert that takes the inserted row, without sending it twice. */
export function incomingValues<Table extends PgTable>(
  table: Table,
  ...without: ColumnName<Table>[]
): Record<string, SQL> {
  return Object.fromEntries(namesOf(table, without).map((name) => [name, sql.raw(`excluded.${toSnakeCase(name)}`)]));
}

/** A subquery's rows as one JSON array. */
export const jsonRows = (query: SQL): SQL => sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`;

/** A subquery's only row as a JSON object, or null. */
export const jsonRow = (query: SQL): SQL => sql`(select to_json(found) from (${query}) found)`;
