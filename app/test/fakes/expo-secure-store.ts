// An iPhone's keychain: a locked one throws, and an item keeps the accessibility that it was first written with.
import { nativeCalls, phone } from "./phone";

const native = nativeCalls();

const WHEN_UNLOCKED = 5;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function reach(key: string, accessible = phone.keychain.get(key)?.accessible) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
  const barred = phone.lock === "lockedSinceBoot" || (phone.lock === "locked" && accessible === WHEN_UNLOCKED);
  if (barred) throw new Error("User interaction is not allowed.");
}

export const getItemAsync = native((key) => {
  reach(key);
  return phone.keychain.get(key)?.value ?? null;
});

export const setItemAsync = native((key, value, options) => {
  const accessible = phone.keychain.get(key)?.accessible ?? options?.keychainAccessible ?? WHEN_UNLOCKED;
  reach(key, accessible);
  if (value.length > 2048) throw new Error("The value is too large.");
  phone.keychain.set(key, { value, accessible });
});

export const deleteItemAsync = native((key) => {
  reach(key);
  phone.keychain.delete(key);
});
