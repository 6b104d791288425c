import type { Day } from "@gunbegun/domain/days";
import { createContext } from "react";

/** The day that calendars ring. The app provides it, since the kit reads no clock. */
export const TodayContext = createContext<Day | null>(null);
