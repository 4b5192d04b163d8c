import { defineConfig } from "@playwright/test";
import { chromiumLaunchOptions } from "./support/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "output/results",
  reporter: "list",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumLaunchOptions(), actionTimeout: 30_000, screenshot: "only-on-failure" },
});
