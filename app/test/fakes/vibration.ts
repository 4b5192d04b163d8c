import { phone } from "./phone";

export default { vibrate: () => phone.vibrations.push("vibration") };
