import initSqlJs from "sql.js";
import { resetPhone } from "./fakes/phone";

jest.mock("expo-sqlite", () => require("./fakes/expo-sqlite"));
jest.mock("expo-file-system", () => require("./fakes/expo-file-system"));
jest.mock("expo-location", () => require("./fakes/expo-location"));
jest.mock("expo-task-manager", () => require("./fakes/expo-task-manager"));
jest.mock("expo-secure-store", () => require("./fakes/expo-secure-store"));
jest.mock("expo-network", () => require("./fakes/expo-network"));
jest.mock("expo-haptics", () => require("./fakes/expo-haptics"));
jest.mock("react-native/Libraries/AppState/AppState", () => require("./fakes/app-state"));
jest.mock("react-native/Libraries/Vibration/Vibration", () => require("./fakes/vibration"));

beforeAll(async () => {
  (globalThis as any).sqlJs = await initSqlJs();
});

afterAll(resetPhone);
