// Opens, saves and inspects certificates, in either language.
import { expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { PNG } from "pngjs";
import { OUTPUT, type Phone } from "./phone";
import { button } from "./tours";

export const picture = ({ page }: Phone) => page.getByRole("img", { name: /^(Certificate of completion|Oklevél)/ });

/** From a tab, to the newest. */
export async function openCertificate(phone: Phone) {
  await phone.page.getByRole("tab", { name: /^(You|Profil)/ }).click();
  await button(phone, /^(Certificates|Oklevelek)$/).click();
  await button(phone, /·/).first().click();
  await expect(picture(phone).getByText(/Lake Trail Demo$/)).toBeAttached();
}

export async function pressSave(phone: Phone) {
  const downloading = phone.page.waitForEvent("download");
  await button(phone, /^(Save image|Kép mentése)$/).click();
  return downloading;
}

/** Presses Save image, and keeps the download as e2e/output/certificates/LABEL.png if given a label. */
export async function saveImage(phone: Phone, label?: string) {
  const download = await pressSave(phone);
  if (label) await download.saveAs(join(OUTPUT, "certificates", `${label}.png`));
  return { fileName: download.suggestedFilename(), png: PNG.sync.read(await readFile(await download.path())) };
}

/** Looks in the lower right quarter, as a camera would be pointed. */
export function qrCodeIn(png: PNG) {
  const [width, height] = [png.width / 2, png.height / 2];
  const corner = new PNG({ width, height });
  PNG.bitblt(png, corner, width, height, width, height);
  return jsQR(new Uint8ClampedArray(corner.data), width, height)?.data ?? null;
}

/** Where a line of text has ink, as shares of the picture's width. */
interface InkedLine {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
  wraps: boolean;
}

const inkedLinesScript = `(() => {
  const sheet = [...document.querySelectorAll('[role="img"] [aria-hidden] svg')].findLast((svg) => svg.checkVisibility()).parentElement;
  const page = sheet.getBoundingClientRect();
  const zoom = page.width / sheet.offsetWidth;
  const pen = document.createElement("canvas").getContext("2d");
  return [...sheet.querySelectorAll(":scope > [dir]")].map((line) => {
    const { fontSize, fontFamily, lineHeight } = getComputedStyle(line);
    pen.font = fontSize + " " + fontFamily;
    const glyphs = pen.measureText(line.textContent);
    const range = document.createRange();
    range.selectNodeContents(line);
    const { left, right, top } = range.getBoundingClientRect();
    const baseline = top - page.top + glyphs.fontBoundingBoxAscent * zoom;
    return {
      text: line.textContent,
      left: (left - page.left) / page.width,
      right: (right - page.left) / page.width,
      top: (baseline - glyphs.actualBoundingBoxAscent * zoom) / page.width,
      bottom: (baseline + glyphs.actualBoundingBoxDescent * zoom) / page.width,
      wraps: line.offsetHeight > 1.5 * parseFloat(lineHeight),
    };
  });
})()`;

export const inkedLines = (page: Page) => page.evaluate<InkedLine[]>(inkedLinesScript);

const MARGIN = 0.04;

/** Lines that wrap, reach into the margin or touch each other. */
export function faultsOf(lines: InkedLine[], { width, height }: PNG) {
  const outside = ({ left, right, top, bottom }: InkedLine) =>
    Math.min(left, 1 - right, top, height / width - bottom) < MARGIN;
  const touch = (a: InkedLine, b: InkedLine) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  return lines.flatMap((line, index) => [
    ...(line.wraps ? [`wraps: ${line.text}`] : []),
    ...(outside(line) ? [`overflows: ${line.text}`] : []),
    ...lines.slice(0, index).flatMap((other) => (touch(line, other) ? [`overlap: ${other.text}, ${line.text}`] : [])),
  ]);
}

/** How far dark ink reaches to each side in the saved image, at the height of a line on the paper. */
export function inkSpanIn({ data, width }: PNG, { top, bottom }: InkedLine) {
  let [left, right] = [width, 0];
  for (let y = Math.ceil(top * width); y < bottom * width; y++) {
    for (let x = 0; x < width; x++) {
      if (data[4 * (y * width + x)] < 90) [left, right] = [Math.min(left, x), Math.max(right, x)];
    }
  }
  return { left: left / width, right: right / width };
}
