import { showMessage } from "@/atoms/app";
import { i18n } from "@/i18n";

/** A page cannot open the browser's settings, so it says where they are. */
export function openSystemSettings(): void {
  showMessage(i18n.t("common.browserSettings"));
}

export const openLocationSwitch = openSystemSettings;
