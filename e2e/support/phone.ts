import { MS_PER_HOUR } from "@lake-trail/core/calendar";
import type { LatLon } from "@lake-trail/core/geo";
import type { Fix } from "@lake-trail/core/tracking";
import { type Browser, type BrowserContextOptions, type CDPSession, expect, type Page } from "@playwright/test";
import { join } from "node:path";
import type { Account } from "./accounts";
import { deviceScript } from "./device-script";
import { auditScreen, setLanguage } from "./screen-audit";
import { type Server, SERVER_START_MS } from "./server";

export const OUTPUT = join(import.meta.dirname, "../output");

export interface PhoneOptions extends BrowserContextOptions {
  /** The phone's clock at first launch. The server refuses fixes from its future, so the default is that morning. */
  startMs?: number;
}

let phonesMade = 0;

/** A fresh install in a browser the size of a phone, with a clock and a GPS that the test drives. */
export class Phone {
  /** Uncaught errors in the page; any of them fails the test. */
  readonly errors: Error[] = [];
  /** Whoever signed in last, with a client for calling the API as them. */
  account!: Account;

  private constructor(
    readonly page: Page,
    readonly server: Server,
    private readonly chromium: CDPSession,
  ) {
    page.on("pageerror", (error) => this.errors.push(error));
  }

  static async create(browser: Browser, server: Server, options: PhoneOptions = {}) {
    const { startMs = SERVER_START_MS - 12 * MS_PER_HOUR, ...overrides } = options;
    const context = await browser.newContext({
      viewport: { width: 390, height: 800 },
      locale: "en-GB",
      timezoneId: "Europe/Budapest",
      permissions: ["geolocation"],
      // A header only, from the range kept for documentation: it gives each phone its own share of the mail limit.
      extraHTTPHeaders: { "X-Forwarded-For": `192.0.2.${++phonesMade % 256}` },
      ...overrides,
    });
    await context.addInitScript(deviceScript(startMs));
    const page = await context.newPage();
    return new Phone(page, server, await context.newCDPSession(page));
  }

  async open() {
    await this.page.goto(this.server.url);
  }

  now(): Promise<number> {
    return this.page.evaluate("Date.now()");
  }

  async setTime(timeMs: number) {
    await this.page.evaluate(`device.setTime(${timeMs})`);
  }

  speak(language: string) {
    return setLanguage(this.page, language);
  }

  /** Puts the phone somewhere, without waiting for the app to ask. */
  async standAt({ lat, lon }: LatLon) {
    await this.chromium.send("Emulation.setGeolocationOverride", { latitude: lat, longitude: lon, accuracy: 5 });
  }

  /** Plays fixes through Chromium's geolocation, moving the clock to each. Date them from `await phone.now()` on. */
  async play(fixes: Iterable<Pick<Fix, "timeMs" | "lat" | "lon" | "accuracyM">>) {
    await expect.poll(() => this.page.evaluate("device.watchers")).toBeGreaterThan(0);
    for (const { timeMs, lat, lon, accuracyM } of fixes) {
      const position = { latitude: lat, longitude: lon, accuracy: accuracyM ?? 5, altitude: timeMs };
      await this.chromium.send("Emulation.setGeolocationOverride", position);
      // Chromium keeps only the newest position, so the next must wait until this one is delivered.
      const delivered = `new Promise((done) => (device.onDelivery = () => device.deliveredMs >= ${timeMs} && done())())`;
      await this.chromium.send("Runtime.evaluate", { expression: delivered, awaitPromise: true });
    }
  }

  /** Moves two fingers, side by side, together or apart. The phone needs `hasTouch`. */
  async pinch({ x, y }: { x: number; y: number }, { fromApart, toApart }: { fromApart: number; toApart: number }) {
    const STEPS = 20;
    for (let step = 0; step <= STEPS; step++) {
      const apart = fromApart + ((toApart - fromApart) * step) / STEPS;
      const touchPoints = [-1, 1].map((side, id) => ({ id, x: x + (side * apart) / 2, y }));
      await this.chromium.send("Input.dispatchTouchEvent", { type: step ? "touchMove" : "touchStart", touchPoints });
    }
    await this.chromium.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  /** Saves and audits the screen in each look, as e2e/output/screens/NAME-LOOK.png. */
  photograph(name: string, page = this.page) {
    return auditScreen(page, join(OUTPUT, "screens", name));
  }
}
