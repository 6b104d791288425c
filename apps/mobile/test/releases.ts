import { readdirSync } from "node:fs";
import { join } from "node:path";

/** The releases that have a sample in this folder, oldest first. One that changed no format has none. */
export const releasesIn = (folder: "samples" | "transfer-samples") =>
  readdirSync(join(__dirname, folder))
    .map((file) => file.replace(/\.json$/, ""))
    .sort((one, other) => one.localeCompare(other, "en", { numeric: true }));
