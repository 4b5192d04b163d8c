// The app's real SQL on sql.js. Only the calls that are safe on both phones and in a browser exist.
import { nativeCalls, phone } from "./phone";

function execute(sql: string, params?: unknown[]) {
  const runtime = phone.runtime;
  phone.sqlite.before?.(sql, params ?? []);
  return phone.runtime === runtime ? (phone.sqlite.file.exec(sql, params)[0]?.values ?? []) : [];
}

export const openDatabaseAsync = () => nativeCalls()(open)();

/** The handle dies with the runtime that opened it. */
function open() {
  const native = nativeCalls();
  if (phone.sqlite.failOpen) throw new Error("unable to open database file");
  if (++phone.sqlite.opens > 1) throw new Error("NullPointerException: the file was opened twice in one runtime");
  phone.sqlite.file ??= new (globalThis as any).sqlJs.Database();
  let statementOpen = false;

  return {
    execAsync: native((sql) => void execute(sql)),
    prepareAsync: native((sql) => {
      if (statementOpen) throw new Error("Cannot use shared object that was already released");
      statementOpen = true;
      return {
        executeForRawResultAsync: native((params) => {
          const rows = execute(sql, params);
          return { getAllAsync: native(() => rows) };
        }),
        finalizeAsync: native(() => (statementOpen = false)),
      };
    }),
  };
}
