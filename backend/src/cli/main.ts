import { LAKE_IDS } from "@lake-trail/core/lakes";
import { MODES } from "@lake-trail/core/tracking";
import { Command, Option } from "commander";
import { OperatorError } from "../operator-error";

// Each command imports its code only when it runs, so that `replay` does not wait for the server's libraries.
const program = new Command("lake-trail").description("The Lake Trail Tracker server and its tools.");

program
  .command("serve")
  .description("run the server, and the browser app with it")
  .option("--port <number>", "0 takes any free one (default: PORT, or 8080)")
  .option("--data <dir>", "the embedded database's folder", "./data")
  .action(async (options) => (await import("./serve")).serve(options));

program
  .command("replay")
  .description("measure recordings as the app does")
  .argument("<file...>", "GPX or CSV recordings")
  .addOption(new Option("--mode <mode>", "how they were travelled").choices(MODES).makeOptionMandatory())
  .addOption(new Option("--lake <id>", "also measure progress round this lake").choices(LAKE_IDS))
  .option("--json", "print one line of JSON for each file")
  .action(async (files, options) => (await import("./replay")).replay(files, options));

await program.parseAsync().catch((error) => {
  if (error instanceof OperatorError) program.error(error.message);
  throw error;
});
