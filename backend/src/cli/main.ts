#!/usr/bin/env node
import { LAKE_IDS } from "@lake-trail/core/lakes";
import { MODES } from "@lake-trail/core/tracking";
import { Argument, Command, Option } from "commander";
import { OperatorError } from "../operator-error";

// Each command imports its code only when it runs, so that `replay` does not wait for the server's libraries.
const program = new Command("lake-trail").description("The Lake Trail Tracker server and its tools.");

const dataOption = new Option("--data <dir>", "the embedded database's folder").default("./data");
const dryRunOption = new Option("--dry-run", "say what it would do, and change nothing");
const creditOption = new Option("--credit <text>", "the data's source, shown with the map");
const lakeArgument = new Argument("<lake>", "the lake").choices(LAKE_IDS);

program
  .command("serve")
  .description("run the server, and the browser app with it")
  .option("--port <number>", "0 takes any free one (default: PORT, or 8080)")
  .addOption(dataOption)
  .option("--demo", "run the demo, with its simulator, even with DATABASE_URL, SMTP_URL or a HOST beyond loopback")
  .action(async (options) => (await import("./server")).serve(options));

program
  .command("replay")
  .description("measure recordings as the app does")
  .argument("<file...>", "GPX or CSV recordings")
  .addOption(new Option("--mode <mode>", "how they were travelled").choices(MODES).makeOptionMandatory())
  .addOption(new Option("--lake <id>", "also measure progress round this lake").choices(LAKE_IDS))
  .option("--json", "print one line of JSON for each file")
  .action(async (files, options) => (await import("./replay")).replay(files, options));

program
  .command("import-route")
  .description("give a lake a new route; progress carries over")
  .addArgument(lakeArgument)
  .argument("<file>", "the whole circuit, as GPX or GeoJSON")
  .option("--also <file...>", "other signed ways or diversions, for which the corridor is widened")
  .addOption(creditOption)
  .addOption(dryRunOption)
  .addOption(dataOption)
  .action(async (lake, file, options) => (await import("./imports")).importRoute(lake, file, options));

program
  .command("import-places")
  .description("replace a lake's restaurants, beaches or sights: those categories that the file has")
  .addArgument(lakeArgument)
  .argument("<file>", "CSV, or a GeoJSON export from OpenStreetMap")
  .addOption(creditOption)
  .addOption(dryRunOption)
  .addOption(dataOption)
  .action(async (lake, file, options) => (await import("./imports")).importPlaces(lake, file, options));

program
  .command("import-partners")
  .description("set where each challenge's coupon is honoured, and for what")
  .argument("<file>", "CSV with a row for each location: name, address, lat, lon; optionally challenge and offer")
  .addOption(dryRunOption)
  .addOption(dataOption)
  .action(async (file, options) => (await import("./imports")).importPartners(file, options));

const season = () => import("./season");
const userArgument = new Argument("<user>", "the user's e-mail address or id");

program
  .command("find-user")
  .description("find users, and list the sessions and certificates of one")
  .argument("<text>", "part of a name or e-mail address; or an id, tag, serial or coupon code")
  .addOption(dataOption)
  .action(async (text, options) => (await season()).findUser(text, options));

program
  .command("rename-user")
  .description("change a user's display name")
  .addArgument(userArgument)
  .argument("<name>", "the new name")
  .addOption(dataOption)
  .action(async (user, name, options) => (await season()).renameUser(user, name, options));

program
  .command("hide-user")
  .description("keep a user off the leaderboard and out of searches")
  .addArgument(userArgument)
  .option("--undo", "bring the user back, with all their kilometres")
  .addOption(dataOption)
  .action(async (user, options) => (await season()).hideUser(user, options));

program
  .command("export-user")
  .description("write a copy of a user's data, with tracks as GPX")
  .addArgument(userArgument)
  .argument("<folder>", "a new folder")
  .addOption(dataOption)
  .action(async (user, folder, options) => (await season()).exportUser(user, folder, options));

program
  .command("void-session")
  .description("make a session count for nothing, and withdraw its ranks and awards for good")
  .argument("<id>", "as find-user lists it")
  .addOption(dryRunOption)
  .addOption(dataOption)
  .action(async (id, options) => (await season()).voidSession(id, options));

program
  .command("rename-certificate")
  .description("correct the name on a certificate, under the same serial")
  .argument("<serial>", "as printed")
  .argument("<name>", "the right name")
  .addOption(dataOption)
  .action(async (serial, name, options) => (await season()).renameCertificate(serial, name, options));

program
  .command("report-coupons")
  .description("print the coupons issued and redeemed, by location and month, as CSV")
  .addOption(dataOption)
  .action(async (options) => (await season()).reportCoupons(options));

program
  .command("report-finishers")
  .description("print the finishers, by lake, as CSV")
  .addOption(dataOption)
  .action(async (options) => (await season()).reportFinishers(options));

// A trial in a scratch folder must not replace what the real server holds.
program.hook("preAction", (_, command) => {
  const namesBoth = command.getOptionValueSource("data") === "cli" && process.env.DATABASE_URL?.trim();
  if (namesBoth && command.name() !== "serve") {
    throw new OperatorError("Nothing was done: --data and DATABASE_URL name different databases. Leave one out.");
  }
});

await program.parseAsync().catch((error) => {
  if (error instanceof OperatorError) program.error(error.message);
  throw error;
});
