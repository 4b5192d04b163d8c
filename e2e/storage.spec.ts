import { figure } from "./support/figures";
import { expect, test } from "./support/fixtures";
import { button, startTour, travel } from "./support/tours";

test("a second tab says so and leaves the recording alone, then takes over once the first is closed", async ({
  phone,
}) => {
  await startTour(phone);
  const second = await phone.page.context().newPage();
  await second.goto(phone.server.url);
  await expect(second.getByText("Already open in another tab")).toBeVisible();
  await phone.photograph("second-tab", second);

  await travel(phone, { lengthM: 300 });
  await expect.poll(() => figure(phone, "Distance")).toBeGreaterThan(0.26);
  await expect(button(phone, "Pause")).toBeVisible();

  await phone.page.close();
  await second.getByRole("button", { name: "Try again" }).click();
  await expect(second.getByText(/Paused/).first()).toBeVisible();
});

test("reloads in quick succession always reopen the database", async ({ phone }) => {
  for (let reload = 0; reload < 4; reload++) {
    await phone.page.reload();
    await expect(button(phone, /Velence,/)).toBeVisible();
  }
});
