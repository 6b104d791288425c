import fs from "node:fs";
import { dirname, join } from "node:path";

import { OperatorError } from "../operator-error";

import { errorCodeOf } from "./error-code";

const ROOT = 0;

/**
 * Opening the database makes files. Those that root makes are closed to the server's own user,
 * and at such a file the engine says only `Aborted()`.
 */
export function checkOwner(cluster: string): void {
  const dir = dirname(cluster);
  const { uid } = fs.statSync(cluster);
  if (process.getuid?.() === ROOT && uid !== ROOT) {
    throw new OperatorError(
      `The database in ${dir} belongs to another user, whom root would lock out. Run this as that user: sudo -u '#${uid}' …`,
    );
  }
  try {
    for (const name of fs.readdirSync(cluster, { recursive: true, encoding: "utf8" })) {
      fs.accessSync(join(cluster, name), fs.constants.R_OK | fs.constants.W_OK);
    }
  } catch (error) {
    if (errorCodeOf(error) !== "EACCES") throw error;
    throw new OperatorError(
      `Some files in ${dir} are closed to this user. If it runs the server, give them back as root: chown -R ${process.getuid?.()} ${dir}`,
    );
  }
}
