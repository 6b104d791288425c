import type { Task } from "@gunbegun/domain/plan/task";

import { t } from "@/locales";
import { offerUndo } from "@/services/undo";
import { deleteTask, restoreTask } from "@/stores/plan-store";

export async function deleteWithUndo(task: Task): Promise<boolean> {
  const isDeleted = await deleteTask(task);
  if (isDeleted) offerUndo(t("plan.task.deleted", { title: task.title }), () => restoreTask(task));
  return isDeleted;
}
