import { read, write } from "@/data/database";
import { getSetting, putSetting } from "@/data/settings";
import { askForNotifications } from "../notifications/device";
import type { LocationObstacle } from "./fix-source";
import { askAlways, askForeground, findObstacle, hasAlways } from "./permissions";

/** Raise it when the disclosure tells of a new use of location, so that it is shown again. */
const DISCLOSURE_VERSION = 2;

export interface LocationAccess {
  /** Our own explanation has been accepted. It must come before any system prompt. */
  disclosureSeen: boolean;
  /** Null when recording may start. */
  obstacle: LocationObstacle | null;
  /** Without it recording works, but an iPhone cannot relaunch the app: worth a warning. */
  always: boolean;
}

export async function readLocationAccess(): Promise<LocationAccess> {
  return {
    disclosureSeen: (await read((db) => getSetting(db, "disclosureVersion"))) === DISCLOSURE_VERSION,
    obstacle: await findObstacle(),
    always: await hasAlways(),
  };
}

/** Call once the user has accepted the disclosure. Asks for what is missing; the optional prompts are not repeated. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  await write((db) => putSetting(db, "disclosureVersion", DISCLOSURE_VERSION));
  const obstacle = await findObstacle();
  const lacksPermission = obstacle !== null && obstacle !== "servicesOff";
  if (lacksPermission) await askForeground();

  if ((await findObstacle()) === null) {
    const askedBefore = await read((db) => getSetting(db, "optionalPermissionsAsked"));
    await write((db) => putSetting(db, "optionalPermissionsAsked", true));
    // After "Allow once" iOS shows no prompt for "always", so each new grant is a new chance.
    if ((lacksPermission || !askedBefore) && !(await hasAlways())) await askAlways();
    if (!(await read((db) => getSetting(db, "notificationsAsked")))) {
      await write((db) => putSetting(db, "notificationsAsked", true));
      await askForNotifications();
    }
  }
  return readLocationAccess();
}
