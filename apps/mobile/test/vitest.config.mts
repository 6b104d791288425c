import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

// Starting the embedded database takes seconds on a busy machine.
export default defineConfig({
  resolve: {
    alias: {
      "@": fileURLToPath(new URL("../src", import.meta.url)),
      "@content": fileURLToPath(new URL("../../../content", import.meta.url)),
    },
  },
  test: {
    name: "contract",
    include: ["contract/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
