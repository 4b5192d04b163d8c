import { getDefaultStore } from "jotai";
import { Linking, Platform } from "react-native";
import { messageAtom } from "@/atoms/app";
import { reportError } from "../log";
import { emailAddressIn, openInMapsApp } from "../links";

jest.mock("../log", () => ({ reportError: jest.fn() }));

const openURL = jest.spyOn(Linking, "openURL");
const point = { lat: 46.914, lon: 17.889 };

test.each([
  ["android", "geo:46.91400,17.88900?q=46.91400,17.88900(Hal%20%26%20S%C3%B6r%20%28%232%29)"],
  ["ios", "https://maps.apple.com/?ll=46.91400,17.88900&q=Hal%20%26%20S%C3%B6r%20%28%232%29"],
  ["web", "https://www.openstreetmap.org/?mlat=46.91400&mlon=17.88900#map=16/46.91400/17.88900"],
] as const)("on %s the link holds the point, and a name stays text", (os, link) => {
  Platform.OS = os;
  openURL.mockResolvedValueOnce(true);
  openInMapsApp(point, "Hal & Sör (#2)");
  expect(openURL).toHaveBeenLastCalledWith(link);
});

test("a phone without a maps app says so", async () => {
  openURL.mockRejectedValueOnce(new Error("No activity found"));
  openInMapsApp(point, "Tihany");
  await Promise.resolve();
  expect(getDefaultStore().get(messageAtom)?.text).toBe("No maps app could be opened.");
  expect(reportError).toHaveBeenCalledTimes(1);
});

test.each([
  ["Tókör Egyesület, Siófok, info@tokor.example.", "info@tokor.example"],
  ["Lakes Kft. <help+app@lakes.example?bcc=other@example.com>", "help+app@lakes.example"],
  ["kőrösi@tokor.example", undefined],
  ["Siófok, Fő tér 1., +36 84 000 000", undefined],
])("the address to write to in %s is %s", (contact, address) => expect(emailAddressIn(contact)).toBe(address));
