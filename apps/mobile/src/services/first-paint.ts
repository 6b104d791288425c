import { createStore } from "zustand";

/** Whether the first screen is on the display. Whatever it can do without waits for this. */
export const hasPainted = createStore(() => false);

/** Call it once the first screen is mounted. */
export function awaitFirstPaint(): void {
  // A frame's callback runs before its paint, and a timeout set there runs after.
  requestAnimationFrame(() => setTimeout(() => hasPainted.setState(true)));
}
