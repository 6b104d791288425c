import { MINUTE, type Instant } from "@gunbegun/domain/days";
import { useEffect, useState } from "react";

/** The time, to within a minute. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}
