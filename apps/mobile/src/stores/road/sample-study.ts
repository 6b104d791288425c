import type { Day } from "@gunbegun/domain/days";
import {
  sampleDays,
  withoutSample,
  withSample,
  type SampleSource,
} from "@gunbegun/domain/road/sample";

import { changeStudy, studiedMonths } from "@/stores/study-store";

import { roadShelf } from "./road-store";

// The milestones start afresh both times, since those of the sample are not the student's.
const markSample = (hasSample: boolean) =>
  void roadShelf.update((road) => ({ ...road, hasSample, milestones: [] }));

export const loadSample = (today: Day, source: SampleSource) =>
  changeStudy(sampleDays(today), (study) => {
    markSample(true);
    return withSample(study, today, source);
  });

export async function removeSample(): Promise<boolean> {
  const days = (await studiedMonths())?.map((month) => `${month}-01`);
  if (!days) return false;
  return changeStudy(days, (study) => {
    markSample(false);
    return withoutSample(study);
  });
}
