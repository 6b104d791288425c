import { randomUUID } from "node:crypto";

import { Client } from "pg";
import { onTestFinished } from "vitest";

import type { Environment } from "../settings";

import { temporaryFolder } from "./temporary-folder";

export type Kind = "embedded" | "PostgreSQL";

const SERVER_URL = process.env.TEST_DATABASE_URL;

export const hasPostgres = Boolean(SERVER_URL);

export const KINDS: Kind[] = hasPostgres ? ["embedded", "PostgreSQL"] : ["embedded"];

async function administer(statement: string): Promise<void> {
  const client = new Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of a new PostgreSQL database, which lasts as long as the test. */
export async function emptyPostgres(): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  return new URL(`/${name}${new URL(SERVER_URL ?? "").search}`, SERVER_URL).href;
}

/** Ends every connection to that database, as a restart of PostgreSQL does. */
export const cutConnections = (url: string) =>
  administer(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = '${new URL(url).pathname.slice(1)}'`);

/** The settings that name a new database of either kind. */
export const emptyDatabase = async (kind: Kind): Promise<Environment> =>
  kind === "embedded"
    ? { DATA_DIR: temporaryFolder(), DATABASE_URL: undefined }
    : { DATA_DIR: undefined, DATABASE_URL: await emptyPostgres() };
