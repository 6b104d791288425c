import type { TeacherSettings } from "@gunbegun/domain/api/teachers";
import { eq } from "drizzle-orm";

import { users } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Call } from "../../scope";

const SETTINGS = { application: users.application, wantsMail: users.wantsMail };

export const readTeacherSettings = ({ db, viewer }: Call): Promise<TeacherSettings> =>
  db.select(SETTINGS).from(users).where(eq(users.id, viewer.id)).then(found);

export const changeTeacherSettings = ({ db, viewer }: Call, change: Partial<TeacherSettings>) =>
  db
    .update(users)
    .set({ ...SETTINGS, ...change })
    .where(eq(users.id, viewer.id))
    .returning(SETTINGS)
    .then(found);
