import { defineConfig } from "vitest/config";

// Each test runs one of Expo's own tools in a process of its own.
export default defineConfig({
  test: { name: "native-config", testTimeout: 60_000, hookTimeout: 60_000 },
});
