import { configSchema, type Config } from "@gunbegun/domain/content";
import { replaceEqualDeep } from "@tanstack/react-query";
import * as z from "zod/mini";

import { BUNDLED_CONFIG } from "@/constants/bundled-config";

import { createShelf } from "./shelf";

/**
 * The fields in which the server's latest `/config` differs from the bundled one. Usually that
 * leaves out the quotes, so a start need not read and check a second copy of them.
 */
export const configShelf = createShelf<Partial<Config>>({
  name: "config",
  schema: z.partial(configSchema),
  empty: {},
  shared: true,
  cache: true,
});

export const withBundled = (changes: Partial<Config> | undefined): Config => ({
  ...BUNDLED_CONFIG,
  ...changes,
});

export const loadConfig = async (): Promise<Config> => withBundled(await configShelf.load());

export function rememberConfig(config: Config): Promise<boolean> {
  // What is equal comes back as the bundled object itself.
  const fields = Object.entries(replaceEqualDeep(BUNDLED_CONFIG, config));
  const bundled = new Map(Object.entries(BUNDLED_CONFIG));
  const changes = Object.fromEntries(fields.filter(([name, value]) => value !== bundled.get(name)));
  return configShelf.update((cached) => replaceEqualDeep(cached, changes));
}
