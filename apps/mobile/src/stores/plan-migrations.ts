import { taskSchema } from "@gunbegun/domain/plan/task";
import { isDoneByRounds } from "@gunbegun/domain/timer/round";
import * as z from "zod/mini";

import { migration } from "@/services/storage/records";

const firstTaskSchema = z.extend(taskSchema, { repeatId: z.optional(z.string()) });

/** The first release called a routine a repeat, and left a step unticked after its round. */
export const fromFirstTasks = migration(z.array(firstTaskSchema), (tasks) =>
  tasks.map(({ repeatId, ...task }) => ({
    ...task,
    ...(repeatId && { routineId: repeatId }),
    done: task.done || isDoneByRounds(task),
  })),
);

const firstVersionSchema = z.looseObject({
  id: z.string(),
  createdAt: z.string(),
  until: z.nullable(z.string()),
  skipped: z.array(z.string()),
});

/** The first release stored each version of a routine as a record of its own, the earliest first. */
export const fromFirstRoutines = migration(z.array(firstVersionSchema), (records) =>
  [...new Set(records.map(({ id }) => id))].map((id) => {
    const versions = records.filter((record) => record.id === id);
    return {
      id,
      createdAt: versions[0]?.createdAt,
      versions,
      lastDay: versions.at(-1)?.until,
      followsExam: false,
      skipped: [...new Set(versions.flatMap(({ skipped }) => skipped))],
      rests: [],
    };
  }),
);
