import { fileURLToPath } from "node:url";

// This file and the packaged server (apps/server/dist/cli.js) sit equally deep below the root.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const SHIPPED_CONTENT_DIR = fromRoot("content");
export const SHIPPED_WEB_DIR = fromRoot("apps/mobile/dist/web");
export const MIGRATIONS_DIR = fromRoot("apps/server/src/db/migrations");
