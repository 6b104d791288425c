import type { ReminderKind } from "@gunbegun/domain/reminders/reminders";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { followRecords, keepReminders } from "@/background/reminders";
import { useForeground } from "@/hooks/use-foreground";
import { registerBackgroundTask } from "@/services/background-task";
import { showWhileOpen, watchTaps } from "@/services/notifications";
import { useToday } from "@/stores/clock-store";

/** Keeps the signed-in student's reminders right, and opens the screen of one that is tapped. */
export function useReminders(): void {
  const navigation = useNavigation();
  const today = useToday();
  const open = useEffectEvent((kind: ReminderKind) => {
    if (kind === "round") navigation.navigate("Pomodoro", undefined, { pop: true });
    else navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
  });

  // The clock, the zone and the permissions are all changed outside the app.
  useForeground(() => keepReminders({ renew: true }));
  useEffect(() => void keepReminders(), [today]);
  useEffect(followRecords, []);
  useEffect(() => {
    showWhileOpen();
    // Where the system allows no background work, each start still schedules four weeks ahead.
    registerBackgroundTask().catch(() => undefined);
    return watchTaps((kind) => open(kind));
  }, []);
}
