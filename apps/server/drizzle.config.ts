import { defineConfig } from "drizzle-kit";

// A release has one migration, and released ones never change. To change the schema again before
// the release, remove that migration with its snapshot and its entry in `meta/_journal.json`, and
// run `npx drizzle-kit generate --name <its name>` here; then `npm run sample` at the root.
// So write no SQL into it by hand. Earlier rows get their values from a column's default or from a
// generated column, and the code reads a missing value as the earlier release meant it.
export default defineConfig({
  dialect: "postgresql",
  casing: "snake_case",
  schema: "./src/db/schema/index.ts",
  out: "./src/db/migrations",
});
