import { existsSync } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";

import type { Content, MusicTrack } from "@gunbegun/domain/content";
import type * as z from "zod/mini";

import { SHIPPED_CONTENT_DIR } from "../../paths";

import { EDITORIAL } from "./editorial";
import { causeOf, placeOf, syntaxProblem } from "./problems";

/** Everything that is wrong with a content folder, one problem per line. */
export class ContentError extends Error {
  constructor(problems: string[]) {
    super(problems.join("\n"));
  }
}

export const musicDir = (contentDir: string): string => join(contentDir, "music");

const problem = (...parts: string[]): string => parts.filter(Boolean).join(": ");

const UTF8 = new TextDecoder("utf-8", { fatal: true });

async function readJson(dir: string, file: string): Promise<unknown> {
  let text = "";
  try {
    text = UTF8.decode(await readFile(join(dir, file)));
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError)
      throw new ContentError([problem(file, syntaxProblem(text, error))]);
    const cause =
      error instanceof TypeError
        ? "is not UTF-8; save it again with the encoding set to UTF-8"
        : `cannot be read (${String(error)})`;
    throw new ContentError([problem(file, cause)]);
  }
}

async function load<Value>(
  dir: string,
  file: string,
  schema: z.ZodMiniType<Value>,
): Promise<Value> {
  const data = await readJson(dir, file);
  const result = schema.safeParse(data, { error: causeOf });
  if (result.success) return result.data;
  throw new ContentError(
    result.error.issues.map(({ path, message }) => problem(file, placeOf(data, path), message)),
  );
}

/** For a file that an operator's folder may lack, because it was copied from an earlier release. */
const loadOrShipped: typeof load = (dir, file, schema) =>
  load(existsSync(join(dir, file)) ? dir : SHIPPED_CONTENT_DIR, file, schema);

async function loadMusic(dir: string): Promise<MusicTrack[]> {
  const file = "music.json";
  const tracks = await load(dir, file, EDITORIAL.music);
  const problems: string[] = [];
  for (const [index, { fileKey }] of tracks.entries()) {
    const audio = await stat(join(musicDir(dir), fileKey)).catch(() => null);
    if (audio?.isFile() && audio.size > 0) continue;
    problems.push(
      problem(file, placeOf(tracks, [index, "fileKey"]), `music/${fileKey} is missing or empty`),
    );
  }
  if (problems.length > 0) throw new ContentError(problems);
  return tracks;
}

/** Waits for every file, so that one run reports the problems of all of them. */
async function rejectProblems(loads: Promise<unknown>[]): Promise<void> {
  const failures = (await Promise.allSettled(loads)).filter((load) => load.status === "rejected");
  const problems = failures.map(({ reason }) => {
    if (reason instanceof ContentError) return reason.message;
    throw reason;
  });
  if (problems.length > 0) throw new ContentError(problems);
}

export async function loadContent(dir: string): Promise<Content> {
  const loads = [
    load(dir, "quotes.json", EDITORIAL.quotes),
    load(dir, "library.json", EDITORIAL.library),
    loadMusic(dir),
    load(dir, "support-contacts.json", EDITORIAL.supportContacts),
    load(dir, "guidance.json", EDITORIAL.guidance),
    load(dir, "exam-dates.json", EDITORIAL.examDates),
    loadOrShipped(dir, "papers.json", EDITORIAL.papers),
    loadOrShipped(dir, "notes.json", EDITORIAL.notes),
    load(dir, "review.json", EDITORIAL.review),
  ] as const;
  await rejectProblems([...loads]);
  const [quotes, library, music, supportContacts, guidance, examDates, papers, notes, review] =
    await Promise.all(loads);
  return { quotes, library, music, supportContacts, guidance, examDates, papers, notes, review };
}
