import { statSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";

import { emailSchema } from "@gunbegun/domain/api/account/sign-in";
import { APP_NAME } from "@gunbegun/domain/brand";
import { Command, InvalidArgumentError } from "commander";

import { version } from "../../../../package.json";
import { restore } from "../backup/restore";
import { readEnvironment } from "../environment";
import { OperatorError } from "../operator-error";
import { demoSettings, readSettings, VARIABLES } from "../settings";

import { checkContent, copyContent, writeReviewSheet } from "./content";
import { runJob } from "./jobs";
import { serve } from "./serve";
import { readStatus } from "./status";

const SETTINGS_HELP = `
Settings come from the environment, or from a .env file in the current folder:
${VARIABLES.map((name) => `  ${name}`).join("\n")}
docs/operations.md explains each.`;

const settings = () => readSettings(readEnvironment());
const say = async (outcome: Promise<string>) => console.log(await outcome);
const entryAt = (path: string) => statSync(path, { throwIfNoEntry: false });

function address(text: string): string {
  const { data } = emailSchema.safeParse(text);
  if (!data) throw new InvalidArgumentError("That is not an e-mail address.");
  return data;
}

function fileToRead(path: string): string {
  if (!entryAt(path)?.isFile()) throw new InvalidArgumentError("There is no such file.");
  return resolve(path);
}

function fileToWrite(path: string): string {
  if (entryAt(path)?.isDirectory()) throw new InvalidArgumentError("Name a file, not a folder.");
  if (!entryAt(dirname(path))) throw new InvalidArgumentError("Its folder does not exist.");
  return resolve(path);
}

function addContentCommands(content: Command): void {
  content
    .command("copy")
    .description("copy the shipped content to a new folder, for editing")
    .argument("<folder>")
    .action((folder: string) => say(copyContent(resolve(folder))));
  content
    .command("check")
    .description("list what is wrong with the content")
    .argument("[folder]", "default: CONTENT_DIR")
    .action((folder?: string) => say(checkContent(resolve(folder ?? settings().contentDir))));
  content
    .command("sheet")
    .description("write all that students read as one printable page, for a reviewer")
    .argument("[file]", "the page to write", fileToWrite, "review-sheet.html")
    .action((file: string) => say(writeReviewSheet(settings().contentDir, file)));
}

function addPeopleCommands(program: Command): void {
  const about = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument("<email>", "the address that they sign in with", address);

  for (const [kind, description] of [
    ["moderator", "make the account with this address a moderator"],
    ["demote", "take a moderator's role back"],
    ["unsuspend", "lift an account's suspension"],
  ] as const) {
    about(kind, description).action((email: string) =>
      say(runJob(settings().database, { kind, email })),
    );
  }
  about("export", "write one person's data to a new file")
    .argument("<file>", "such as data.json", fileToWrite)
    .action(async (email: string, file: string) => {
      if (entryAt(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
      const json = await runJob(settings().database, { kind: "export", email });
      await writeFile(file, json, { mode: 0o600, flag: "wx" });
      console.log(`Saved the data of ${email} to ${file}`);
    });
}

function addDatabaseCommands(program: Command): void {
  program
    .command("status")
    .description("check the database and the mail server, and count what waits for moderators")
    .action(async () => {
      const given = settings();
      const { text, isWell } = await readStatus(given, runJob(given.database, { kind: "status" }));
      console.log(text);
      if (!isWell) process.exitCode = 1;
    });
  program
    .command("backup")
    .description("save the whole database to a file; the server may be running")
    .argument("<file>", "such as backup.jsonl.gz", fileToWrite)
    .action((file: string) => say(runJob(settings().database, { kind: "backup", file })));
  program
    .command("restore")
    .description("fill an empty database, of either kind, from a backup")
    .argument("<file>", "a file that backup wrote", fileToRead)
    .action(async (file: string) => {
      console.log(`Restored ${await restore(settings().database, file)} rows.`);
    });
}

function createProgram(): Command {
  const program = new Command("exam-planner")
    .description(`The server of ${APP_NAME}, a study companion for YKS and LGS.`)
    .version(version)
    .addHelpText("after", SETTINGS_HELP);
  program
    .command("start")
    .description("serve the API and the web app")
    .action(() => serve(settings()));
  program
    .command("demo")
    .description("serve sample data from memory, on this computer only")
    .action(() => serve(demoSettings(readEnvironment())));
  addPeopleCommands(program);
  addDatabaseCommands(program);
  addContentCommands(program.command("content").description("copy, check or print the content"));
  return program;
}

/** A refusal by the system, such as a full disk, says all that is needed without a stack. */
const isForOperator = (error: unknown): error is Error =>
  error instanceof OperatorError || (error instanceof Error && "syscall" in error);

export async function runCli(args: string[]): Promise<void> {
  try {
    await createProgram().parseAsync(args, { from: "user" });
  } catch (error) {
    console.error(isForOperator(error) ? error.message : error);
    process.exit(1);
  }
}
