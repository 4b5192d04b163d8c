import { expect } from "@playwright/test";
import type { Phone } from "./phone";

/** The number under a label that starts like this, on Recording, End earlier or the summary. A time is in seconds. */
export async function figure({ page }: Phone, label: string) {
  const spoken = await page.getByRole("group", { name: new RegExp(`^${label}.*: `) }).getAttribute("aria-label");
  const parts = spoken!.split(": ")[1].split(":");
  return parts.reduce((total, part) => total * 60 + parseFloat(part), 0);
}

export async function expectFigure(phone: Phone, label: string, expected: number, tolerance: number) {
  await expect(async () => {
    const shown = await figure(phone, label);
    expect(Math.abs(shown - expected), `${label} reads ${shown}, not ${expected}`).toBeLessThanOrEqual(
      tolerance + 1e-9,
    );
  }).toPass({ timeout: 20_000, intervals: [100] });
}
