import { daySchema, type Day } from "@gunbegun/domain/days";
import { saidMilestoneSchema, sayMilestones } from "@gunbegun/domain/road/milestones";
import type { Total } from "@gunbegun/domain/road/totals";
import * as z from "zod/mini";

import { createShelf } from "@/stores/shelf";

const roadSchema = z.object({
  milestones: z.array(saidMilestoneSchema),
  /** The Monday of the last week whose look back was opened or put away. */
  lookedBackOn: z.nullable(daySchema),
  /** The demo's sample study is among the records. */
  hasSample: z.boolean(),
});

/** What the road has already told the student. */
export const roadShelf = createShelf<z.infer<typeof roadSchema>>({
  name: "road",
  schema: roadSchema,
  empty: { milestones: [], lookedBackOn: null, hasSample: false },
});

export const noteMilestones = (total: Total, today: Day) =>
  roadShelf.update((road) => ({
    ...road,
    milestones: sayMilestones(road.milestones, total, today),
  }));

export const putMilestonesAway = () =>
  roadShelf.update((road) => ({
    ...road,
    milestones: road.milestones.map((milestone) => ({ ...milestone, shownOn: null })),
  }));

export const noteLookBack = (monday: Day) =>
  roadShelf.update((road) => ({ ...road, lookedBackOn: monday }));
