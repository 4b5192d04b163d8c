import { createTransport } from "nodemailer";
import type { Config } from "../config";

export interface CodeMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  code: string;
}

export type Mailer = (mail: CodeMail) => Promise<void>;

/** The user is waiting on the Sign-in screen, and the library's own timeouts are minutes. */
const SMTP_TIMEOUT_MS = 10_000;

/** Without a mail server, as in the demo, codes go to the terminal. */
export function createMailer({ smtpUrl, mailFrom }: Config): Mailer {
  if (!smtpUrl) return async ({ to, subject, code }) => console.log(`${subject} (${to}): ${code}`);

  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async ({ to, subject, text, html }) => {
    await transport.sendMail({ from: mailFrom, to: { name: "", address: to }, subject, text, html });
  };
}
