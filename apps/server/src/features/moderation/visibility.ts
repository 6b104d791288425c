import type { ReportTarget } from "@gunbegun/domain/community";
import { isSameName, REMOVED_NAME } from "@gunbegun/domain/people/names";
import { and, eq, inArray, ne, not, type SQL } from "drizzle-orm";

import { withhold } from "../../counts/points";
import {
  activities,
  type Before,
  comments,
  messages,
  moderationActions,
  pointEntries,
  posts,
  users,
} from "../../db/schema";
import { ApiError, found } from "../../http/api-error";
import { notify } from "../../notify/activity";
import type { Call, Scope } from "../../scope";
import { setCommentHidden } from "../feed/comments";
import { setVisibility } from "../feed/posts";

import { joinEvidence, partsOfEvidence } from "./evidence";
import { firstReportsOn } from "./first-reports";
import { actionsOn, type Case, markUndone, record } from "./record";

/** Hiding and showing again do nothing when the author has deleted the target in the meantime. */
interface Hideable {
  /** Tells the author, and gives what `show` will need. */
  hide(scope: Scope, about: Case): Promise<Before | void>;
  show(scope: Scope, about: Case, before: Before): Promise<unknown>;
}

const forgetNotices = ({ db }: Scope, about: SQL) =>
  db
    .delete(activities)
    .where(
      and(about, inArray(activities.kind, ["post_under_review", "post_hidden", "comment_hidden"])),
    );

/** Publishes a post that is under review. Reports hide a `cleared` one no more. */
export async function endReview(scope: Scope, id: string, { cleared }: { cleared: boolean }) {
  const notHidden = and(eq(posts.id, id), ne(posts.visibility, "hidden"));
  const change = { visibility: "visible", cleared: cleared || undefined } as const;
  const post = await setVisibility(scope, notHidden, change);
  if (post) await forgetNotices(scope, eq(activities.postId, id));
  return post;
}

async function setPostHidden(scope: Scope, id: string, hidden: boolean) {
  const post = await setVisibility(scope, eq(posts.id, id), {
    visibility: hidden ? "hidden" : "visible",
    cleared: !hidden,
  });
  await forgetNotices(scope, eq(activities.postId, id));
  // Those who answered the post did nothing wrong, and keep their comments' points.
  await withhold(scope, and(eq(pointEntries.postId, id), ne(pointEntries.kind, "comment")), hidden);
  return post;
}

const post: Hideable = {
  async hide(scope, { subjectId: userId, targetId: postId }) {
    if (await setPostHidden(scope, postId, true)) {
      await notify(scope, { userId, kind: "post_hidden", postId });
    }
  },
  show: (scope, { targetId }) => setPostHidden(scope, targetId, false),
};

const comment: Hideable = {
  async hide(scope, { subjectId: userId, targetId: commentId }) {
    await setCommentHidden(scope, commentId, true);
    if (await scope.db.$count(comments, eq(comments.id, commentId))) {
      await notify(scope, { userId, kind: "comment_hidden", commentId });
    }
  },
  async show(scope, { targetId }) {
    await setCommentHidden(scope, targetId, false);
    await forgetNotices(scope, eq(activities.commentId, targetId));
  },
};

const setMessageHidden = ({ db }: Scope, id: string, hidden: boolean) =>
  db.update(messages).set({ hidden }).where(eq(messages.id, id)).returning();

const message: Hideable = {
  async hide(scope, { subjectId: userId, targetId }) {
    for (const { requestId } of await setMessageHidden(scope, targetId, true)) {
      await notify(scope, { userId, kind: "message_hidden", requestId });
    }
  },
  show: (scope, { targetId }) => setMessageHidden(scope, targetId, false),
};

const nameAndBio: Hideable = {
  async hide(scope, { subjectId: userId }) {
    const user = eq(users.id, userId);
    const before = await scope.db
      .select({ displayName: users.displayName, bio: users.bio })
      .from(users)
      .where(user)
      .for("no key update")
      .then(found);
    await scope.db.update(users).set({ displayName: REMOVED_NAME, bio: "" }).where(user);
    await notify(scope, { userId, kind: "name_removed" });
    return before;
  },
  /** What the user has written since then stays. */
  async show({ db }, { subjectId }, { displayName = REMOVED_NAME, bio = "" }) {
    const user = eq(users.id, subjectId);
    await db
      .update(users)
      .set({ displayName })
      .where(and(user, eq(users.displayName, REMOVED_NAME)));
    await db
      .update(users)
      .set({ bio })
      .where(and(user, eq(users.bio, "")));
  },
};

const TARGETS: Record<ReportTarget, Hideable> = { post, comment, message, user: nameAndBio };

export async function hide(call: Call, about: Case): Promise<string> {
  const before = await TARGETS[about.targetType].hide(call, about);
  // Each report of a user may hold another name.
  const reported = about.targetType === "user" ? await firstReportsOn(call, [about.targetId]) : [];
  const text = joinEvidence([about.text, ...reported.map((report) => report.text)]);
  return record(call, "hide", { ...about, text }, before ?? undefined);
}

export async function unhide(call: Call, action: Case & { id: string; before: Before | null }) {
  const { subjectId, targetType, targetId } = action;
  // What was hidden twice comes back once. Each removal of a name took a different one.
  await markUndone(
    call,
    targetType === "user"
      ? eq(moderationActions.id, action.id)
      : and(actionsOn(subjectId, "hide"), eq(moderationActions.targetId, targetId)),
  );
  await TARGETS[targetType].show(call, action, action.before ?? {});
  await notify(call, { userId: subjectId, kind: "shown_again" });
  await record(call, "unhide", action);
}

/** What was reported cannot be typed again after a removal. A name taken since the report can. */
export async function refuseRemovedName({ db, viewer }: Call, name: string): Promise<void> {
  const removals = await db
    .select({ text: moderationActions.text })
    .from(moderationActions)
    .where(
      and(
        actionsOn(viewer.id, "hide"),
        eq(moderationActions.targetType, "user"),
        not(moderationActions.undone),
      ),
    );
  if (removals.some(({ text }) => partsOfEvidence(text).some((part) => isSameName(part, name)))) {
    throw new ApiError("name_not_allowed", { field: "displayName" });
  }
}
