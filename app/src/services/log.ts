import { Platform } from "react-native";
import { writeTextFile, readTextFile } from "./files";

const LOG_FILE = "errors.log";
const MAX_ENTRIES = 100;
const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAMES = 6;

/** From the first quote or bracket to the last: there, libraries repeat their input. */
const QUOTED = /\B["'`[{](.*["'`\]}]|.*)/s;
/** A lower-case word or an ERROR_CODE. Names, numbers, addresses, URLs, codes and tokens are neither. */
const PLAIN_WORD = /^([a-z][a-z_.']*|[A-Z]+_[A-Z_]+)[,:]?$/;
const FIRST_WORD = /^[A-Z][a-z]+[,.:]?$/;
/** A line of a stack, for its function and its place in the bundle. */
const FRAME = /^(?:\s+at |(?=\S*@))([\w$.]*).*(:\d+:\d+)\)?$/gm;

/** One a line, oldest first. Held here too, so that a full disk only delays their writing. */
let entries: string[] | undefined;

export function readLog(): string[] {
  return (entries ??= readTextFile(LOG_FILE).split("\n").filter(Boolean));
}

export function clearLog(): void {
  entries = [];
  writeTextFile(LOG_FILE, "");
}

/** No pattern finds every name or code, so this lets through what is known to be harmless. */
function plainWordsOf(text: string): string {
  const words = text.replace(QUOTED, "…").slice(0, MAX_MESSAGE_LENGTH).split(/\s+/);
  return words.map((word, at) => (PLAIN_WORD.test(word) || (at === 0 && FIRST_WORD.test(word)) ? word : "…")).join(" ");
}

function describe(error: unknown): string {
  const { name = typeof error, code, message = "", stack = "", cause } = Object(error);
  // The cause says more, and a failed query's own message lists its values.
  if (cause) return describe(cause);
  const frames = [...stack.replace(message, "").matchAll(FRAME)].map(([, caller, place]) => caller + place);
  const kind = error instanceof Error || stack ? name : typeof error;
  return `${kind}${code ? ` ${plainWordsOf(String(code))}` : ""}: ${plainWordsOf(message)} | ${frames.slice(0, MAX_FRAMES).join(" ")}`;
}

/** Writes an error to the log, and never throws. `where` is a fixed name for the work that failed. */
export function reportError(where: string, error: unknown): void {
  try {
    const fault = `${where}: ${describe(error)}`;
    const entry = `${new Date().toISOString().slice(0, "yyyy-mm-ddThh:mm".length)}Z ${fault}`;
    if (readLog().includes(entry)) return;
    console.warn(fault);
    // A fault that repeats keeps only its latest entry, or it would push out the one that caused it.
    entries = [...readLog().filter((held) => !held.endsWith(fault)), entry].slice(-MAX_ENTRIES);
    writeTextFile(LOG_FILE, entries.join("\n"));
  } catch {
    // The log has nowhere to report its own failure.
  }
}

export function reportUncaughtErrors(): void {
  const onUnhandled = (_: unknown, reason: unknown): void => reportError("unhandledRejection", reason);
  if (Platform.OS === "web") {
    addEventListener("error", ({ error }) => reportError("uncaught", error));
    return addEventListener("unhandledrejection", (event) => onUnhandled(event, event.reason));
  }
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportError("uncaught", error);
    crash(error, isFatal);
  });
  // Hermes takes one tracker. React Native sets its own in development, and none in a release.
  const { HermesInternal } = globalThis as {
    HermesInternal?: { enablePromiseRejectionTracker?(options: object): void };
  };
  if (!__DEV__) HermesInternal?.enablePromiseRejectionTracker?.({ allRejections: true, onUnhandled });
}
