import { startTransition, useEffect, useState, type ReactNode } from "react";

/** Mounts its children once what stands around them is on the display. */
export function Later({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    // A frame's callback runs before its paint, and a timeout set there runs after.
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timeout = setTimeout(() => startTransition(() => setDue(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, []);
  return isDue ? children : null;
}
