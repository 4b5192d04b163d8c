// Drives a tour through the screens, in English. Each step starts where the one before it ends.
import { BUNDLED_LAKES, type LakeId } from "@lake-trail/core/lakes";
import { pathAlongRoute, type RoutePathOptions, type Simulation, simulateFixes } from "@lake-trail/core/simulation";
import type { Mode } from "@lake-trail/core/tracking";
import { expect, type Locator } from "@playwright/test";
import common from "../../app/src/i18n/en/common.json" with { type: "json" };
import type { Phone } from "./phone";

interface TourChoice {
  lake?: LakeId;
  mode?: Mode;
}

export const button = ({ page }: Phone, name: string | RegExp) => page.getByRole("button", { name, exact: true });

export const says = ({ page }: Phone, text: string | RegExp) => expect(page.getByText(text).last()).toBeVisible();

export const openTab = ({ page }: Phone, name: string) => page.getByRole("tab", { name }).click();

/** Two taps on one spot, 250 ms apart. The page times them, so that a busy machine cannot draw them further apart. */
export async function doubleTap(target: Locator, across = 0.5) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  await target.page().evaluate(`(async (clientX, clientY) => {
    for (const waitMs of [0, 250]) {
      await new Promise((done) => setTimeout(done, waitMs));
      document.elementFromPoint(clientX, clientY).dispatchEvent(new MouseEvent("click", { bubbles: true, clientX, clientY }));
    }
  })(${x + width * across}, ${y + height / 2})`);
}

/** From Home. */
export async function openTourStart(phone: Phone, { lake = "velence", mode = "walk" }: TourChoice = {}) {
  await button(phone, new RegExp(`^${common.lakes[lake]},`)).click();
  await phone.page.getByRole("radio", { name: common.modes[mode] }).click();
}

/** From Home to Recording, on a new tour or the active one. */
export async function startTour(phone: Phone, choice?: TourChoice) {
  await openTourStart(phone, choice);
  await button(phone, /^(Start new|Resume)$/).click();
  const agree = button(phone, "Agree and continue");
  await expect(agree.or(button(phone, "Pause"))).toBeVisible();
  if (await agree.isVisible()) await agree.click();
  await expect(button(phone, "Pause")).toBeVisible();
}

type Stretch = { lake?: LakeId } & RoutePathOptions & Partial<Simulation>;

/** Moves along the route (Velence's at 5 km/h, a fix every 5 s, unless told otherwise) from the phone's present time. */
export async function travel(phone: Phone, { lake = "velence", ...stretch }: Stretch) {
  const path = pathAlongRoute(BUNDLED_LAKES[lake], stretch);
  const startMs = (await phone.now()) + 1000;
  const fixes = simulateFixes({ path, speedKmh: 5, intervalSeconds: 5, startMs, ...stretch });
  await phone.play(fixes);
  return fixes;
}

/** From Home to Recording, where the demo has played all that the tour lacked. It is dated before the phone's time. */
export async function simulateRoute(phone: Phone, choice?: TourChoice) {
  await openTourStart(phone, choice);
  await button(phone, "Simulate the route").click();
  await expect(phone.page.getByText("The playback is over")).toBeVisible({ timeout: 200_000 });
}

/** From Recording to the Session summary, past the reveal of a certificate if there is one. */
export async function finishSession(phone: Phone) {
  await button(phone, "Finish session").click();
  await button(phone, "Save and finish").click();
  const summary = phone.page.getByRole("heading", { name: "Session summary" });
  await expect(summary.or(button(phone, "Continue"))).toBeVisible();
  if (!(await summary.isVisible())) await button(phone, "Continue").click();
  await expect(summary).toBeVisible();
}

/** From the Session summary. */
export async function backToHome(phone: Phone) {
  await button(phone, "Back to Home").click();
}
