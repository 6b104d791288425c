import { execFile } from "node:child_process";
import { chown, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { findProgram } from "./programs";

export interface LocalPostgres {
  url: string;
  /** Ends every process at once, as a crash would, and starts again from the log. */
  crashAndRestart(): Promise<void>;
  /** Stops the server and deletes its data. */
  stop(): Promise<void>;
}

const execute = promisify(execFile);

/** Debian keeps the server's programs off PATH, in a folder per version. */
async function findPgCtl(): Promise<string> {
  const debian = "/usr/lib/postgresql";
  const versions = await readdir(debian).catch(() => []);
  const folders = versions.map((version) => join(debian, version, "bin")).reverse();
  const program = findProgram(["pg_ctl"], folders);
  if (!program) throw new Error("PostgreSQL is not installed: pg_ctl is not on PATH.");
  return program;
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
const account = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : undefined;

/** Starts a throwaway PostgreSQL on loopback from the installed programs. */
export async function startPostgres(port: number): Promise<LocalPostgres> {
  const program = await findPgCtl();
  const dir = await mkdtemp(join(tmpdir(), "gunbegun-postgres-"));
  if (account) await chown(dir, account.uid, account.gid);
  const control = async (...args: string[]) => {
    await execute(program, ["--pgdata=data", "--silent", ...args], { cwd: dir, ...account });
  };
  const options = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c max_connections=300`;

  await control("init", "-o", "--username=postgres --auth=trust --encoding=UTF8 --no-locale");
  await control("start", "--log=log", "-o", options);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => control("restart", "--log=log", "--mode=immediate", "-o", options),
    async stop() {
      await control("stop", "--mode=immediate");
      await rm(dir, { recursive: true });
    },
  };
}
