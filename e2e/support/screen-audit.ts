import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

interface Look {
  colorScheme: "light" | "dark";
  viewport: { width: number; height: number };
  language: string;
  textScale: number;
}

/** Between them: both themes and languages, the roomiest and the tightest layout, and all that lies below the fold. */
const LOOKS: Record<string, Look> = {
  dark: { colorScheme: "dark", viewport: { width: 412, height: 860 }, language: "hu-HU", textScale: 1 },
  tight: { colorScheme: "light", viewport: { width: 320, height: 640 }, language: "hu-HU", textScale: 2 },
  tall: { colorScheme: "dark", viewport: { width: 320, height: 1600 }, language: "en-GB", textScale: 2 },
};

/** A longer word is a user's name, address or note, and may break anywhere. */
const LONGEST_WORD = 19;

const visibleTexts = `[...document.querySelectorAll("[dir], input, textarea")].filter((text) => text.checkVisibility())`;

/** React's records of the components round an element, from the inside out. */
const ownersOf = `((element) => {
  const owners = [];
  const key = Object.keys(element).find((name) => name.startsWith("__reactFiber"));
  for (let owner = element[key]; owner; owner = owner.return) owners.push(owner);
  return owners;
})`;

/** A browser has no text size setting for React Native to follow, so this tells each `useWindowDimensions` of one. */
const reportTextScale = (scale: number) => `new Set(${visibleTexts}.flatMap(${ownersOf})).forEach((owner) => {
  for (let hook = owner.memoizedState; hook; hook = hook.next) {
    if (hook.memoizedState?.fontScale) hook.queue.dispatch((window) => ({ ...window, fontScale: ${scale} }));
  }
})`;

/** As iOS does it: every size by the same factor, as far as the text's own props allow. */
const scaleTexts = (scale: number) => `${visibleTexts}
  .map((text) => [text, getComputedStyle(text), ${ownersOf}(text).map((owner) => owner.memoizedProps ?? {})])
  .map(([text, style, props]) => [text, parseFloat(style.fontSize), parseFloat(style.lineHeight), props])
  .forEach(([text, size, lineHeight, props]) => {
    const limits = props.map((each) => (each.allowFontScaling === false ? 1 : each.maxFontSizeMultiplier));
    const growth = Math.min(${scale}, limits.find(Boolean) ?? Infinity);
    const larger = { fontSize: size * growth + "px", lineHeight: lineHeight ? lineHeight * growth + "px" : "normal" };
    (window.enlarged ??= []).push(text.animate([larger, larger], { fill: "forwards" }));
  })`;

const readTexts = `${visibleTexts}.filter((text) => text.dir && !text.closest('[role="img"], [aria-hidden="true"], input'))`;

const cutOffTexts = `${readTexts}
  .filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return left < -1 || right > innerWidth + 1 || (text.clientWidth && text.scrollWidth > text.clientWidth + 1);
  })
  .map((text) => text.textContent)`;

const brokenWords = `${readTexts}
  .flatMap((text) => [...text.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE))
  .flatMap((node) => [...node.data.matchAll(/[^\\s–-]+/g)].filter(({ 0: word, index }) => {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return word.length <= ${LONGEST_WORD} && new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
  }))
  .map(([word]) => word)`;

const settled = "new Promise((done) => setTimeout(() => requestAnimationFrame(done), 200))";

export async function setLanguage(page: Page, language: string) {
  await page.evaluate(`Object.defineProperty(navigator, "languages", { value: ["${language}"], configurable: true });
    dispatchEvent(new Event("languagechange"))`);
}

async function wear(page: Page, { colorScheme, viewport, language, textScale }: Look) {
  await page.evaluate("window.enlarged?.splice(0).forEach((animation) => animation.cancel())");
  await setLanguage(page, language);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(settled);
  if (textScale === 1) return;
  await page.evaluate(`${reportTextScale(textScale)}; new Promise(requestAnimationFrame)`);
  await page.evaluate(`${scaleTexts(textScale)}; ${settled}`);
}

const isPartlyHidden = (page: Page, selector: string) =>
  page.evaluate<boolean>(`new Promise((done) => new IntersectionObserver(([seen]) => done(seen.intersectionRatio < 1))
    .observe(document.querySelector(${JSON.stringify(selector)})))`);

async function seriousViolations(page: Page) {
  await page.evaluate(`window.axe || (() => { ${axe.source} })(); 0`);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ["violations"] })`);
  const found = [];
  for (const { id, nodes } of violations.filter(({ impact }) => impact === "serious" || impact === "critical")) {
    for (const { target, html } of nodes) {
      // This rule reads only the words in view: of a lake's card cut by the screen's edge, "Walk Bike Run" without the
      // figures between them. The tall look judges such a card whole.
      if (id === "label-content-name-mismatch" && (await isPartlyHidden(page, String(target)))) continue;
      found.push(`${id}: ${html.replace(/ (class|style)="[^"]*"/g, "")}`);
    }
  }
  return found;
}

/** Photographs the screen as it is and in each look, where nothing may be cut off or seriously inaccessible. */
export async function auditScreen(page: Page, path: string) {
  const language = await page.evaluate<string>("navigator.languages[0]");
  const dark = await page.evaluate<boolean>(`matchMedia("(prefers-color-scheme: dark)").matches`);
  const own: Look = { colorScheme: dark ? "dark" : "light", viewport: page.viewportSize()!, language, textScale: 1 };
  await page.mouse.move(0, 0);
  await page.evaluate(settled);
  await page.screenshot({ path: `${path}-light.png` });

  for (const [name, look] of Object.entries(LOOKS)) {
    await wear(page, look);
    await page.screenshot({ path: `${path}-${name}.png` });
    expect.soft(await page.evaluate(cutOffTexts), `text cut off in ${path}-${name}.png`).toEqual([]);
    expect.soft(await page.evaluate(brokenWords), `words broken in ${path}-${name}.png`).toEqual([]);
    expect.soft(await seriousViolations(page), `accessibility of ${path}-${name}.png`).toEqual([]);
  }
  await wear(page, own);
}
