import { configSchema, type Config } from "@gunbegun/domain/content";
import * as z from "zod/mini";

import { BUNDLED_CONFIG } from "@/constants/bundled-config";

import { createShelf } from "./shelf";

/** The server's latest `/config`, or `null` before the first one. */
export const configShelf = createShelf<Config | null>({
  name: "config",
  schema: z.nullable(configSchema),
  empty: null,
  shared: true,
});

export const loadConfig = async (): Promise<Config> => (await configShelf.load()) ?? BUNDLED_CONFIG;
