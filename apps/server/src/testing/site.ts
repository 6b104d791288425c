import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { type Environment, VARIABLES } from "../settings";

import { openMailbox } from "./mailbox";

export type Site = Awaited<ReturnType<typeof openSite>>;
export type ServerProcess = Awaited<ReturnType<Site["start"]>>;

const FROM_SOURCE = [
  "--import",
  pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href,
  fileURLToPath(new URL("../cli.ts", import.meta.url)),
];

const NO_SETTINGS = Object.fromEntries(VARIABLES.map((name) => [name, undefined]));

/**
 * A deployment as an operator runs it: real processes in a folder of their own, set up for other
 * people, behind a trusted proxy, with real mail. `program` is what Node is given to run.
 */
export async function openSite(settings: Environment = {}, program = FROM_SOURCE) {
  const dir = await mkdtemp(join(tmpdir(), "gunbegun-site-"));
  const mailbox = await openMailbox();
  const running = new Map<ChildProcess, Promise<unknown>>();
  const env = {
    ...process.env,
    ...NO_SETTINGS,
    PORT: "0",
    PUBLIC_URL: "https://study.example.org",
    TRUST_PROXY: "127.0.0.1",
    SMTP_URL: mailbox.url,
    MAIL_FROM: "giris@example.org",
    ...settings,
  };

  function killAll() {
    for (const child of running.keys()) child.kill("SIGKILL");
  }
  // Also when whatever opened the site crashes.
  process.on("exit", killAll);

  function launch(args: string[], more: Environment) {
    const options = { cwd: dir, env: { ...env, ...more } };
    const child = spawn(process.execPath, [...program, ...args], options);
    let output = "";
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text: string) => (output += text));
    }
    const ended = once(child, "close").then(() => ({ status: child.exitCode, output }));
    running.set(child, ended);
    return { child, ended, output: () => output };
  }

  async function start(more: Environment = {}, command = "start") {
    const { child, ended, output } = launch([command], more);
    const url = await new Promise<string>((resolve, reject) => {
      child.stdout.on("data", function watch() {
        const [, address] = /running at (\S+)\/app\//.exec(output()) ?? [];
        if (!address) return;
        child.stdout.off("data", watch);
        resolve(address);
      });
      void ended.then(() => reject(new Error(`The server did not start:\n${output()}`)));
    });
    function kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    }
    return { url, port: new URL(url).port, output, kill };
  }

  return {
    dir,
    mailbox,
    start,
    /** Runs one of the operator's commands to its end. */
    run: (args: string[], more: Environment = {}) => launch(args, more).ended,
    async close() {
      process.off("exit", killAll);
      killAll();
      await Promise.all([...running.values(), mailbox.close()]);
      await rm(dir, { recursive: true, force: true });
    },
  };
}
