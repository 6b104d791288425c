import {
  getTeacherSettings,
  listTeachers,
  type Teacher,
  updateTeacherSettings,
} from "@gunbegun/domain/api/teachers";
import type { Track } from "@gunbegun/domain/tracks";

import { mutationOf } from "./mutation";
import { useServerQuery } from "./use-server";

export const useFeaturedTeachers = (track: Track): Teacher[] | undefined =>
  useServerQuery(listTeachers, { query: { track } }).data?.items;

export const useTeacherSettings = () => useServerQuery(getTeacherSettings, {}).data;

export const teacherSettingsMutation = mutationOf(updateTeacherSettings, {
  shown: [getTeacherSettings],
});
