import { expect, type Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

/** A person's row on the screen in front. */
export const person = (page: Page, name: string) => page.getByRole("group", { name: `${name} #` });

/** Goes back to the tabs, and opens a row of the You tab. */
export async function openRow(page: Page, row: "Friends" | "Calendar") {
  const you = page.getByRole("tab", { name: "You" });
  await expect(async () => {
    if (!(await you.isVisible())) await button(page, "Back").click({ timeout: 1000 });
    await you.click({ timeout: 1000 });
  }).toPass();
  await page.getByRole("button", { name: row }).click();
}

export async function search(page: Page, query: string) {
  await page.getByLabel("Exact display name or e-mail address").fill(query);
  await button(page, "Search").click();
  return page.getByRole("region", { name: "Search results" });
}

/** The first sends a request, and the second accepts it. */
export async function befriend(...pair: [page: Page, otherName: string][]) {
  for (const [page, otherName] of pair) {
    await openRow(page, "Friends");
    const send = (await search(page, otherName)).getByRole("button", { name: /Send request|Accept/ });
    await send.click();
    await expect(send).toBeHidden();
  }
}

export async function leaveAndReturn(page: Page) {
  for (const state of ["hidden", "visible"]) {
    await page.evaluate(`Object.defineProperty(document, "visibilityState", { value: "${state}", configurable: true });
      document.dispatchEvent(new Event("visibilitychange"))`);
  }
}
