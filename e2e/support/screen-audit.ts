import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

interface Look {
  colorScheme: "light" | "dark";
  viewport: { width: number; height: number };
  language: string;
  largeText: boolean;
}

/** Between them: both themes, both languages, and the roomiest and the tightest layout. */
const LOOKS: Record<string, Look> = {
  dark: { colorScheme: "dark", viewport: { width: 412, height: 860 }, language: "en-GB", largeText: false },
  tight: { colorScheme: "light", viewport: { width: 320, height: 640 }, language: "hu-HU", largeText: true },
};

/** The header, maps, tab labels, icons and pictures keep their size on a phone. */
const FIXED_SIZE =
  'h1, [role="tablist"], [role="img"], [aria-label^="Map:"], [aria-label^="Térkép:"], [aria-hidden="true"]';

const visibleTexts = `[...document.querySelectorAll("[dir], input, textarea")].filter((text) => text.checkVisibility())`;

/** A browser has no text size setting for React Native to follow, so this grows small text most, as Android does. */
const enlargeText = `${visibleTexts}
  .filter((text) => !text.closest('${FIXED_SIZE}'))
  .map((text) => [text, getComputedStyle(text)])
  .map(([text, style]) => [text, parseFloat(style.fontSize), parseFloat(style.lineHeight)])
  .forEach(([text, size, lineHeight]) => {
    const growth = Math.max(1, Math.min(1.5, 28 / size));
    const larger = { fontSize: size * growth + "px", lineHeight: lineHeight ? lineHeight * growth + "px" : "normal" };
    (window.enlarged ??= []).push(text.animate([larger, larger], { fill: "forwards" }));
  })`;

const cutOffTexts = `${visibleTexts}
  .filter((text) => text.tagName !== "INPUT" && !text.closest('[role="img"], [aria-hidden="true"]'))
  .filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    const scrolls = getComputedStyle(text.closest('[role$="group"]')?.parentElement.parentElement ?? text).overflowX === "auto";
    return (!scrolls && (left < -1 || right > innerWidth + 1)) || (text.clientWidth && text.scrollWidth > text.clientWidth + 1);
  })
  .map((text) => text.textContent)`;

const settled = "new Promise((done) => setTimeout(() => requestAnimationFrame(done), 200))";

async function wear(page: Page, { colorScheme, viewport, language, largeText }: Look) {
  await page.evaluate(`window.enlarged?.splice(0).forEach((animation) => animation.cancel());
    Object.defineProperty(navigator, "languages", { value: ["${language}"], configurable: true });
    dispatchEvent(new Event("languagechange"))`);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(settled);
  if (largeText) await page.evaluate(`${enlargeText}; ${settled}`);
}

async function seriousViolations(page: Page) {
  await page.evaluate(`window.axe || (() => { ${axe.source} })(); 0`);
  // That rule reads only the words scrolled into view, so it fails a well-labelled card at the screen's edge.
  const options = { resultTypes: ["violations"], rules: { "label-content-name-mismatch": { enabled: false } } };
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run(${JSON.stringify(options)})`);
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "")}`));
}

/** Photographs the screen as it is and in each look, where nothing may be cut off or seriously inaccessible. */
export async function auditScreen(page: Page, path: string) {
  const language = await page.evaluate<string>("navigator.languages[0]");
  const dark = await page.evaluate<boolean>(`matchMedia("(prefers-color-scheme: dark)").matches`);
  const own: Look = {
    colorScheme: dark ? "dark" : "light",
    viewport: page.viewportSize()!,
    language,
    largeText: false,
  };
  await page.evaluate(settled);
  await page.screenshot({ path: `${path}-light.png` });

  for (const [name, look] of Object.entries(LOOKS)) {
    await wear(page, look);
    await page.screenshot({ path: `${path}-${name}.png` });
    expect.soft(await page.evaluate(cutOffTexts), `text cut off in ${path}-${name}.png`).toEqual([]);
    expect.soft(await seriousViolations(page), `accessibility of ${path}-${name}.png`).toEqual([]);
  }
  await wear(page, own);
}
