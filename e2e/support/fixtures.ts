import { test as base, expect } from "@playwright/test";
import { signIn, type SignInOptions } from "./accounts";
import { Phone, type PhoneOptions } from "./phone";
import { type Server, startServer } from "./server";

interface Fixtures {
  /** Makes a phone and opens the app on it: at Home, signed in as a new user unless `email` names an existing one. */
  newPhone: (options?: PhoneOptions & SignInOptions & { signedOut?: boolean; server?: Server }) => Promise<Phone>;
  phone: Phone;
}

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  newPhone: async ({ browser, server }, provide) => {
    const phones: Phone[] = [];
    await provide(async ({ signedOut, email, displayName, certificateName, server: ownServer, ...options } = {}) => {
      const phone = await Phone.create(browser, ownServer ?? server, options);
      phones.push(phone);
      await phone.open();
      if (!signedOut) await signIn(phone, { email, displayName, certificateName });
      return phone;
    });
    for (const phone of phones) await phone.page.context().close();
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});

export { expect };
