// What a phone keeps when the app's JavaScript dies: its database file, permissions, task registrations and clock.
// It lives on `globalThis`, so that it outlasts `jest.resetModules()`.

function createPhone() {
  return {
    os: "ios",
    /** Rises at each kill. A fake that was bound under an older number belongs to a dead runtime. */
    runtime: 0,
    appState: "active",
    appStateListeners: new Set<(state: string) => void>(),

    servicesOn: true,
    permissions: { foreground: "granted", precise: true, always: "granted", notifications: "granted" },
    /** What the user taps when asked. `foreground` may also be "once" or "approximate". */
    answers: { foreground: "granted", always: "granted", notifications: "granted" },
    allowedOnce: false,
    /** Android goes on asking after a first refusal, and after "Only this time" has lapsed. Both read as denied. */
    androidAsksAgain: false,
    /** The system prompts shown so far. */
    prompts: [] as string[],
    lastPosition: null as any,
    /** The listeners of `watchPositionAsync`, with their options. */
    watches: new Map<(location: any) => void, any>(),

    /** Task name to options. Outlives kills, reboots and permissions, whether or not fixes come. */
    registeredTasks: new Map<string, any>(),
    definedTasks: new Map<string, (body: any) => Promise<unknown>>(),
    /** Whether the OS is really sending fixes. */
    gpsRunning: false,

    vibrations: [] as string[],

    /** The OS's, so they outlive a kill. Read them with `shownNotifications`. */
    notifications: {
      scheduled: new Map<string, any>(),
      shown: [] as any[],
      channels: new Map<string, any>(),
      lastTap: null as any,
      tapListeners: new Set<(response: any) => void>(),
    },

    online: true,
    networkListeners: new Set<(state: { isConnected: boolean }) => void>(),

    /** On an iPhone it outlives an uninstall. */
    keychain: new Map<string, { value: string; accessible: number }>(),
    lock: "unlocked" as "unlocked" | "locked" | "lockedSinceBoot",

    /** Path to text. */
    files: new Map<string, string>(),
    diskFull: false,

    sqlite: {
      file: null as any,
      opens: 0,
      /** Called before each statement: throw to fail it, or kill the app. */
      before: null as null | ((sql: string, params: unknown[]) => void),
      failOpen: false,
    },
  };
}

export const phone: ReturnType<typeof createPhone> = ((globalThis as any).fakePhone ??= createPhone());

/** A factory-new phone, on which the user has already allowed location. */
export function resetPhone() {
  phone.sqlite.file?.close();
  Object.assign(phone, createPhone(), { runtime: phone.runtime + 1 });
}

/** The process dies at once: nothing that it awaits ever answers, and an open transaction is lost. */
export function killApp() {
  phone.runtime++;
  phone.definedTasks.clear();
  phone.watches.clear();
  phone.appStateListeners.clear();
  phone.networkListeners.clear();
  phone.notifications.tapListeners.clear();
  phone.sqlite.opens = 0;
  try {
    phone.sqlite.file?.exec("ROLLBACK");
  } catch {
    // No transaction was open.
  }
}

export function setAppState(state: "active" | "inactive" | "background") {
  phone.appState = state;
  for (const listener of [...phone.appStateListeners]) listener(state);
}

export function setOnline(online: boolean) {
  phone.online = online;
  for (const listener of [...phone.networkListeners]) listener({ isConnected: online });
}

/** Makes a native module's calls asynchronous, and silent for ever once the present runtime has died. */
export function nativeCalls() {
  const boundIn = phone.runtime;
  return (work: (...args: any[]) => any) =>
    async (...args: any[]): Promise<any> => {
      await null;
      const result = phone.runtime === boundIn ? work(...args) : undefined;
      return phone.runtime === boundIn ? result : new Promise(() => {});
    };
}

/** The same, bound at each call, since a test can build a new recorder without loading the module again. */
export const native =
  (work: (...args: any[]) => any) =>
  (...args: any[]) =>
    nativeCalls()(work)(...args);
