import { createStore } from "zustand";

/** Whether the first screen is on the display. Whatever it can do without waits for this. */
export const hasPainted = createStore(() => false);

/** A frame's callback runs before its paint, and a timeout set there runs after. */
export const afterPaint = (task: () => void): void =>
  void requestAnimationFrame(() => setTimeout(task));

/** Call it once the first screen is mounted. */
export const awaitFirstPaint = (): void => afterPaint(() => hasPainted.setState(true));
