import { defineConfig } from "vitest/config";

// Starting the embedded database takes seconds on a busy machine.
export default defineConfig({ test: { name: "server", testTimeout: 60_000, hookTimeout: 60_000 } });
