import { Command } from "commander";

const program = new Command("lake-trail").description("The Lake Trail Tracker server and its tools.");

await program.parseAsync();
