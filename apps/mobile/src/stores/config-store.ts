import { isOlder } from "@gunbegun/domain/account/app-version";
import { configSchema, type Config } from "@gunbegun/domain/content";
import { replaceEqualDeep } from "@tanstack/react-query";
import * as z from "zod/mini";

import { BUNDLED_CONFIG } from "@/constants/bundled-config";
import { APP_VERSION } from "@/services/app-version";

import { createShelf } from "./shelf";

/**
 * The fields in which the server's latest `/config` differs from the bundled one. Usually that
 * leaves out the quotes, so a start need not read and check a second copy of them.
 */
export const configShelf = createShelf<Partial<Config>>({
  name: "config",
  // A large schema, which is built only if there is a record to check.
  schema: z.lazy(() => z.partial(configSchema)),
  empty: {},
  shared: true,
  cache: true,
});

export const needsUpdate = (changes: Partial<Config> | undefined): boolean =>
  changes?.oldestApp !== undefined && isOlder(APP_VERSION, changes.oldestApp);

const NO_COMMUNITY: Config["community"] = { YKS: false, LGS: false };

/** An app that the server no longer serves goes on as it does with the community off. */
export const withBundled = (changes: Partial<Config> | undefined): Config => ({
  ...BUNDLED_CONFIG,
  ...changes,
  ...(needsUpdate(changes) && { community: NO_COMMUNITY }),
});

export function rememberConfig(config: Partial<Config>): Promise<boolean> {
  // What is equal comes back as the bundled object itself.
  const fields = Object.entries(replaceEqualDeep(BUNDLED_CONFIG, config));
  const bundled = new Map(Object.entries(BUNDLED_CONFIG));
  const changes = Object.fromEntries(
    fields.filter(([name, value]) => value !== undefined && value !== bundled.get(name)),
  );
  return configShelf.update((cached) => replaceEqualDeep(cached, changes));
}
