import { isUtf8 } from "node:buffer";
import { existsSync, readFileSync } from "node:fs";
import { resolve } from "node:path";

import { parse } from "dotenv";

import { OperatorError } from "./operator-error";
import { type Environment, VARIABLES } from "./settings";

const KNOWN = new Set<string>(VARIABLES);

/** The numbers of the lines that the parser passes over without a word. */
function unreadLines(text: string, saved: Record<string, string>): number[] {
  const continued = Object.values(saved).flatMap((value) => value.split("\n").slice(1));
  const isRead = (line: string) =>
    /^\s*(#|$)/.test(line) ||
    Object.keys(parse(line)).some((name) => name in saved) ||
    continued.includes(line) ||
    continued.includes(line.replace(/["'`]\s*(#.*)?$/, ""));
  return text.split(/\r\n?|\n/).flatMap((line, index) => (isRead(line) ? [] : index + 1));
}

/** A setting that is lost can mean another database, so nothing in the file may go unread. */
function readSaved(file: string): Environment {
  const bytes = readFileSync(file);
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new OperatorError(`${file} is not UTF-8. Save it again with that encoding.`);
  }
  const text = new TextDecoder().decode(bytes);
  const saved = parse(text);
  const problems = [
    ...Object.keys(saved).flatMap((name) => (KNOWN.has(name) ? [] : `${name} is not a setting`)),
    ...unreadLines(text, saved).map((line) => `line ${line} is neither NAME=value nor a # comment`),
  ];
  if (problems.length === 0) return saved;
  const hint = `The settings are ${VARIABLES.join(", ")}.`;
  throw new OperatorError(`${[`${file} needs a change:`, ...problems].join("\n  ")}\n${hint}`);
}

/** The process's variables, over those of a `.env` file in the current folder. */
export function readEnvironment(file = resolve(".env")): Environment {
  return { ...(existsSync(file) && readSaved(file)), ...process.env };
}
