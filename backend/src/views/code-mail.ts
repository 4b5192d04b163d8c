import { CODE_LIFETIME_MS, type Language } from "@lake-trail/core/contracts";
import { html, PALETTE } from "./html";

export const CODE_PURPOSES = ["signIn", "deleteAccount"] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

const MINUTES = CODE_LIFETIME_MS / 60_000;

const TEXTS = {
  en: {
    signIn: { subject: "Your Lake Trail Tracker sign-in code", lead: "Enter this code in the app to sign in:" },
    deleteAccount: {
      subject: "Your code to delete your Lake Trail Tracker account",
      lead: "Enter this code on the deletion page to delete your account and all its data for good:",
    },
    note: `It works once, for ${MINUTES} minutes. If you did not ask for it, ignore this mail and give the code to no one.`,
  },
  hu: {
    signIn: { subject: "Lake Trail Tracker belépési kód", lead: "A belépéshez írd be ezt a kódot az alkalmazásba:" },
    deleteAccount: {
      subject: "Kód a Lake Trail Tracker-fiókod törléséhez",
      lead: "A fiókod és minden adatod végleges törléséhez írd be ezt a kódot a törlési oldalon:",
    },
    note: `A kód egyszer használható, és ${MINUTES} percig érvényes. Ha nem te kérted, hagyd figyelmen kívül ezt a levelet, és ne add meg a kódot senkinek.`,
  },
};

/** The code stays out of the subject, which locked screens show and mail servers log. */
export function codeMail(
  purpose: CodePurpose,
  language: Language,
  code: string,
): { subject: string; text: string; html: string } {
  const { subject, lead } = TEXTS[language][purpose];
  const { note } = TEXTS[language];
  const { ground, card, primary, text, muted } = PALETTE;
  const body = html`<!doctype html>
    <html lang="${language}">
      <head>
        <title>${subject}</title>
      </head>
      <body style="margin:0;padding:24px 16px;background:${ground};color:${text};font:16px/1.5 system-ui,sans-serif">
        <div style="max-width:420px;margin:auto;padding:24px;border-radius:8px;background:${card}">
          <p style="margin:0;color:${primary};font-weight:600">Lake Trail Tracker</p>
          <p>${lead}</p>
          <p style="margin:0;color:${primary};font-size:32px;font-weight:700;letter-spacing:4px">${code}</p>
          <p style="margin-bottom:0;color:${muted};font-size:14px">${note}</p>
        </div>
      </body>
    </html>`;
  return { subject, text: `${lead}\n\n${code}\n\n${note}\n`, html: body.markup };
}
