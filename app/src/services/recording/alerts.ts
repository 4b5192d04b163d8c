// What a session has to tell its user. To add an alert, add it to `newsOf`, and its texts to `alerts.json`.
import type { Medal } from "@lake-trail/core/awards";
import type { NewGap } from "@lake-trail/core/progress";
import type { LiveReading } from "@lake-trail/core/tracking";
import type { AlertMemory, RecordingNotice, Trouble } from "@/atoms/recording";
import { i18n, type Language } from "@/i18n";
import { formatsFor } from "@/i18n/formats";
import { allowanceText } from "@/i18n/route-words";
import { reportError } from "../log";
import { cancelNotification, dismissNotifications, notify, notifyLater } from "../notifications/device";
import type { AlertMessage } from "../notifications/message";
import type { LiveTrack } from "./live-track";
import type { OpenSession } from "./open-session";
import type { SessionStore } from "./session-store";

interface Alert {
  kind: Trouble | News["kind"] | typeof ALARM.id;
  medal?: Medal;
  gap?: NewGap;
}

/** Something that holds now. It is told when its key is new. */
interface News {
  key: string;
  kind: "medal" | "completed" | "gap" | NonNullable<(typeof NOTICE_ALERTS)[RecordingNotice["kind"]]>;
  medal?: Medal;
  gap?: NewGap;
}

const NOTICE_ALERTS = {
  interrupted: "interrupted",
  idle: "idle",
  denied: "locationLost",
  approximate: "locationLost",
  servicesOff: "locationLost",
  movedInPause: "movedInPause",
  watchEnded: "watchEnded",
  // Recording has gone on by the time that these are known.
  signalGap: null,
  continued: null,
} as const;

/** How long a trouble lasts before it is told, so that a short cut, a sprint or an underpass stays quiet. */
const PATIENCE_MS: Record<Trouble, number> = { offRoute: 15_000, tooFar: 0, tooFast: 45_000, weakSignal: 105_000 };
/** The least time between two alerts for one trouble, so that a walk along the corridor's edge stays quiet. */
const QUIET_MS = 5 * 60_000;

/** Whoever starts away from the route has not left it. */
const AT_START: AlertMemory = { newsKeys: [], trouble: null, unmended: ["offRoute", "tooFar"], toldAtMs: {} };

function newsOf(session: OpenSession, { progress, medals, gaps }: ReturnType<OpenSession["tourProgress"]>): News[] {
  const news: News[] = medals.map((medal) => ({ key: medal.id, kind: "medal", medal }));
  if (progress.completed) news.push({ key: "completed", kind: "completed" });
  for (const gap of gaps) if (gap.leftBehind) news.push({ key: `gap ${gap.span.fromIndex}`, kind: "gap", gap });
  const { notice } = session.row;
  const kind = notice && NOTICE_ALERTS[notice.kind];
  if (kind) news.push({ key: `${kind} ${notice.atMs}`, kind });
  return news;
}

function troubleOf({ status, sideWay }: LiveReading): Trouble | null {
  if (status === "offRoute") return sideWay === "tooFar" ? "tooFar" : "offRoute";
  if (status === "tooFast" || status === "driving") return "tooFast";
  return status === "weakSignal" ? status : null;
}

/** A trouble is told once, and again only after the route has been counting in between. */
function troubleDue(memory: AlertMemory, kind: Trouble | null, nowMs: number): Trouble | null {
  if (kind !== (memory.trouble?.kind ?? null)) memory.trouble = kind && { kind, sinceMs: nowMs };
  if (!kind || !memory.trouble || memory.unmended.includes(kind)) return null;
  if (nowMs - memory.trouble.sinceMs < PATIENCE_MS[kind] || nowMs - (memory.toldAtMs[kind] ?? 0) < QUIET_MS)
    return null;
  memory.unmended = [...memory.unmended, kind];
  memory.toldAtMs = { ...memory.toldAtMs, [kind]: nowMs };
  return kind;
}

/** The alerts that are due, and what the session must then remember: the same object if that has not changed. */
function alertsDue(session: OpenSession, track: LiveTrack): { alerts: Alert[]; memory: AlertMemory } {
  const before = session.alerted ?? AT_START;
  const memory = { ...before };
  const reading = track.tracker.read(track.newestMs);
  const tour = session.tourProgress(track, reading);
  const live = session.isRecording && session.hasFixSinceResume;

  const isKnown = ({ key }: News): boolean => before.newsKeys.includes(key);
  // An award that is reached now may be taken back in a minute, so it waits for the verdict.
  const news = newsOf(session, tour).filter((item) => !live || reading.status !== "mayBeDriving" || isKnown(item));
  const alerts: Alert[] = news.filter((item) => !isKnown(item));
  // What no longer holds is forgotten: a medal that a drive has taken back is news again when it is earned.
  if (alerts.length > 0 || news.length < before.newsKeys.length) memory.newsKeys = news.map(({ key }) => key);

  if (live && reading.status === "counting" && reading.covered.length > 0 && memory.unmended.length > 0) {
    memory.unmended = [];
  }
  // Nothing can cost a lap that is complete.
  const trouble = troubleDue(memory, live && !tour.progress.completed ? troubleOf(reading) : null, track.newestMs);
  if (trouble) alerts.push({ kind: trouble });

  const { newsKeys, trouble: lasting, unmended } = memory;
  const same = newsKeys === before.newsKeys && lasting === before.trouble && unmended === before.unmended;
  return { alerts, memory: same ? before : memory };
}

/** The alarm is the one scheduled notification. It rings two to three minutes after the last fix. */
const ALARM = { id: "silence", aheadSeconds: 180, indoorsSeconds: 900, putOffEveryMs: 60_000 } as const;

function messageOf({ kind, medal, gap }: Alert): AlertMessage {
  const formats = formatsFor(i18n.language as Language);
  return {
    id: medal?.id ?? kind,
    title: i18n.t(`alerts.${kind}.title`, {
      medal: medal && i18n.t(`medals.titles.${medal.id}`),
      length: gap && formats.roughDistance(gap.metres),
    }),
    body: i18n.t(`alerts.${kind}.body`, { allowance: gap && allowanceText(gap, i18n.t, formats) }),
    isGoodNews: kind === "medal" || kind === "completed",
    // Six hours after an evening's pause, a sound would wake the user.
    isSilent: kind === "watchEnded",
  };
}

/** Whether the GPS has already gone silent since the user last moved, as it does again and again under a roof. */
async function isIndoors(session: OpenSession): Promise<boolean> {
  const { notice } = session.row;
  if (notice?.kind !== "signalGap") return false;
  const { tracker, newestMs } = await session.track();
  return (tracker.read(newestMs).lastMovementMs ?? 0) <= notice.atMs;
}

/** Tells the user what the open session has to say, and keeps an alarm set for the case that the app is killed. */
export class Alerts {
  /** The `lastAliveMs` that the alarm is set for; null if it is off. A new runtime does not know. */
  private alarmForMs?: number | null;
  /** What the shown notifications are about: a session since its last Resume, or null for none. */
  private shownForMs?: number | null;

  constructor(private readonly store: SessionStore) {}

  /** For the end of each turn. It never throws, since an alert must not cost a fix or a command. */
  async follow(session?: OpenSession): Promise<void> {
    const { alertsOn } = this.store;
    // Each by itself: an iPhone may refuse to schedule when notifications are not allowed.
    await this.dismissOutdated(session).catch((error) => reportError("alerts.dismiss", error));
    await this.setAlarm(alertsOn ? session : undefined).catch((error) => reportError("alerts.alarm", error));
    if (session) await this.tell(session, alertsOn).catch((error) => reportError("alerts.tell", error));
  }

  private async dismissOutdated(session?: OpenSession): Promise<void> {
    const forMs = session?.resumedAtMs ?? null;
    const outdated = forMs !== this.shownForMs && (this.shownForMs !== undefined || !session);
    this.shownForMs = forMs;
    if (outdated) await dismissNotifications();
  }

  private async setAlarm(session?: OpenSession): Promise<void> {
    // A playback has no GPS to lose.
    if (!session?.isRecording || session.source.clock) {
      if (this.alarmForMs !== null) await cancelNotification(ALARM.id);
      this.alarmForMs = null;
    } else if (Math.abs(session.lastAliveMs - (this.alarmForMs ?? 0)) >= ALARM.putOffEveryMs) {
      this.alarmForMs = session.lastAliveMs;
      const seconds = (await isIndoors(session)) ? ALARM.indoorsSeconds : ALARM.aheadSeconds;
      await notifyLater(messageOf({ kind: ALARM.id }), seconds);
    }
  }

  private async tell(session: OpenSession, alertsOn: boolean): Promise<void> {
    const { alerts, memory } = alertsDue(session, await session.track());
    if (memory === session.alerted) return;
    session.alerted = memory;
    for (const alert of alertsOn ? alerts : []) await notify(messageOf(alert));
    await this.store.saveAlerted(session);
  }
}
