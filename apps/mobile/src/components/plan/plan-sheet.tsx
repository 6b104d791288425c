import type { Day } from "@gunbegun/domain/days";
import type { Task } from "@gunbegun/domain/plan/task";

import { AddTaskSheet } from "./add-task-sheet";
import { EditTaskSheet } from "./edit-task-sheet";
import { MinutesSheet } from "./minutes-sheet";

/** A sheet keeps the day or the task that it was opened for, also past midnight. */
export type OpenSheet = { kind: "add"; day: Day } | { kind: "edit" | "minutes"; task: Task };

export function PlanSheet({ open, onClose }: { open: OpenSheet; onClose: () => void }) {
  if (open.kind === "add") return <AddTaskSheet day={open.day} onClose={onClose} />;
  if (open.kind === "edit") return <EditTaskSheet task={open.task} onClose={onClose} />;
  return <MinutesSheet task={open.task} onClose={onClose} />;
}
