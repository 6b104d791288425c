// npm runs this on a developer's install, which needs no build, and when it makes the package:
// for `npm pack`, and for an install from a git URL, which begins in a folder outside this one.
import { spawnSync } from "node:child_process";
import { sep } from "node:path";

const startedHere = `${process.env.INIT_CWD}${sep}`.startsWith(`${process.cwd()}${sep}`);

if (process.env.npm_command === "pack" || !startedHere) {
  // Standard output is left to npm, which prints the tarball's name there.
  const stdio = ["ignore", process.stderr, process.stderr];
  const build = spawnSync(process.execPath, ["scripts/run.mjs", "build"], { stdio });
  process.exitCode = build.status ?? 1;
}
