import { fileURLToPath } from "node:url";

import { version } from "../../../../package.json";

/** One backup for each release. `npm run sample` makes this release's. */
export const SAMPLES_DIR = fileURLToPath(new URL("../backup/samples/", import.meta.url));

export const SAMPLE_FILE = `${SAMPLES_DIR}${version}.jsonl.gz`;
