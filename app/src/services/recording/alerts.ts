import { i18n, type Language } from "@/i18n";
import { formatsFor } from "@/i18n/formats";
import { allowanceText } from "@/i18n/route-words";
import { reportError } from "../log";
import { cancelNotification, dismissNotifications, notify, notifyLater } from "../notifications/device";
import type { AlertMessage } from "../notifications/message";
import { type Alert, alertsDue } from "./alert-rules";
import type { OpenSession } from "./open-session";
import type { SessionStore } from "./session-store";

/** The alarm is the one scheduled notification. It rings two to three minutes after the last fix. */
const ALARM = { id: "silence", aheadSeconds: 180, indoorsSeconds: 900, putOffEveryMs: 60_000 } as const;

function messageOf({
  kind,
  medal,
  gap,
}: Omit<Alert, "kind"> & { kind: Alert["kind"] | typeof ALARM.id }): AlertMessage {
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
