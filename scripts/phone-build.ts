import { join } from "node:path";

import { exportRelease } from "./expo";
import { keepFresh } from "./fresh-build";
import { announce, MOBILE } from "./tools";

export const PLATFORMS = ["android", "ios"] as const;

/** Node cannot run Hermes bytecode, so these stop one step short of it. */
const AS_JAVASCRIPT = ["--no-bytecode", "--source-maps"];

/** Makes one phone's release bundle for Node to run, and gives its folder. */
export async function buildPhone(platform: (typeof PLATFORMS)[number]): Promise<string> {
  const dir = join(MOBILE, `dist/${platform}-js`);
  await keepFresh(dir, (draft) => {
    announce(`Building the app for ${platform}. This is done only after a change.`);
    return exportRelease(["--platform", platform, ...AS_JAVASCRIPT, "--output-dir", draft]);
  });
  return dir;
}
