import type { MetroConfig } from "expo/metro-config";

import { leanIcons } from "./icons";
import { leanZod } from "./zod";

/**
 * Gives a release the parts of two libraries that the code uses, which saves about 1 MB. The dev
 * server keeps them whole, so that a new icon or schema needs no restart.
 */
export async function withLeanLibraries(config: MetroConfig): Promise<MetroConfig> {
  const files = new Map(Object.entries({ ...leanZod(), ...(await leanIcons()) }));
  const inner = config.resolver?.resolveRequest;
  return {
    ...config,
    resolver: {
      ...config.resolver,
      resolveRequest: (context, name, platform) =>
        (inner ?? context.resolveRequest)(
          context,
          (!context.dev && files.get(name)) || name,
          platform,
        ),
    },
  };
}
