import * as z from "zod/mini";

const english = z.locales.en().localeError;

/** Causes in an editor's words, where zod's own are a programmer's. */
export const causeOf: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === "unrecognized_keys") {
    return `unknown field ${issue.keys.map((key) => JSON.stringify(key)).join(", ")}; check its spelling`;
  }
  if (issue.input === undefined) return "is missing";
  if (issue.code === "invalid_format" && issue.format === "date") {
    return `${JSON.stringify(issue.input)} is not a day written as YYYY-MM-DD`;
  }
  if (issue.code === "invalid_format" && issue.format === "time") {
    return `${JSON.stringify(issue.input)} is not a time written as HH:mm`;
  }
  return english(issue);
};

const named = z.object({ id: z.union([z.string(), z.number()]) });

const dotted = (path: readonly PropertyKey[]): string =>
  path.map((part) => (typeof part === "number" ? part + 1 : part)).join(".");

/** `entry 3 (id 17), step.minutes`: entries count from 1, as a person counts them. */
export function placeOf(data: unknown, path: readonly PropertyKey[]): string {
  const [index, ...rest] = path;
  if (typeof index !== "number" || !Array.isArray(data)) return dotted(path);
  const id = named.safeParse(data[index]).data?.id;
  const entry = `entry ${index + 1}${id === undefined ? "" : ` (id ${JSON.stringify(id)})`}`;
  const field = dotted(rest);
  return field ? `${entry}, ${field}` : entry;
}

/** JSON.parse counts characters, and an editor counts lines. */
export const syntaxProblem = (text: string, { message }: Error): string =>
  `is not valid JSON: ${message
    .replace(
      /at position (\d+).*/,
      (_, at: string) => `on line ${text.slice(0, Number(at)).split("\n").length}`,
    )
    .replace(/\s+/g, " ")}`;
