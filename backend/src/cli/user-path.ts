import { resolve } from "node:path";

/** npm runs scripts in the project's root, while a path on the command line is meant from where the user stands. */
export function userPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? "", path);
}
