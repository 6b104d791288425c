import { readFileSync } from "node:fs";
import { SourceMap } from "node:module";
import { join } from "node:path";
import { Script } from "node:vm";

import type { Platform } from "./turbo-modules";

type Metadata = { fileMetadata: Record<Platform, { bundle: string }> };

/** The JavaScript of a release export that was made with `--no-bytecode`. */
export class Bundle {
  readonly script: Script;
  private readonly file: string;
  private map?: SourceMap;

  constructor(
    dir: string,
    readonly platform: Platform,
  ) {
    const { fileMetadata }: Metadata = JSON.parse(readFileSync(join(dir, "metadata.json"), "utf8"));
    this.file = join(dir, fileMetadata[platform].bundle);
    this.script = new Script(readFileSync(this.file, "utf8"), { filename: "bundle" });
  }

  /** An error's text, with the places in the bundle turned into places in the sources. */
  describe(error: unknown): string {
    const text = String(Object(error).stack ?? error);
    const map = (this.map ??= new SourceMap(JSON.parse(readFileSync(`${this.file}.map`, "utf8"))));
    return text.replace(/bundle:(\d+):(\d+)/g, (place, line, column) => {
      const entry = map.findEntry(line - 1, column - 1);
      return "originalLine" in entry ? `${entry.originalSource}:${entry.originalLine + 1}` : place;
    });
  }
}
