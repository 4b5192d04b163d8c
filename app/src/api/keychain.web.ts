import type { Keychain } from "./keychain";

/** A browser has no keychain. Only pages of the same origin can read this. */
export const keychain: Keychain = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
