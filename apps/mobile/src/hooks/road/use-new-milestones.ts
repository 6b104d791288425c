import {
  milestonesOnShow,
  unsaidMilestones,
  type Milestone,
} from "@gunbegun/domain/road/milestones";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useStored } from "@/hooks/use-stored";
import { haptics } from "@/services/haptics";
import { useToday } from "@/stores/clock-store";
import { noteMilestones, roadShelf } from "@/stores/road/road-store";

import { useRoadTotal } from "./use-totals";

/** The milestones to tell of today. One counts as said only once its screen is in view. */
export function useNewMilestones(): Milestone[] {
  const today = useToday();
  const total = useRoadTotal();
  const said = useStored(roadShelf)?.milestones;
  const isDue = useIsFocused() && said && total && unsaidMilestones(said, total).length > 0;

  useEffect(() => {
    if (!isDue) return;
    haptics.success();
    void noteMilestones(total, today);
  }, [isDue, total, today]);

  return said && total ? milestonesOnShow(said, total, today) : [];
}
