import { defineConfig } from "vitest/config";

const SCREEN = /^@\/screens\//;

// `npm test -- phone` builds the bundles that these tests run.
export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    {
      // The tests read the screens' addresses, and Node could not load the screens themselves.
      name: "without-screens",
      resolveId: (id) => (SCREEN.test(id) ? id : null),
      load: (id) => (SCREEN.test(id) ? "export {};" : null),
    },
  ],
  test: { name: "phone", env: { TZ: "Europe/Berlin" }, testTimeout: 180_000, hookTimeout: 180_000 },
});
