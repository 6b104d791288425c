import type { Person } from "@gunbegun/domain/api/fields";
import { isActiveTeacher } from "@gunbegun/domain/community";
import { badgeFor } from "@gunbegun/domain/people/points";

import type { users } from "../db/schema";

type Field = "id" | "displayName" | "points" | "teacherStatus" | "status" | "isSample";

export type PersonRow = Pick<typeof users.$inferSelect, Field>;

/** The columns behind a person, from `users` or an alias of it. */
export const personColumns = <Table extends Record<Field, unknown>>({
  id,
  displayName,
  points,
  teacherStatus,
  status,
  isSample,
}: Table): Pick<Table, Field> => ({ id, displayName, points, teacherStatus, status, isSample });

export const toPerson = (row: PersonRow): Person => ({
  id: row.id,
  displayName: row.displayName,
  badge: badgeFor(row.points),
  isTeacher: isActiveTeacher(row),
  isSample: row.isSample,
});
