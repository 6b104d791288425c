import { deleteMe, getMe, onboard, updateMe } from "@gunbegun/domain/api/account/profile";
import { getUnread, listActivity } from "@gunbegun/domain/api/activity";
import * as chat from "@gunbegun/domain/api/chat";
import * as feed from "@gunbegun/domain/api/feed";
import * as api from "@gunbegun/domain/api/moderation";
import {
  acceptFriendRequest,
  blockUser,
  getPerson,
  listFriendRequests,
  sendFriendRequest,
} from "@gunbegun/domain/api/people";
import { DAY } from "@gunbegun/domain/days";
import { REMOVED_NAME } from "@gunbegun/domain/people/names";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { on, onUser } from "../../../test/client";
import { tablesMentioning } from "../../../test/databases";
import { connect } from "../../../test/socket";
import { onEachDatabase, SELF_HARM } from "../../../test/world";
import { users } from "../../db/schema";
import { sweep } from "../../sweep";

import { makeModerator } from "./make-moderator";

const [THREAT, REPLY] = ["Bunu kimseye anlatma", "Neden hocam"];

const statusOf = async (user) => (await user.call(getMe)).status;
const rename = (user, displayName) => user.outcome(updateMe, { body: { displayName } });

async function threatened(world) {
  const [student, teacher] = [await world.join(), await world.teacher()];
  const thread = await world.openThread(student, teacher);
  const write = async (sender, text) =>
    (await connect(world, sender)).send({ requestId: thread.id, text });
  await write(student, REPLY);
  const { message } = await write(teacher, THREAT);
  return { student, teacher, thread, message, write, moderator: await world.moderator() };
}

onEachDatabase(() => {
  describe("a block", () => {
    test.for(["teacher", "student"])(
      "by the %s leaves the thread to read and report",
      async (who, { world }) => {
        const { student, teacher, thread, message, write } = await threatened(world);
        const [blocker, blocked] = who === "teacher" ? [teacher, student] : [student, teacher];
        await blocker.call(blockUser, onUser(blocked));
        expect((await student.call(chat.listContactRequests)).items).toMatchObject([
          { state: "closed" },
        ]);
        expect((await student.call(chat.listMessages, on(thread))).items).toHaveLength(2);
        expect(await write(teacher, "Yine ben")).toMatchObject({ code: "thread_closed" });
        await world.report(student, "message", message);
        await world.report(student, "user", teacher);
        expect(await world.queue()).toMatchObject([{ text: THREAT }, { targetId: teacher.id }]);
      },
    );

    test.for(["bully", "author"])(
      "by the %s does not keep a post's author from seeing, reporting and removing a comment",
      async (who, { world }) => {
        const [author, bully, bystander] = await world.crowd(3);
        const [post, bullysPost] = [await world.post(author), await world.post(bully)];
        const comment = await world.comment(bully, post);
        await (who === "bully"
          ? bully.call(blockUser, onUser(author))
          : author.call(blockUser, onUser(bully)));
        expect((await author.call(feed.listComments, on(post))).items).toMatchObject([
          { id: comment.id },
        ]);
        await world.report(author, "comment", comment);
        await world.report(author, "post", bullysPost);
        expect(await bystander.outcome(feed.deleteComment, on(comment))).toBe("forbidden");
        await author.call(feed.deleteComment, on(comment));
        expect((await bystander.call(feed.getPost, on(post))).commentCount).toBe(0);
        expect(await world.queue()).toMatchObject([
          { text: comment.text },
          { text: bullysPost.text },
        ]);
      },
    );

    test("hides nothing from a moderator, and still stops contact", async ({ world }) => {
      const [user, moderator] = [await world.join(), await world.moderator()];
      const post = await world.post(user);
      await world.comment(user, post);
      await user.call(blockUser, onUser(moderator));
      expect(await world.feedIds(moderator)).toEqual([post.id]);
      expect((await moderator.call(feed.listComments, on(post))).items).toHaveLength(1);
      await moderator.call(getPerson, on(user));
      expect(await moderator.outcome(feed.likePost, on(post))).toBe("not_found");
      await moderator.call(api.hideReported, on(await world.report(moderator, "post", post)));
    });
  });

  describe("a teacher who deletes the account", () => {
    async function reportedAndGone(world) {
      const scene = await threatened(world);
      const report = await world.report(scene.student, "message", scene.message, true);
      await scene.teacher.call(deleteMe);
      return { ...scene, report, kept: () => tablesMentioning(world.db, THREAT, "Okulu arandı") };
    }

    test("leaves the evidence and the approval's note until the report is settled", async ({
      world,
    }) => {
      const { teacher, moderator, report, kept } = await reportedAndGone(world);
      expect(await world.queue()).toMatchObject([
        {
          text: THREAT,
          context: [{ text: REPLY, fromAuthor: false }],
          author: { displayName: "Ayşe" },
          authorStatus: "deleted",
          approvalNote: "Okulu arandı.",
        },
      ]);
      expect(await tablesMentioning(world.db, teacher.id, teacher.email)).toEqual([]);
      await moderator.call(api.dismissReport, on(report));
      expect(await kept()).toEqual([]);
      expect(await statusOf(await world.join({}, teacher.email))).toBe("active");
    });

    test("can still be suspended, and then comes back suspended", async ({ world }) => {
      const { teacher, moderator, report, kept } = await reportedAndGone(world);
      await moderator.call(api.suspendReported, on(report));
      expect(await kept()).toEqual([]);
      expect((await moderator.call(api.listModerationActions)).items).toMatchObject([
        { kind: "suspend", subject: null, canUndo: false },
      ]);
      expect(await statusOf(await world.join({}, teacher.email))).toBe("suspended");
    });

    test("is suspended in the accounts opened before the decision, until it is lifted", async ({
      world,
    }) => {
      const { student, teacher, message, moderator } = await threatened(world);
      const report = await world.report(student, "message", message);
      await teacher.call(deleteMe);
      const passing = await world.join({}, teacher.email);
      await passing.call(deleteMe);
      expect(await tablesMentioning(world.db, passing.id)).toEqual([]);
      const again = await world.join({}, teacher.email.replace("@", "+yeni@"));
      expect(await statusOf(again)).toBe("active");
      await moderator.call(api.suspendReported, on(report));
      expect([await statusOf(again), await statusOf(student)]).toEqual(["suspended", "active"]);
      await world.undo("suspend");
      expect(await statusOf(again)).toBe("active");
      expect(await statusOf(await world.join({}, teacher.email))).toBe("active");
    });

    test("leaves what the abuse list queued, which can suspend an earlier +tag", async ({
      world,
    }) => {
      const { teacher, moderator, write } = await threatened(world);
      const spare = await world.join({}, teacher.email.replace("@", "+yedek@"));
      const text = `Çıplak fotoğrafını at. ${SELF_HARM}`;
      await write(teacher, text);
      await teacher.call(deleteMe);
      const queue = await world.queue();
      expect(queue).toMatchObject(
        [THREAT, text].map((text) => ({ text, authorStatus: "deleted", listedAsAbuse: true })),
      );
      await moderator.call(api.suspendReported, on(queue[1]));
      expect(await statusOf(spare)).toBe("suspended");
      expect(await tablesMentioning(world.db, text)).toEqual([]);
    });

    test("leaves it for 90 days at most, and the reporter's words go with the reporter", async ({
      world,
    }) => {
      const { student, kept } = await reportedAndGone(world);
      await student.call(deleteMe);
      expect(await tablesMentioning(world.db, REPLY)).toEqual([]);
      for (const [days, left] of [
        [89, ["reports"]],
        [1, []],
      ]) {
        world.now += days * DAY;
        await sweep(world.app.scope());
        expect(await kept()).toEqual(left);
      }
    });

    test("is the only one: a report against a student goes with the student", async ({ world }) => {
      const [student, reporter] = await world.crowd(2);
      await world.report(reporter, "post", await world.post(student));
      await student.call(deleteMe);
      expect(await world.queue()).toEqual([]);
    });
  });

  describe("a suspension", () => {
    test.for([
      ["ali@example.com", "ali@example.com"],
      ["ali+1@example.com", "ali+2@example.com"],
      ["a.li@gmail.com", "ali+x@googlemail.com"],
    ])(
      "of %s outlives its deletion, also as %s, and can be lifted",
      async ([first, second], { world }) => {
        const user = await world.join({}, first);
        await world.suspend(user);
        await user.call(deleteMe);
        expect(await tablesMentioning(world.db, user.id, "li@", "ali+")).toEqual([]);
        const again = await world.join({}, second);
        expect(await again.outcome(feed.createPost, { body: { text: "Selam" } })).toBe("suspended");
        expect(await again.news()).toEqual(["suspended"]);
        await world.undo("suspend");
        await again.call(deleteMe);
        expect(await statusOf(await world.join({}, first))).toBe("active");
      },
    );

    test("covers an earlier +tag unless it is a moderator's, and is lifted from all", async ({
      world,
    }) => {
      const all = [];
      for (const tag of ["", "+eski", "+mod"])
        all.push(await world.join({}, `ali${tag}@example.com`));
      await makeModerator(world, all[2].email);
      await world.suspend(all[0]);
      expect(await Promise.all(all.map(statusOf))).toEqual(["suspended", "suspended", "active"]);
      await world.undo("suspend");
      expect(await Promise.all(all.map(statusOf))).toEqual(["active", "active", "active"]);
    });

    test("covers a new +tag but no other mailbox, and a deleted one ends after a year", async ({
      world,
    }) => {
      const user = await world.join({}, "ali@example.com");
      await world.suspend(user);
      const tagged = await world.join({}, "ali+yeni@example.com");
      expect(await statusOf(tagged)).toBe("suspended");
      expect(await statusOf(await world.join({}, "a.li@example.com"))).toBe("active");
      for (const each of [user, tagged]) await each.call(deleteMe);
      world.now += 365 * DAY;
      expect(await statusOf(await world.join({}, user.email))).toBe("active");
    });
  });

  describe("a name", () => {
    test("cannot pass for staff", async ({ world }) => {
      const body = { displayName: "Moderatör", role: "student", track: "YKS", examDate: null };
      expect(await (await world.signIn()).outcome(onboard, { body })).toBe("name_not_allowed");
      expect(await rename(await world.join(), "Günbegün Ekibi")).toBe("name_not_allowed");
    });

    test("is removed, cannot be typed again, and comes back with an undo", async ({ world }) => {
      const [user, reader] = [await world.join({ displayName: "Kaba ad" }), await world.join()];
      const moderator = await world.moderator();
      await world.post(user);
      const shownName = async () => (await reader.call(feed.getFeed)).items[0].author.displayName;
      expect(await shownName()).toBe("Kaba ad");
      await moderator.call(api.hideReported, on(await world.report(reader, "user", user)));
      expect(await shownName()).toBe(REMOVED_NAME);
      expect(await user.news()).toEqual(["name_removed"]);
      expect(await rename(user, "KABA  AD")).toBe("name_not_allowed");
      await world.undo("hide");
      expect(await shownName()).toBe("Kaba ad");
    });

    test("that was reported is the one refused, though its owner has changed it since", async ({
      world,
    }) => {
      const [user, moderator] = [
        await world.join({ displayName: "Kaba ad" }),
        await world.moderator(),
      ];
      const report = await world.report(await world.join(), "user", user);
      await rename(user, "Beter ad");
      await world.report(await world.join(), "user", user);
      await rename(user, "Uslu ad");
      await moderator.call(api.hideReported, on(report));
      expect(await rename(user, "Kaba ad")).toBe("name_not_allowed");
      expect(await rename(user, "Beter ad")).toBe("name_not_allowed");
      expect(await rename(user, "Uslu ad")).toBe("ok");
    });

    test("goes with a suspension if the moderator says so", async ({ world }) => {
      const [user, moderator] = [await world.join(), await world.moderator()];
      const report = await world.report(moderator, "user", user);
      await moderator.call(api.suspendReported, { ...on(report), query: { removeName: "true" } });
      expect(await user.call(getMe)).toMatchObject({
        displayName: REMOVED_NAME,
        status: "suspended",
      });
    });
  });

  describe("a teacher", () => {
    const WAYS = {
      suspended: (world, teacher) => world.suspend(teacher),
      "no longer approved": async (world, teacher) =>
        (await world.moderator()).call(api.withdrawApproval, {
          ...on(teacher),
          body: { note: "Okul tanımıyor." },
        }),
    };

    test.for(Object.keys(WAYS))(
      "who is %s has no mark and gets nothing from a child",
      async (way, { world }) => {
        const { student, teacher, thread, write } = await threatened(world);
        const [waiting, newcomer] = await world.crowd(2);
        const request = await world.ask(waiting, teacher);
        await world.post(teacher);
        await WAYS[way](world, teacher);
        expect((await student.call(feed.getFeed)).items).toMatchObject([
          { author: { isTeacher: false } },
        ]);
        expect(await student.call(getPerson, on(teacher))).toMatchObject({
          isTeacher: false,
          teacher: null,
        });
        expect(await write(student, "Hocam?")).toMatchObject({ code: "thread_closed" });
        expect((await waiting.call(chat.getContactRequest, on(request))).state).toBe("closed");
        await expect(world.ask(newcomer, teacher)).rejects.toThrow("not_found");
        expect((await student.call(chat.listMessages, on(thread))).items).toHaveLength(2);
      },
    );

    test("whose thread an earlier release left open at a suspension gets no message", async ({
      world,
    }) => {
      const { student, teacher, write } = await threatened(world);
      await world.db.update(users).set({ status: "suspended" }).where(eq(users.id, teacher.id));
      expect(await write(student, "Hocam?")).toMatchObject({ code: "thread_closed" });
    });

    test("whose request to a student is left from 0.1.0 is neither shown nor accepted", async ({
      world,
    }) => {
      const [student, teacher] = await world.crowd(2);
      const body = { toId: student.id };
      const request = await teacher.call(sendFriendRequest, { body });
      expect(await student.call(getUnread)).toMatchObject({ friendRequests: 1, activity: 1 });
      await world.db
        .update(users)
        .set({ role: "teacher", teacherStatus: "approved" })
        .where(eq(users.id, teacher.id));
      for (const list of [listFriendRequests, listActivity])
        expect((await student.call(list)).items).toEqual([]);
      expect(await student.call(getUnread)).toMatchObject({ friendRequests: 0, activity: 0 });
      expect(await student.call(getPerson, on(teacher))).toMatchObject({ relation: "none" });
      expect(await student.outcome(acceptFriendRequest, on(request))).toBe("student_asks_first");
      expect(await teacher.outcome(sendFriendRequest, { body })).toBe("student_asks_first");
    });

    test("approved or not, sends no student a friend request, but can accept one", async ({
      world,
    }) => {
      const student = await world.join();
      const { friendCode: code } = await student.call(getMe);
      const teacher = await world.teacher();
      for (const sender of [teacher, await world.join({ role: "teacher" })]) {
        for (const body of [{ toId: student.id }, { code }]) {
          expect(await sender.outcome(sendFriendRequest, { body })).toBe("student_asks_first");
        }
      }
      await world.befriend(student, teacher);
      await world.befriend(teacher, await world.teacher());
    });
  });

  test("a moderator has no say over their own case, and suspends no moderator", async ({
    world,
  }) => {
    const [first, reported] = [await world.moderator(), await world.newModerator()];
    const report = await world.report(await world.join(), "post", await world.post(reported));
    expect((await reported.call(api.listReports)).items).toEqual([]);
    for (const decision of [
      api.dismissReport,
      api.acknowledgeReport,
      api.hideReported,
      api.suspendReported,
    ]) {
      expect(await reported.outcome(decision, on(report))).toBe("forbidden");
    }
    expect(await first.outcome(api.suspendReported, on(report))).toBe("forbidden");
    expect(await world.queue()).toMatchObject([{ authorIsModerator: true, hidden: false }]);
    await first.call(api.hideReported, on(report));
    const [hide] = (await reported.call(api.listModerationActions)).items;
    expect(hide.canUndo).toBe(false);
    expect(await reported.outcome(api.undoModerationAction, on(hide))).toBe("forbidden");
  });

  describe("three reports", () => {
    test("leave out those of suspended users", async ({ world }) => {
      const [author, ...reporters] = await world.crowd(5);
      const post = await world.post(author);
      await world.suspend(reporters[0]);
      for (const reporter of reporters.slice(0, 3)) await world.report(reporter, "post", post);
      expect(await world.feedIds(author)).toEqual([post.id]);
      await world.report(reporters[3], "post", post);
      expect(await world.feedIds(author)).toEqual([]);
    });

    test.for([false, true])(
      "from one mailbox are marked, and one call undoes them all (suspend: %s)",
      async (suspend, { world }) => {
        const [author, ...honest] = await world.crowd(4);
        const moderator = await world.moderator();
        const tagged = await Promise.all(
          [1, 2, 3].map((tag) => world.join({}, `ali+${tag}@example.com`)),
        );
        const posts = [
          await world.post(author),
          await world.post(author),
          await world.post(author),
        ];
        for (const post of posts) for (const user of tagged) await world.report(user, "post", post);
        await world.report(honest[0], "post", posts[1]);
        for (const user of honest) await world.report(user, "post", posts[2]);
        expect(await world.feedIds(author)).toEqual([]);

        const [item] = await world.queue();
        expect(item.sharedMailbox).toMatchObject({ targetCount: 3, reporters: { length: 3 } });
        await moderator.call(api.dismissSharedMailbox, { ...on(item), body: { suspend } });
        expect(await world.feedIds(author)).toEqual([posts[1].id, posts[0].id]);
        expect(await world.queue()).toMatchObject([
          { targetId: posts[1].id, reportCount: 1, sharedMailbox: null },
          { targetId: posts[2].id, reportCount: 3, underReview: true },
        ]);
        expect(await statusOf(tagged[0])).toBe(suspend ? "suspended" : "active");
      },
    );
  });
});
