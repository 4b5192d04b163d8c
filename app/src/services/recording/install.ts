// Imported by the entry file: the OS can start the app with no screen, and unregisters a task that it finds undefined.
import { AppState } from "react-native";
import { deviceSource } from "../location/device-source";
import { storedDataChanged } from "../stored-data";
import { compareClocks } from "./fix-clock";
import { receiveFixes } from "./intake";
import { checkRecording, reloadRecording } from "./watch";

// Nobody waits for these two, and the next batch, tick or command does their work again.
const ignore = (): void => undefined;

deviceSource.listen((batch) => receiveFixes(compareClocks(batch)));
storedDataChanged.subscribe(() => void reloadRecording().catch(ignore));
AppState.addEventListener("change", (state) => {
  if (state === "active") checkRecording().catch(ignore);
});
