import * as z from "zod/mini";

import { configSchema } from "../content";

import { endpoint } from "./endpoint";

export const getHealth = endpoint({
  method: "GET",
  path: "/health",
  reply: z.object({ status: z.literal("ok") }),
  open: true,
});

export const getConfig = endpoint({
  method: "GET",
  path: "/config",
  reply: configSchema,
  open: true,
});

const { quotes, supportContacts } = configSchema.shape;

/**
 * The same call as the app reads it. A field that the server lacks, or that this app cannot read,
 * is left to the app's own copy. So are the two lists that the app cannot do without.
 */
export const getKnownConfig = endpoint({
  ...getConfig,
  reply: z.partial(
    z.extend(configSchema, {
      quotes: quotes.check(z.minLength(1)),
      supportContacts: supportContacts.check(z.minLength(1)),
    }),
  ),
});

/** Answers with audio, not JSON, and takes range requests. */
export const getMusic = endpoint({
  method: "GET",
  path: "/music/:fileKey",
  params: z.object({ fileKey: z.string() }),
  open: true,
});
