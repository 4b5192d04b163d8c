import { defineConfig } from "@playwright/test";
import tests from "../playwright.config";

export default defineConfig(tests, { testMatch: "screenshots.ts", outputDir: "../output/results", timeout: 900_000 });
