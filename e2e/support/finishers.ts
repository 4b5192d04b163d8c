import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { type LatLon, offsetBy } from "@lake-trail/core/geo";
import { BUNDLED_LAKES, type LakeId, routeOf } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import type { Fix, Mode } from "@lake-trail/core/tracking";
import { newTour, restore, sessionOf, upload } from "../../backend/test/rides";
import { createAccount } from "./accounts";
import type { Server } from "./server";

interface Finisher {
  /** Names the saved picture. */
  label: string;
  name: string;
  lakeId: LakeId;
  mode: Mode;
  days: number;
  locale: "en-GB" | "hu-HU";
}

const finisher = (
  label: string,
  name: string,
  lakeId: LakeId,
  mode: Mode,
  days: number,
  hungarian = false,
): Finisher => ({
  ...{ label, name, lakeId, mode, days },
  locale: hungarian ? "hu-HU" : "en-GB",
});

const LONGEST = "Maximiliána Őzike Szentgyörgyváry-Kőszegi de la Cruz y Nguyễn Wolfeschlegelstein";

export const FINISHERS = {
  threeDays: finisher("three-days", "Kőszegi-Szűcs Őzike", "balaton", "bike", 3),
  fortyDays: finisher("forty-days-longest-name", LONGEST, "balaton", "walk", 40, true),
  oneDay: finisher("one-day", "Nagy Bence", "balaton", "bike", 1),
  slow: finisher("forty-days", "Tóth Ilona", "tisza", "walk", 40),
  shortest: finisher("one-day-shortest-name", "Ió", "velence", "run", 1, true),
  unbroken: finisher("unbroken-name", "W".repeat(80), "velence", "walk", 40),
  cyrillic: finisher("cyrillic", "Олександра Йосипівна Шевченко", "tisza", "run", 3),
  greek: finisher("greek", "Αλέξανδρος Παπαδόπουλος", "tisza", "walk", 9, true),
  chinese: finisher("chinese", "欧阳明月", "tisza", "bike", 1),
  arabic: finisher(
    "arabic",
    "عبد الرحمن بن محمد بن عبد الله بن إبراهيم الحسيني القرشي الهاشمي الأندلسي",
    "velence",
    "bike",
    3,
  ),
};

const SPEED_KMH: Record<Mode, number> = { walk: 4.8, run: 10.4, bike: 19.5 };
const FIRST_MORNING_MS = Date.UTC(2027, 4, 1, 5);
/** Each day starts a little before the last one ended, as people do. */
const OVERLAP_M = 60;

/** Real paths bend more than the drawn route does. */
const winding = (point: LatLon, step: number) => offsetBy(point, 30 * Math.sin(step / 6), 30 * Math.cos(step / 7));

/** The fixes of a whole circuit, a session a day, in stages of unequal length. */
function fixesOf({ lakeId, mode, days }: Finisher): Fix[][] {
  const lake = BUNDLED_LAKES[lakeId];
  const { stepCount, stepM } = routeOf(lake);
  const reachedM = (day: number) =>
    (stepCount * stepM * (day + 0.22 * Math.sin(day * 2.4) * Math.min(1, days - day))) / days;
  return Array.from({ length: days }, (_, day) =>
    simulateFixes({
      path: pathAlongRoute(lake, { fromM: reachedM(day), lengthM: reachedM(day + 1) - reachedM(day) + OVERLAP_M }).map(
        winding,
      ),
      speedKmh: SPEED_KMH[mode],
      startMs: FIRST_MORNING_MS + day * MS_PER_DAY,
      intervalSeconds: mode === "bike" ? 10 : 20,
      seed: day + 1,
    }),
  );
}

/** Signs the finisher up and uploads their tour, from which the server issues the certificate. */
export async function finishOnServer(server: Server, finisher: Finisher) {
  const account = await createAccount(server, { certificateName: finisher.name });
  const tour = newTour(finisher.lakeId, finisher.mode);
  for (const fixes of fixesOf(finisher)) await upload(account, sessionOf(tour, fixes));
  const [certificate] = (await restore(account)).certificates;
  return { account, email: account.email, certificate };
}
