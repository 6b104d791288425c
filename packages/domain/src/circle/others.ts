import type { Today } from "../api/circle";

// The server's counts include the viewer, and "others" never does.

export const othersCheckedIn = ({ checkInCount, checkedIn }: Today): number =>
  checkInCount - Number(checkedIn);

export const othersWhoTookStep = ({ stepCount, tookStep }: Today): number =>
  stepCount - Number(tookStep);
