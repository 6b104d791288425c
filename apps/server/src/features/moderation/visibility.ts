import type { ReportTarget } from "@gunbegun/domain/community";
import { and, eq, ne } from "drizzle-orm";

import { withhold } from "../../counts/points";
import { activities, messages, pointEntries, posts } from "../../db/schema";
import type { Scope } from "../../scope";
import { setCommentHidden } from "../feed/comments";
import { setVisibility } from "../feed/posts";

type SetHidden = (scope: Scope, id: string, hidden: boolean) => Promise<unknown>;

/** A moderator has decided, so the post is under review no longer, and reports won't hide it. */
const setPostHidden: SetHidden = async (scope, id, hidden) => {
  const { db } = scope;
  await setVisibility(scope, eq(posts.id, id), {
    visibility: hidden ? "hidden" : "visible",
    cleared: !hidden,
  });
  await db
    .delete(activities)
    .where(and(eq(activities.postId, id), eq(activities.kind, "post_under_review")));
  // Those who answered the post did nothing wrong, and keep their comments' points.
  await withhold(scope, and(eq(pointEntries.postId, id), ne(pointEntries.kind, "comment")), hidden);
};

const setMessageHidden: SetHidden = ({ db }, id, hidden) =>
  db.update(messages).set({ hidden }).where(eq(messages.id, id));

/** Each does nothing when its author has deleted the target in the meantime. */
export const SET_HIDDEN: Record<Exclude<ReportTarget, "user">, SetHidden> = {
  post: setPostHidden,
  comment: setCommentHidden,
  message: setMessageHidden,
};
