import { faultsOf, inkedLines, openCertificate, picture, qrCodeIn, saveImage } from "./support/certificates";
import { FINISHERS, finishOnServer } from "./support/finishers";
import { expect, test } from "./support/fixtures";
import { button, says } from "./support/tours";

const ANNA = { ...FINISHERS.shortest, name: "Kiss Ana" };

test("a name corrected offline reaches the picture, the public page and a second phone", async ({
  newPhone,
  server,
}) => {
  const { account, email, certificate } = await finishOnServer(server, ANNA);
  await account.call("updateMe", { body: { displayName: "Panni", certificateName: "Kiss Panni" } });
  const second = await newPhone({ email });
  await openCertificate(second);
  await expect(picture(second).getByText("Kiss Ana")).toBeVisible();
  await second.page.context().setOffline(true);

  const phone = await newPhone({ email });
  const { page } = phone;
  await openCertificate(phone);
  await page.context().setOffline(true);
  await button(phone, "Correct name").click();
  await says(phone, /^Corrections left: 3 of 3/);
  await expect(page.getByRole("textbox")).toHaveValue("Kiss Panni");
  await page.getByRole("textbox").fill("");
  await button(phone, "Save").click();
  await says(phone, "Use at least 2 characters.");
  await page.getByRole("textbox").fill("Kiss Anna");
  await phone.photograph("correct-name");
  await button(phone, "Save").click();
  await expect(picture(phone).getByText("Kiss Anna")).toBeVisible();
  const waiting = page.getByText(/^The corrected name reaches the public page/);
  await expect(waiting).toBeVisible();

  await page.context().setOffline(false);
  await expect(waiting).toBeHidden();
  await second.page.context().setOffline(false);
  for (const each of [phone, second]) {
    for (const text of ["Kiss Anna", certificate.serial, "Issued by Lake Trail Demo"]) {
      await expect(picture(each).getByText(text)).toBeVisible();
    }
  }
  await button(second, "Correct name").click();
  await says(second, /^Corrections left: 2 of 3/);

  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.getByRole("radio", { name: "Magyar" }).click();
  await button(phone, /^Share a link/).click();
  await says(phone, "Link copied");
  await page.goto(await page.evaluate<string>("navigator.clipboard.readText()"));
  await expect(page).toHaveTitle(/^Érvényes oklevél: Kiss Anna/);

  await page.goto(`${certificate.verifyUrl}/`);
  await expect(page.getByRole("heading", { name: "Kiss Anna" })).toBeVisible();
  await expect(page.getByText(certificate.serial)).toBeVisible();
});

test("a companion's copy saves in either language, with no serial, and the name stays on the phone", async ({
  newPhone,
  server,
}) => {
  const { email, certificate } = await finishOnServer(server, ANNA);
  const phone = await newPhone({ email });
  const { page } = phone;
  const sent: string[] = [];
  page.on("request", (request) => sent.push(`${request.url()} ${request.postData()}`));
  await openCertificate(phone);
  await button(phone, "Companions").click();
  for (const name of ["Kiss Bence", "Lili", "Zsófi", "Marci", "Dédi"]) {
    await expect(page.getByRole("textbox")).toBeEmpty();
    await page.getByRole("textbox").fill(name);
    await button(phone, "Add companion").click();
    await expect(button(phone, `Remove ${name}`)).toBeVisible();
  }
  await expect(page.getByRole("textbox")).toBeHidden();
  await button(phone, "Remove Dédi").click();
  await expect(page.getByRole("textbox")).toBeEmpty();
  await phone.photograph("companions");

  await button(phone, /^Kiss Bence/).click();
  await expect(picture(phone).getByText("together with Kiss Ana")).toBeVisible();
  await expect(button(phone, /^Share a link/)).toBeHidden();
  const { png, fileName } = await saveImage(phone, "velence-run-companion");
  expect(fileName).toBe("velence-run-certificate-2027-05-01-kiss-bence.png");
  expect(qrCodeIn(png)).toBeNull();
  const lines = await inkedLines(page);
  expect(faultsOf(lines, png)).toEqual([]);
  expect(lines.map(({ text }) => text)).toContain("Kiss Bence");
  expect(lines.map(({ text }) => text)).not.toContain(certificate.serial);

  await expect(page.getByText("Image downloaded")).toBeVisible();
  await page.getByRole("radio", { name: "9:16" }).click();
  await expect(page.getByText("Image downloaded")).toBeHidden();
  await page.getByRole("radio", { name: "Magyar" }).click();
  await expect(picture(phone).getByText("Kiss Ana társaságában")).toBeVisible();
  const hungarian = await saveImage(phone, "velence-run-companion-9x16");
  expect(hungarian.fileName).toBe("velence-run-oklevel-2027-05-01-kiss-bence-9x16.png");
  await expect(page.getByText("Image downloaded")).toBeVisible();

  await page.context().setOffline(true);
  const synced = page.waitForResponse("**/lakes");
  await page.context().setOffline(false);
  await synced;
  expect(sent.join()).not.toContain("Bence");
});
