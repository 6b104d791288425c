import { expect, test } from "vitest";

import { subjectsOf } from "./library";
import type { Track } from "./tracks";

const entry = (id: string, track: Track, subject: string, topics: string[]) => ({
  id,
  track,
  subject,
  topics,
  channelName: id,
  url: "",
  description: "",
});

test("a track's channels are grouped by subject, with each topic once", () => {
  const library = [
    entry("a", "YKS", "Türkçe", ["Paragraf"]),
    entry("b", "LGS", "Türkçe", ["Fiilimsiler"]),
    entry("c", "YKS", "Fizik", []),
    entry("d", "YKS", "Türkçe", ["Paragraf", "Yazım"]),
  ];
  expect(subjectsOf(library, "YKS")).toMatchObject([
    { name: "Türkçe", topics: ["Paragraf", "Yazım"], channels: [{ id: "a" }, { id: "d" }] },
    { name: "Fizik", topics: [], channels: [{ id: "c" }] },
  ]);
});
