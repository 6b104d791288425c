import { existsSync } from "node:fs";
import { cp, writeFile } from "node:fs/promises";

import { ContentError, loadContent } from "../features/content/load-content";
import { reviewSheet } from "../features/content/review-sheet";
import { OperatorError } from "../operator-error";
import { SHIPPED_CONTENT_DIR } from "../paths";

export const readContent = (dir: string) =>
  loadContent(dir).catch((error: unknown) => {
    if (!(error instanceof ContentError)) throw error;
    throw new OperatorError(`The content in ${dir} (CONTENT_DIR) has problems:\n${error.message}`);
  });

export async function checkContent(dir: string): Promise<string> {
  await readContent(dir);
  return `The content in ${dir} is in order.`;
}

export async function writeReviewSheet(dir: string, file: string): Promise<string> {
  await writeFile(file, reviewSheet(await readContent(dir)));
  return `Wrote the review sheet to ${file}`;
}

export async function copyContent(dir: string): Promise<string> {
  if (existsSync(dir)) throw new OperatorError(`${dir} exists already. Name a new folder.`);
  await cp(SHIPPED_CONTENT_DIR, dir, { recursive: true });
  return `Copied the content. To serve this copy, set CONTENT_DIR=${dir}`;
}
