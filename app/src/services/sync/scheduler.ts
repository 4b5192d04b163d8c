import { onlineManager } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { AppState } from "react-native";
import { CallFailure } from "@/api/call-failure";
import { revokeDroppedTokens } from "@/api/tokens";
import { currentUserIdAtom, LOCAL_USER_ID, syncStatusAtom } from "@/atoms/app";
import { watchSignIn, wipeDeletedAccounts } from "../account";
import { reportError } from "../log";
import { currentUserId, syncTriggers } from "../stored-data";
import { syncRound } from "./round";

const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 5 * 60_000;

let running: Promise<void> | null = null;
/** What the next round should do. Null while none is wanted. */
let nextRound: { retryRefused: boolean } | null = null;
let failedRounds = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** The location task runs in the background, and nothing that it does may start a request. */
function syncIfOnScreen(): void {
  if (AppState.currentState === "active") void syncNow();
}

function retryLater(failure: unknown): void {
  const { kind, retryAfterSeconds = 0 } = failure instanceof CallFailure ? failure : ({} as Partial<CallFailure>);
  if (kind === "offline") return;
  reportError("sync", failure);
  // The random part keeps all the phones that met one outage from coming back together.
  const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** failedRounds++, LONGEST_RETRY_MS) * (1 - Math.random() / 4);
  retryTimer = setTimeout(syncIfOnScreen, Math.max(backoffMs, retryAfterSeconds * 1000));
}

async function runRounds(): Promise<void> {
  const store = getDefaultStore();
  store.set(syncStatusAtom, (status) => ({ ...status, running: true }));
  let failure: unknown = null;
  while (nextRound) {
    const { retryRefused } = nextRound;
    nextRound = null;
    const userId = currentUserId();
    const round = userId === LOCAL_USER_ID ? Promise.resolve() : syncRound(userId, retryRefused);
    failure = await round.then(
      () => null,
      (error: unknown) => (userId === currentUserId() ? error : null),
    );
    // Cleaning up after earlier users must not show as a failed sync. The next round tries again.
    const cleanUps = [revokeDroppedTokens(), wipeDeletedAccounts()];
    await Promise.all(cleanUps.map((work) => work.catch((error) => reportError("sync.cleanUp", error))));
  }
  running = null;
  if (failure) retryLater(failure);
  else failedRounds = 0;
  store.set(syncStatusAtom, { running: false, failure });
}

/** Runs a round, after the one under way if there is one. It never rejects: `syncStatusAtom` says how it went. */
export function syncNow({ retryRefused = false } = {}): Promise<void> {
  clearTimeout(retryTimer);
  nextRound = { retryRefused: retryRefused || Boolean(nextRound?.retryRefused) };
  return (running ??= runRounds());
}

/** Call once the database is open. Returns the function that stops it. */
export function startSync(): () => void {
  const appState = AppState.addEventListener("change", syncIfOnScreen);
  const stops = [
    () => appState.remove(),
    () => clearTimeout(retryTimer),
    watchSignIn(),
    syncTriggers.subscribe(syncIfOnScreen),
    onlineManager.subscribe((online) => online && void syncNow()),
    getDefaultStore().sub(currentUserIdAtom, () => void syncNow({ retryRefused: true })),
  ];
  // An update of the app or the server may have removed the cause of a refusal.
  nextRound = { retryRefused: true };
  syncIfOnScreen();
  return () => stops.forEach((stop) => stop());
}
