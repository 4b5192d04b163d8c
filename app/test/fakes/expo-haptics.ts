import { phone } from "./phone";

export const NotificationFeedbackType = { Success: "success", Warning: "warning", Error: "error" };

export async function notificationAsync(type: string) {
  phone.vibrations.push(type);
}
