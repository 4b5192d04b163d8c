import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const profiles = sqliteTable("profiles", {
  userId: text().primaryKey(),
  email: text(),
  displayName: text(),
  certificateName: text(),
  /** Edited here, and the server has yet to hear of it. */
  uploadPending: integer({ mode: "boolean" }).notNull().default(false),
  /** Where the next pull begins. */
  syncCursor: integer().notNull().default(0),
});

export type StoredProfile = typeof profiles.$inferSelect;

/** The server's last answers, to show offline. */
export const cachedAnswers = sqliteTable(
  "cached_answers",
  {
    userId: text().notNull(),
    key: text().notNull(),
    fetchedAtMs: integer().notNull(),
    value: text({ mode: "json" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
