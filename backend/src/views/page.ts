import type { Language } from "@lake-trail/core/contracts";
import { type Html, html, PALETTE } from "./html";

export const PRIVACY_PATH = "/privacy";
export const DELETION_PATH = "/delete-account";

const TEXTS = {
  en: { privacy: "Privacy notice", deletion: "Delete your account", other: "hu", otherName: "Magyar" },
  hu: { privacy: "Adatkezelési tájékoztató", deletion: "Fiók törlése", other: "en", otherName: "English" },
};

const { ground, card, primary, text, muted, line, tint, danger } = PALETTE;

const STYLE: Html = {
  markup: `
* { box-sizing: border-box }
body { max-width: 640px; margin: auto; padding: 4px 16px 24px; background: ${ground}; color: ${text};
  font: 16px/1.55 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
header, footer { display: flex; flex-wrap: wrap; align-items: center; gap: 0 24px }
header { justify-content: space-between; min-height: 56px; color: ${primary} }
header a, footer a { padding: 12px 0 }
footer { justify-content: center; margin-top: 8px; font-size: 14px }
main { padding: clamp(20px, 6vw, 36px); border-radius: 8px; background: ${card} }
main > :last-child { margin-bottom: 0 }
a { color: ${primary} }
h1 { margin: 0 0 12px; font-size: clamp(22px, 7vw, 28px); line-height: 1.25; font-weight: 600 }
h2 { margin: 28px 0 4px; font-size: 17px; font-weight: 600 }
p { margin: 0 0 12px }
label { display: block; margin: 20px 0 6px; font-weight: 600 }
input, button { width: 100%; min-height: 48px; padding: 8px 14px; border-radius: 6px; font: inherit }
input { border: 1px solid ${muted} }
button { margin-top: 16px; border: 0; background: ${primary}; color: ${card}; font-weight: 600; cursor: pointer }
button:active { opacity: 0.8 }
dl { margin: 0; font-variant-numeric: tabular-nums }
dl div { display: flex; flex-wrap: wrap; gap: 0 10px; padding: 10px 0; border-top: 1px solid ${line} }
dt { flex: 1 1 0; color: ${muted}; overflow-wrap: normal }
dd { margin: 0 0 0 auto; font-weight: 600; text-align: right }
svg { display: block; width: 100%; max-height: 180px; margin: 20px 0; overflow: visible }
polygon { fill: ${tint}; stroke: ${primary}; stroke-width: 3px; stroke-linejoin: round; vector-effect: non-scaling-stroke }
.centred { text-align: center }
.badge { display: inline-block; padding: 4px 14px; border-radius: 16px; background: ${tint}; color: ${primary}; font-weight: 600 }
.error { margin: 6px 0 0; color: ${danger} }
.danger { background: ${danger} }`,
};

export function page(language: Language, title: string, content: Html, head?: Html): Html {
  const { privacy, deletion, other, otherName } = TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Lake Trail Tracker</title>
        ${head}
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header><b>Lake Trail Tracker</b><a href="?lang=${other}" lang="${other}">${otherName}</a></header>
        <main>${content}</main>
        <footer>
          <a href="${PRIVACY_PATH}?lang=${language}">${privacy}</a>
          <a href="${DELETION_PATH}?lang=${language}">${deletion}</a>
        </footer>
      </body>
    </html>`;
}

/** A page that only tells one thing. */
export function notice(language: Language, { title, message }: { title: string; message: string }): Html {
  return page(
    language,
    title,
    html`<h1>${title}</h1>
      <p>${message}</p>`,
  );
}
