import type { Day } from "@gunbegun/domain/days";
import type { Task } from "@gunbegun/domain/plan/task";

import { AddTaskSheet } from "./add-task-sheet";
import { EditTaskSheet } from "./edit-task-sheet";
import { WorkSheet } from "./work-sheet";

/** A sheet keeps the day or the task that it was opened for, also past midnight. */
export type OpenSheet =
  { kind: "add" | "programme"; day: Day } | { kind: "edit" | "work"; task: Task };

export function PlanSheet({ open, onClose }: { open: OpenSheet; onClose: () => void }) {
  if ("day" in open) {
    return (
      <AddTaskSheet day={open.day} opensAsProgramme={open.kind === "programme"} onClose={onClose} />
    );
  }
  const Sheet = open.kind === "edit" ? EditTaskSheet : WorkSheet;
  return <Sheet task={open.task} onClose={onClose} />;
}
