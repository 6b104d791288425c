import { join } from "node:path";

import type { MetroConfig } from "expo/metro-config";

import { leanIcons } from "./icons";
import { APP_DIR } from "./sources";
import { leanZod } from "./zod";

const STYLED_VIEWS = join(APP_DIR, "src/components/ui/styled-views.ts");

const isNativeWindsList = (origin: string, name: string) =>
  name === "./components" && origin.includes("react-native-css-interop");

/**
 * Gives a release the parts of zod and the icons that the code uses, which saves about 1 MB. The
 * dev server keeps them whole, so that a new icon or schema needs no restart.
 */
export async function withLeanLibraries(config: MetroConfig): Promise<MetroConfig> {
  const files = new Map(Object.entries({ ...leanZod(), ...(await leanIcons()) }));
  const inner = config.resolver?.resolveRequest;
  return {
    ...config,
    resolver: {
      ...config.resolver,
      resolveRequest(context, name, platform) {
        const resolve = (wanted: string) =>
          (inner ?? context.resolveRequest)(context, wanted, platform);
        if (isNativeWindsList(context.originModulePath, name)) return resolve(STYLED_VIEWS);
        return resolve((!context.dev && files.get(name)) || name);
      },
    },
  };
}
