import "@/services/recording";
import { registerRootComponent } from "expo";
import { createElement, type ReactElement } from "react";
import { reportUncaughtErrors } from "@/services/log";

/** Loads the UI at its first render, since the OS often starts the app for the location task alone. */
function App(): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return createElement(require("@/app-root").AppRoot);
}

reportUncaughtErrors();
registerRootComponent(App);
