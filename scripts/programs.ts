import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const SUFFIX = process.platform === "win32" ? ".exe" : "";

/** The full path of the first of `names` that is on PATH or in one of `otherFolders`. */
export function findProgram(names: string[], otherFolders: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? "").split(delimiter).filter(Boolean), ...otherFolders];
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name + SUFFIX)))
    .find((path) => existsSync(path));
}
