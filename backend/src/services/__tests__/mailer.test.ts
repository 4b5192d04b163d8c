import { expect, test } from "vitest";
import { smtpTransport } from "../mailer";

/** The settings that nodemailer has worked out. No connection is made. */
const settingsOf = (url: string) => (smtpTransport(url).transporter as any).options;

test.each([
  "smtp://lakes:secret@mail.example:587",
  "smtp://192.0.2.7",
  "smtp://mail.example?requireTLS=false&ignoreTLS=true",
  "smtp://localhost?service=gmail",
])("%s takes nothing without TLS", (url) => expect(settingsOf(url).requireTLS).toBe(true));

test.each(["smtp://localhost:25", "smtp://127.0.0.1", "smtp://[::1]"])("a relay at %s needs no TLS", (url) => {
  expect(settingsOf(url).requireTLS).toBeUndefined();
  expect(settingsOf(`${url}?requireTLS=true`).requireTLS).toBe(true);
});
