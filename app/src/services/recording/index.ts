import { database } from "@/data/database";
import { clock } from "../clock";
import { deviceSource } from "../location/device-source";
import { Recorder } from "./recorder";

/**
 * The app's recorder. Building it defines the location task, so the entry file imports it first: the OS can start the
 * app with no screen, and unregisters a task that it finds undefined. Nothing that it imports may load the UI.
 */
export const recorder = new Recorder(deviceSource, clock, database);
