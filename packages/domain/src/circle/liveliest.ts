import type { Cheer, Today } from "../api/circle";
import { MINUTE } from "../days";
import { JOINABLE } from "../timer/timer";

import type { Company, SeatedFriend } from "./table";

export type Liveliest =
  | { kind: "seated" | "messages" | "table" | "check-in" }
  | { kind: "friend"; friend: SeatedFriend }
  | { kind: "cheer"; cheer: Cheer };

type Facts = Pick<Today, "cheers" | "checkedIn"> &
  Company & { isSeated: boolean; unreadMessages: number; isResting: boolean };

function sentToStudent({ unreadMessages, cheers: [cheer] }: Facts): Liveliest | null {
  if (unreadMessages > 0) return { kind: "messages" };
  return cheer ? { kind: "cheer", cheer } : null;
}

/** The one thing that Home's card shows. A crowd of strangers waits until the student is in. */
export function liveliest(facts: Facts): Liveliest | null {
  // Around an exam Home asks for no study.
  if (facts.isResting) return sentToStudent(facts);
  // They come with the longest stay first. The shortest round that can be joined asks the least.
  const friend =
    facts.friends.filter(({ minutesLeft }) => minutesLeft * MINUTE > JOINABLE.min).at(-1) ??
    facts.friends[0];
  if (facts.isSeated) return { kind: "seated" };
  if (friend) return { kind: "friend", friend };
  return (
    sentToStudent(facts) ?? { kind: facts.checkedIn && facts.others > 0 ? "table" : "check-in" }
  );
}
