import { listTeachers, type Teacher } from "@gunbegun/domain/api/teachers";
import type { Track } from "@gunbegun/domain/tracks";

import { useServerQuery } from "./use-server";

export const useFeaturedTeachers = (track: Track): Teacher[] | undefined =>
  useServerQuery(listTeachers, { query: { track } }).data?.items;
