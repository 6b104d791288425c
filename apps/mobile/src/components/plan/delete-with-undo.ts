import type { Task } from "@gunbegun/domain/plan/task";

import { t } from "@/locales";
import { showToast } from "@/services/toast";
import { deleteTask, restoreTask } from "@/stores/plan-store";

export async function deleteWithUndo(task: Task): Promise<boolean> {
  const isDeleted = await deleteTask(task);
  const undo = { label: t("common.undo"), onPress: () => void restoreTask(task) };
  if (isDeleted) showToast(t("plan.task.deleted"), undo);
  return isDeleted;
}
