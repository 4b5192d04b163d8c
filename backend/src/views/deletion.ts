import { CODE_DIGITS, type ErrorCode, type Language } from "@lake-trail/core/contracts";
import { type Html, html } from "./html";
import { DELETION_PATH, notice, page } from "./page";

const TEXTS = {
  en: {
    title: "Delete your account",
    what: "This deletes your account with its tracks, tours, medals, certificates, coupons, friends and plans, and takes you off the leaderboard. The QR codes on your certificates stop working. For a year, a new account with this address does not get the same coupons again. It cannot be undone.",
    how: "You need no app for it: we mail you a code. To remove what is stored on your phone, uninstall the app.",
    email: "E-mail address",
    send: "Mail me a code",
    sent: "We mailed a code to",
    code: "Code",
    confirm: "Delete my account for good",
    again: "Ask for a new code",
    badEmail: "Enter an e-mail address, such as name@example.com.",
    badCode: `The code has ${CODE_DIGITS} digits.`,
    code_wrong: "That is not the code that we mailed last.",
    code_expired: "This code no longer works. Ask for a new one.",
    rate_limited: "Too many attempts. Try again later.",
    failed: "That did not work. Try again in a minute.",
    done: {
      title: "Your account is deleted",
      message: "If this address had an account, it is gone with its data.",
    },
  },
  hu: {
    title: "Fiók törlése",
    what: "Ezzel törlöd a fiókodat a nyomvonalakkal, túrákkal, érmekkel, oklevelekkel, kuponokkal, barátokkal és tervekkel együtt, és lekerülsz a ranglistáról. Az okleveleid QR-kódja nem működik tovább. Ezzel a címmel egy évig új fiókban sem kapod meg újra ugyanazokat a kuponokat. A törlés nem vonható vissza.",
    how: "Nem kell hozzá az alkalmazás: e-mailben küldünk egy kódot. A telefonodon tárolt adatokat az alkalmazás eltávolításával törölheted.",
    email: "E-mail-cím",
    send: "Kérem a kódot",
    sent: "A kódot erre a címre küldtük:",
    code: "Kód",
    confirm: "Végleg törlöm a fiókomat",
    again: "Új kódot kérek",
    badEmail: "Adj meg egy e-mail-címet, például nev@example.com.",
    badCode: `A kód ${CODE_DIGITS} számjegyből áll.`,
    code_wrong: "Nem ezt a kódot küldtük utoljára.",
    code_expired: "Ez a kód már nem érvényes. Kérj újat.",
    rate_limited: "Túl sok próbálkozás. Próbáld újra később.",
    failed: "Nem sikerült. Próbáld újra egy perc múlva.",
    done: {
      title: "A fiókodat töröltük",
      message: "Ha ehhez a címhez tartozott fiók, az adataival együtt megszűnt.",
    },
  },
};

interface DeletionForm {
  /** First the address is asked for, then the code. */
  step: "email" | "code";
  email: string;
  /** The idempotency key that goes with the code. */
  key?: string;
  refused?: ErrorCode;
}

function errorText(language: Language, { step, refused }: DeletionForm): string | undefined {
  const texts = TEXTS[language];
  if (refused === "invalid_request") return step === "email" ? texts.badEmail : texts.badCode;
  if (refused === "code_wrong" || refused === "code_expired" || refused === "rate_limited") return texts[refused];
  return refused && texts.failed;
}

export function deletionPage(language: Language, form: DeletionForm): Html {
  const texts = TEXTS[language];
  const address = `${DELETION_PATH}?lang=${language}`;
  const message = errorText(language, form);
  const error = message && html`<p class="error" role="alert">${message}</p>`;
  const askEmail = html`<p>${texts.how}</p>
    <label for="email">${texts.email}</label>
    <input id="email" name="email" value="${form.email}" inputmode="email" autocomplete="email" required />
    ${error}
    <button>${texts.send}</button>`;
  const askCode = html`<p>${texts.sent} <b>${form.email}</b></p>
    <input type="hidden" name="email" value="${form.email}" />
    <input type="hidden" name="key" value="${form.key}" />
    <label for="code">${texts.code}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
    ${error}
    <button class="danger">${texts.confirm}</button>
    <p class="centred"><br /><a href="${address}">${texts.again}</a></p>`;
  return page(
    language,
    texts.title,
    html`<h1>${texts.title}</h1>
      <p>${texts.what}</p>
      <form method="post" action="${address}">${form.step === "email" ? askEmail : askCode}</form>`,
  );
}

export function deletedPage(language: Language): Html {
  return notice(language, TEXTS[language].done);
}
