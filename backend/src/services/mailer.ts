import { createTransport } from "nodemailer";
import { type Config, isLoopback } from "../config";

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

/** Beyond loopback, the password and the codes go only over TLS: no option in the address can turn that off. */
export function smtpTransport(url: string): ReturnType<typeof createTransport> {
  const { hostname, searchParams } = new URL(url);
  const isLocal = isLoopback(hostname) && !searchParams.has("service") && !searchParams.has("proxy");
  return createTransport({
    url,
    ...(!isLocal && { requireTLS: true }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

/** Without a mail server, as in the demo, codes go to the terminal. */
export function createMailer({ smtpUrl, mailFrom }: Config): Mailer {
  if (!smtpUrl) return async ({ to, subject, code }) => console.log(`${subject} (${to}): ${code}`);

  const transport = smtpTransport(smtpUrl);
  return async ({ to, subject, text, html }) => {
    await transport.sendMail({ from: mailFrom, to: { name: "", address: to }, subject, text, html });
  };
}
