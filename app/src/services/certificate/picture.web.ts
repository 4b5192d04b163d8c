import { loadAsync, unloadAsync } from "expo-font";
import type { View } from "react-native";
import { CERTIFICATE_FONTS } from "@/constants/certificate";
import type { Size } from "@/utils/camera";
import { type FileLabel, shareFile } from "../share-file";

/** expo-font counts a font as loaded once its rule is in the page, fetched or not, so a failure takes the rules out. */
export async function loadCertificateFonts(): Promise<void> {
  const families = Object.keys(CERTIFICATE_FONTS);
  try {
    await loadAsync(CERTIFICATE_FONTS);
    await Promise.all(families.map((family) => document.fonts.load(`1em ${family}`)));
  } catch (error) {
    await Promise.all(families.map((family) => unloadAsync(family)));
    throw error;
  }
}

/**
 * Paints the sheet's one SVG and then its text, where the browser laid them out. view-shot's own way in a browser
 * copies the whole page and restyles each SVG element, which takes over a second.
 */
export async function capturePng(view: View, pixels: Size): Promise<string> {
  const sheet = view as unknown as HTMLElement;
  const art = new Image();
  const markup = new XMLSerializer().serializeToString(sheet.querySelector("svg")!);
  art.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await art.decode();

  const canvas = Object.assign(document.createElement("canvas"), pixels);
  const pen = canvas.getContext("2d", { alpha: false })!;
  pen.fillStyle = getComputedStyle(sheet).backgroundColor;
  pen.fillRect(0, 0, pixels.width, pixels.height);
  pen.drawImage(art, 0, 0, pixels.width, pixels.height);

  const page = sheet.getBoundingClientRect();
  if (page.width === 0) throw new Error("The certificate was closed before it was captured.");
  pen.scale(pixels.width / page.width, pixels.height / page.height);
  pen.textAlign = "left";
  const texts = document.createTreeWalker(sheet, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const { data, parentElement } = texts.currentNode as Text;
    const { fontSize, fontFamily, color, direction, letterSpacing } = getComputedStyle(parentElement!);
    Object.assign(pen, { font: `${fontSize} ${fontFamily}`, fillStyle: color, direction });
    pen.letterSpacing = letterSpacing === "normal" ? "0px" : letterSpacing;
    range.selectNodeContents(texts.currentNode);
    const { left, top } = range.getBoundingClientRect();
    pen.fillText(data, left - page.left, top - page.top + pen.measureText(data).fontBoundingBoxAscent);
  }
  return canvas.toDataURL("image/png");
}

export async function mayAddToGallery(): Promise<boolean> {
  return true;
}

export async function addToGallery(label: FileLabel, uri: string): Promise<"download"> {
  await shareFile(label, uri);
  return "download";
}
