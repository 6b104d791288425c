import { randomUUID } from "node:crypto";

import type { Day } from "@gunbegun/domain/days";
import { newTask, type Task } from "@gunbegun/domain/plan/task";

import { live, restartModules, wait } from "./app";

const shelves = live<typeof import("@/stores/shelf")>("@/stores/shelf");
export const study = live<typeof import("@/stores/study-store")>("@/stores/study-store");
export const totals = live<typeof import("@/stores/road/totals-store")>(
  "@/stores/road/totals-store",
);
export const plan = live<typeof import("@/stores/plan-store")>("@/stores/plan-store");
export const timer = live<typeof import("@/stores/timer-store")>("@/stores/timer-store");

/** Kills the stores, and starts them on one student's records. */
export async function restartStores(at?: string): Promise<void> {
  await restartModules(at);
  shelves.openAccount("ece");
}

export const taskOn = (date: Day, title = "Paragraf"): Task =>
  newTask({ title, subject: "Türkçe", pomodoroTarget: 2 }, date, {
    id: randomUUID(),
    now: Date.now(),
  });

/** Every record of study, once the writes under way have landed. */
export async function readStudy() {
  await wait();
  const { taskShelf, roundShelf, routineShelf } = study;
  const [taskMonths = [], roundMonths = []] = await Promise.all([
    taskShelf.parts(),
    roundShelf.parts(),
  ]);
  return {
    tasks: (await Promise.all(taskMonths.map(taskShelf.load))).flat(),
    rounds: (await Promise.all(roundMonths.map(roundShelf.load))).flat(),
    routines: await routineShelf.load(),
    totals: (await totals.totalShelf.load())?.months,
    timer: await timer.timerShelf.load(),
  };
}
