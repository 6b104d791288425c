import { updateMe } from "@gunbegun/domain/api/account/profile";
import { checkIn } from "@gunbegun/domain/api/circle";
import { hideReported, listModerationActions } from "@gunbegun/domain/api/moderation";
import { sendFriendRequest } from "@gunbegun/domain/api/people";

import { on } from "./client";
import type { World } from "./world";

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** In all that the owner has written, and the names of the owner and their teacher. */
export const OWNERS_WORDS = "Sahibinin";

/** A YKS student, the owner, with one of everything that a route can name. */
export async function setScene(world: World) {
  const owner = await world.join({ displayName: OWNERS_WORDS });
  const [classmate, teacher] = [await world.join(), await world.teacher()];
  const moderator = await world.moderator();
  await teacher.call(updateMe, { body: { displayName: OWNERS_WORDS } });
  await owner.call(checkIn);
  const post = await world.post(owner, { text: OWNERS_WORDS, quoteId: world.todaysQuoteId() });
  await moderator.call(
    hideReported,
    on(await world.report(owner, "post", await world.post(classmate))),
  );
  const [action = post] = (await moderator.call(listModerationActions)).items;
  return {
    owner,
    teacher,
    post,
    action,
    comment: await world.comment(owner, post, OWNERS_WORDS),
    friendRequest: await classmate.call(sendFriendRequest, { body: { toId: owner.id } }),
    thread: await world.openThread(owner, teacher),
    report: await world.report(classmate, "post", post),
    applicant: await world.join({ role: "teacher" }),
    fileKey: world.content.music[0]?.fileKey ?? "",
  };
}
