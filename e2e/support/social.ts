import { expect, type Page } from "@playwright/test";

/** A person's row on the screen in front. */
export const person = (page: Page, name: string) => page.getByRole("group", { name: `${name} #` });

/** Goes back to the tabs, and opens a row of the You tab. */
export async function openRow(page: Page, row: "Friends" | "Calendar") {
  const you = page.getByRole("tab", { name: "You" });
  await expect(async () => {
    if (!(await you.isVisible())) await page.getByRole("button", { name: "Back" }).click({ timeout: 1000 });
    await you.click({ timeout: 1000 });
  }).toPass();
  await page.getByRole("button", { name: row }).click();
}

export async function filterBoard(page: Page, filter: "Lake" | "Period" | "Mode", option: string) {
  await page.getByRole("button", { name: `${filter}: ` }).click();
  await page.getByRole("radio", { name: option, exact: true }).click();
}

export async function leaveAndReturn(page: Page) {
  for (const state of ["hidden", "visible"]) {
    await page.evaluate(`Object.defineProperty(document, "visibilityState", { value: "${state}", configurable: true });
      document.dispatchEvent(new Event("visibilitychange"))`);
  }
}
