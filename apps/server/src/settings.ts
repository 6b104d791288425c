import { isIP } from "node:net";
import { resolve } from "node:path";

import { APP_NAME } from "@gunbegun/domain/brand";
import { type Track, TRACKS } from "@gunbegun/domain/tracks";
import * as z from "zod";

import type { DatabaseLocation } from "./db/database";
import { OperatorError } from "./operator-error";
import { SHIPPED_CONTENT_DIR, SHIPPED_WEB_DIR } from "./paths";

export type Environment = Record<string, string | undefined>;

export interface Settings {
  port: number;
  host: string;
  database: DatabaseLocation;
  /** Without it, sign-in codes are printed in the terminal. */
  smtp?: { url: string; from: { name: string; address: string } };
  /** The origin at which other people reach this server. */
  publicUrl?: string;
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  contentDir: string;
  webDir: string;
  community: Record<Track, boolean>;
  /** Who answers for the data, as the privacy notice names them. */
  operator?: { name: string; contact: string };
  logLevel: (typeof LOG_LEVELS)[number];
  /** Accepts the code 000000. Only `demoSettings` turns it on. */
  demo: boolean;
}

const LOG_LEVELS = ["silent", "error", "warn", "info"] as const;
const LOOPBACK = "127.0.0.1";

const list = z.string().transform((text) => text.split(/[\s,;]+/).filter(Boolean));
const folder = z.string().transform((path) => resolve(path));
const isAddressRange = (text: string) =>
  isIP(text) > 0 || z.cidrv4().or(z.cidrv6()).safeParse(text).success;
const isLocal = (url: URL) => ["localhost", LOOPBACK, "[::1]"].includes(url.hostname);

const port = z
  .string()
  .refine(
    (text) => /^\d+$/.test(text) && Number(text) <= 65_535,
    "must be a number from 0 to 65535",
  )
  .transform(Number);

const publicUrl = z
  .url({ protocol: /^https?$/, error: "must be an address such as https://study.example.org" })
  .transform((text) => new URL(text))
  .refine((url) => url.protocol === "https:" || isLocal(url), "must begin with https://")
  .refine((url) => url.href === `${url.origin}/`, "must have nothing after the host and port")
  .transform((url) => url.origin);

const sender = z
  .string()
  .transform((text) => {
    const [, name, address = text] = /^"?(.*?)"?\s*<(.+)>$/.exec(text) ?? [];
    return { name: name || APP_NAME, address };
  })
  .refine(
    ({ address }) => z.email().safeParse(address).success,
    "must be an address such as giris@example.org or Name <giris@example.org>",
  );

const variables = z.object({
  PORT: port.default(3000),
  HOST: z.string().default(LOOPBACK),
  DATA_DIR: folder.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host:5432/database")
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "must look like smtps://user:password@host:465" })
    .optional(),
  MAIL_FROM: sender.optional(),
  PUBLIC_URL: publicUrl.optional(),
  TRUST_PROXY: list
    .refine(
      (proxies) => proxies.every(isAddressRange),
      "must list the proxies' IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
    )
    .default([]),
  CONTENT_DIR: folder.default(SHIPPED_CONTENT_DIR),
  WEB_DIR: folder.default(SHIPPED_WEB_DIR),
  COMMUNITY_OFF: z
    .string()
    .toUpperCase()
    .pipe(list)
    .pipe(z.array(z.enum(TRACKS, "must be YKS, LGS or YKS,LGS")))
    .default([]),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).optional(),
});

type Variable = keyof typeof variables.shape;

export const VARIABLES = variables.keyof().options;

/** A variable, another that it cannot do without, and why. */
const NEEDS: [Variable, Variable, string][] = [
  ["PUBLIC_URL", "SMTP_URL", "other people's sign-in codes go by mail"],
  ["SMTP_URL", "MAIL_FROM", "the sign-in mail needs a sender"],
  ["TRUST_PROXY", "PUBLIC_URL", "a server behind a proxy serves other people"],
  ["OPERATOR_NAME", "OPERATOR_CONTACT", "the privacy notice shows both"],
  ["OPERATOR_CONTACT", "OPERATOR_NAME", "the privacy notice shows both"],
];

function conflicts(given: Environment): string[] {
  const problems = NEEDS.filter(([set, needed]) => given[set] && !given[needed]).map(
    ([set, needed, why]) => `${needed} is needed when ${set} is set: ${why}`,
  );
  if (given.DATA_DIR && given.DATABASE_URL) {
    problems.push("DATA_DIR and DATABASE_URL name two databases: set only one");
  }
  return problems;
}

/** Names every bad variable at once, and never its value, which may hold a password. */
function parse(environment: Environment) {
  const given = Object.fromEntries(
    VARIABLES.map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const { data, error } = variables.safeParse(given);
  const malformed = error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`) ?? [];
  const problems = [...new Set(malformed), ...conflicts(given)];
  if (data && problems.length === 0) return data;
  throw new OperatorError(["These settings need a change:", ...problems].join("\n  "));
}

export function readSettings(environment: Environment): Settings {
  const env = parse(environment);
  return {
    port: env.PORT,
    host: env.HOST,
    database: env.DATABASE_URL
      ? { kind: "postgres", url: env.DATABASE_URL }
      : { kind: "folder", dir: env.DATA_DIR ?? resolve("data") },
    smtp: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    publicUrl: env.PUBLIC_URL,
    trustedProxies: env.TRUST_PROXY,
    contentDir: env.CONTENT_DIR,
    webDir: env.WEB_DIR,
    community: { YKS: !env.COMMUNITY_OFF.includes("YKS"), LGS: !env.COMMUNITY_OFF.includes("LGS") },
    operator:
      env.OPERATOR_NAME && env.OPERATOR_CONTACT
        ? { name: env.OPERATOR_NAME, contact: env.OPERATOR_CONTACT }
        : undefined,
    logLevel: env.LOG_LEVEL ?? (env.PUBLIC_URL ? "info" : "warn"),
    demo: false,
  };
}

/** Anyone can sign in to the demo, so it takes no database, mail server or host from outside. */
export function demoSettings(environment: Environment): Settings {
  const { PORT, CONTENT_DIR, WEB_DIR, COMMUNITY_OFF, LOG_LEVEL } = environment;
  const settings = readSettings({ PORT, CONTENT_DIR, WEB_DIR, COMMUNITY_OFF, LOG_LEVEL });
  return { ...settings, database: { kind: "memory" }, demo: true };
}
