import { expect, test } from "./support/fixtures";
import { button, says } from "./support/tours";

test("help reads offline, and a chosen language and theme outlast a restart and the phone's own", async ({ phone }) => {
  const { page } = phone;
  const choose = (group: string, name: string) =>
    page.getByRole("radiogroup", { name: group }).getByRole("radio", { name }).click();
  const expectInk = (text: string, color: string) => expect(page.getByText(text).last()).toHaveCSS("color", color);
  const [ON_LIGHT, ON_DARK] = ["rgb(19, 34, 39)", "rgb(228, 237, 239)"];

  await button(phone, "Settings").click();
  await button(phone, "Help and contact").click();
  await says(phone, /^Tókör Egyesület, 8600 Siófok/);
  await expect(button(phone, "Write an e-mail")).toBeVisible();
  await phone.photograph("help");
  await button(phone, "Back").click();
  await choose("Theme", "Dark");
  await choose("Language", "Magyar");
  await expectInk("Súgó és kapcsolat", ON_DARK);

  await page.route("**/lakes", (route) => route.abort());
  await page.reload();
  await button(phone, "Beállítások").click();
  await page.context().setOffline(true);
  await expectInk("Súgó és kapcsolat", ON_DARK);
  await button(phone, "Súgó és kapcsolat").click();
  await says(phone, /^Tókör Egyesület, 8600 Siófok/);
  await says(phone, /98%-át/);
  await button(phone, "Vissza").click();

  await choose("Téma", "Automatikus");
  await choose("Nyelv", "Automatikus");
  await expectInk("Help and contact", ON_LIGHT);
  await page.emulateMedia({ colorScheme: "dark" });
  await expectInk("Help and contact", ON_DARK);
});
