import { phone } from "./phone";

export function defineTask(name: string, executor: (body: any) => Promise<unknown>) {
  phone.definedTasks.set(name, executor);
}
