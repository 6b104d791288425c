import * as z from "zod";

// A backup is gzipped JSON, one value to a line: a header, batches of rows, and an end line.
// Nothing in it depends on the driver, so a backup of either database restores into both.

export const FORMAT = "exam-planner-backup-1";

export const headerSchema = z.object({ format: z.literal(FORMAT), schemaVersion: z.int() });

export const lineSchema = z.union([
  z.object({ table: z.string(), rows: z.array(z.unknown()) }),
  z.object({ rowCount: z.int(), sequences: z.record(z.string(), z.string()) }),
]);
