import { existsSync } from "node:fs";

import * as z from "zod";

import { backUp } from "../backup/backup";
import { type Database, type DatabaseLocation, openDatabase } from "../db/database";
import { clusterIn } from "../db/embedded";
import { FolderInUseError } from "../db/folder-lock";
import { NO_SCHEMA, schemaVersionOf, shippedVersions } from "../db/migrate";
import { makeModerator } from "../features/moderation/make-moderator";
import { OperatorError } from "../operator-error";

import { askServer, openJobPort } from "./job-port";
import { demote, unsuspend } from "./people";
import { exportPerson } from "./personal-data";
import { describeRecords } from "./status";

const jobSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("backup"), file: z.string() }),
  z.object({ kind: z.literal("status") }),
  z.object({ kind: z.enum(["moderator", "demote", "unsuspend", "export"]), email: z.string() }),
]);

/** Work that an operator asks of the database, whether or not a server is running on it. */
export type Job = z.infer<typeof jobSchema>;

const READ_ONLY: Job["kind"][] = ["backup", "status", "export"];

async function perform(db: Database, job: Job): Promise<string> {
  const records = { db, now: Date.now() };
  switch (job.kind) {
    case "status":
      return describeRecords(records);
    case "demote":
      return demote(records, job.email);
    case "unsuspend":
      return unsuspend(records, job.email);
    case "export":
      return exportPerson(records, job.email);
    case "backup":
      return `Saved ${await backUp(db, job.file)} rows to ${job.file}`;
    case "moderator":
      await makeModerator(records, job.email);
      return `${job.email} is now a moderator.`;
  }
}

async function performAlone(location: DatabaseLocation, job: Job): Promise<string> {
  // What only reads must not upgrade. A backup saves even an earlier release's database as it stands.
  const upTo = READ_ONLY.includes(job.kind) ? NO_SCHEMA : undefined;
  const { db, close } = await openDatabase(location, upTo);
  try {
    const version = await schemaVersionOf(db);
    if (version === NO_SCHEMA) {
      throw new OperatorError("No server has used this database. Check DATABASE_URL.");
    }
    if (job.kind !== "backup" && version !== shippedVersions().at(-1)) {
      throw new OperatorError("This database is of an earlier release. Start the server first.");
    }
    return await perform(db, job);
  } finally {
    await close();
  }
}

/** Does the job and returns what to tell the operator. */
export async function runJob(location: DatabaseLocation, job: Job): Promise<string> {
  if (location.kind !== "folder") return performAlone(location, job);
  if (!existsSync(clusterIn(location.dir))) {
    throw new OperatorError(`There is no database in ${location.dir}. Check DATA_DIR.`);
  }
  try {
    return await performAlone(location, job);
  } catch (error) {
    const answer = error instanceof FolderInUseError && (await askServer(location.dir, job));
    if (answer) return answer;
    throw error;
  }
}

/** Lets `runJob` reach an embedded database that this process holds. */
export const acceptJobs = (dir: string, db: Database) =>
  openJobPort(dir, (job) => perform(db, jobSchema.parse(job)));
