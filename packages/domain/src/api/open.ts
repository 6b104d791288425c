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

/** Answers with audio, not JSON, and takes range requests. */
export const getMusic = endpoint({
  method: "GET",
  path: "/music/:fileKey",
  params: z.object({ fileKey: z.string() }),
  open: true,
});
