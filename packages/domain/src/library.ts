import type { LibraryEntry } from "./content";
import type { Track } from "./tracks";

export type LibrarySubject = { name: string; topics: string[]; channels: LibraryEntry[] };

/** The track's subjects that have a channel, in the library's own order. */
export function subjectsOf(library: readonly LibraryEntry[], track: Track): LibrarySubject[] {
  const entries = library.filter((entry) => entry.track === track);
  return [...new Set(entries.map(({ subject }) => subject))].map((name) => {
    const channels = entries.filter(({ subject }) => subject === name);
    return { name, channels, topics: [...new Set(channels.flatMap(({ topics }) => topics))] };
  });
}

/** Where a channel's address is not known, its entry opens a search for its name. */
export const opensSearch = ({ url }: LibraryEntry): boolean => url.includes("search_query=");
