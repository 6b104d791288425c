import { getMe, onboard, updateMe } from "@gunbegun/domain/api/account/profile";
import { expect, test } from "vitest";

import { tally, times } from "../../../test/client";
import { onEachDatabase } from "../../../test/world";
import { makeModerator } from "../moderation/make-moderator";

const answers = { displayName: " Ayşe\n Nur ", role: "student", track: "YKS", examDate: null };

onEachDatabase(() => {
  test("onboarding makes one user, however often it is sent", async ({ world }) => {
    const user = await world.signIn();
    expect(await user.outcome(getMe)).toBe("onboarding_required");
    expect(await tally(times(3, () => user.outcome(onboard, { body: answers })))).toEqual({
      ok: 3,
    });
    expect(await user.call(getMe)).toMatchObject({
      displayName: "Ayşe Nur",
      points: 0,
      badge: "rookie",
      teacherStatus: "none",
      acceptsContact: false,
      isSample: false,
    });
  });

  test("nobody gives themselves a role, an approval or points", async ({ world }) => {
    const user = await world.join();
    const wishes = { role: "moderator", teacherStatus: "approved", points: 3000, isSample: true };
    expect(await user.outcome(onboard, { body: { ...answers, ...wishes } })).toBe(
      "invalid_request",
    );
    await user.call(onboard, { body: { ...answers, ...wishes, role: "teacher" } });
    expect(await user.call(updateMe, { body: wishes })).toMatchObject({
      role: "student",
      teacherStatus: "none",
      points: 0,
      isSample: false,
    });
  });

  test("the operator makes a moderator of a user who exists", async ({ world }) => {
    const user = await world.join();
    await makeModerator(world, ` ${user.email.toUpperCase()}`);
    expect(await user.call(getMe)).toMatchObject({ role: "moderator", tracks: ["YKS", "LGS"] });
    await expect(makeModerator(world, "nobody@example.com")).rejects.toThrow("No user has");
  });

  test("the official date follows corrections and the track, and a typed date stays", async ({
    world,
  }) => {
    const { YKS, LGS } = world.content.examDates;
    const kept = await world.join({ examDate: YKS.date });
    const typed = await world.join({ examDate: "2028-06-17" });
    const examDates = { LGS, YKS: { date: "2027-06-26", estimated: false } };
    await world.start({ content: { ...world.content, examDates } });

    expect(await kept.call(getMe)).toMatchObject({
      examDate: "2027-06-26",
      examDateIsOfficial: true,
    });
    expect((await kept.call(updateMe, { body: { track: "LGS" } })).examDate).toBe(LGS.date);
    expect(await typed.call(updateMe, { body: { track: "LGS" } })).toMatchObject({
      examDate: "2028-06-17",
      examDateIsOfficial: false,
    });
    expect((await typed.call(updateMe, { body: { examDate: null } })).examDate).toBe(LGS.date);
  });

  test("a guess at next year's date gives way to the official one, and a typed date stays", async ({
    world,
  }) => {
    const guessed = await world.join({ examDate: "2028-06-17" });
    const typed = await world.join({ examDate: "2028-06-18" });
    const { LGS, YKS } = world.content.examDates;
    const examDates = { LGS, YKS: { ...YKS, date: "2028-06-24" } };
    await world.start({ content: { ...world.content, examDates } });

    expect([await guessed.call(getMe), await typed.call(getMe)]).toMatchObject([
      { examDate: "2028-06-24", examDateIsOfficial: true },
      { examDate: "2028-06-18", examDateIsOfficial: false },
    ]);
  });

  test("a teacher starts pending with contact off, and has two tracks only once approved", async ({
    world,
  }) => {
    const body = {
      tracks: ["YKS", "LGS"],
      subjects: ["Fizik", "Fizik"],
      bio: "Fizik öğretmeniyim.",
    };
    const pending = await world.join({ role: "teacher" });
    expect(await pending.call(updateMe, { body })).toMatchObject({
      teacherStatus: "pending",
      acceptsContact: false,
      tracks: ["YKS"],
      subjects: ["Fizik"],
    });
    const teacher = await world.teacher();
    expect((await teacher.call(updateMe, { body })).tracks).toEqual(["YKS", "LGS"]);
    expect(await teacher.call(updateMe, { body: { tracks: ["LGS"] } })).toMatchObject({
      track: "LGS",
      tracks: ["LGS"],
    });
    expect((await teacher.call(updateMe, { body: { track: "YKS" } })).tracks).toEqual(["YKS"]);
  });

  test("a student has no teacher's profile, but may send back what the form shows", async ({
    world,
  }) => {
    const student = await world.join();
    expect(await student.outcome(updateMe, { body: { tracks: ["YKS", "LGS"] } })).toBe("forbidden");
    const body = { ...(await student.call(getMe)), track: "LGS" };
    expect(await student.call(updateMe, { body })).toMatchObject({
      tracks: ["LGS"],
      examDateIsOfficial: true,
    });
  });

  test("a suspended user changes their exam date, but not the name that others see", async ({
    world,
  }) => {
    const user = await world.join();
    await world.suspend(user);
    expect(await user.outcome(updateMe, { body: { examDate: "2028-06-17" } })).toBe("ok");
    expect(await user.outcome(updateMe, { body: { displayName: "Başka" } })).toBe("suspended");
    expect(await user.outcome(onboard, { body: answers })).toBe("suspended");
  });

  test("a name or bio cannot carry contact details", async ({ world }) => {
    const teacher = await world.teacher();
    for (const field of ["displayName", "bio"]) {
      const { body } = await teacher.try(updateMe, { body: { [field]: "Ara 0532 123 45 67" } });
      expect(body).toMatchObject({ code: "contact_details", field });
    }
  });
});
