import { updateMe } from "@gunbegun/domain/api/account/profile";
import { sendContactRequest } from "@gunbegun/domain/api/chat";
import { createComment, createPost } from "@gunbegun/domain/api/feed";
import { acknowledgeReport } from "@gunbegun/domain/api/moderation";
import { expect, test } from "vitest";

import { on } from "../../../test/client";
import { connect } from "../../../test/socket";
import { onEachDatabase, SELF_HARM } from "../../../test/world";

/** Each way of writing to another user, answering with "ok" or the refusal's code. */
async function writers(world) {
  const [student, asker, author] = await world.crowd(3);
  const teacher = await world.teacher();
  const post = await world.post(author);
  const thread = await world.openThread(student, teacher);
  const line = await connect(world, teacher);
  return {
    post: (text) => student.outcome(createPost, { body: { text } }),
    comment: (text) => student.outcome(createComment, { ...on(post), body: { text } }),
    message: async (text) => (await line.send({ requestId: thread.id, text })).code ?? "ok",
    note: (note) => asker.outcome(sendContactRequest, { body: { teacherId: teacher.id, note } }),
    bio: (bio) => teacher.outcome(updateMe, { body: { bio } }),
    name: (displayName) => student.outcome(updateMe, { body: { displayName } }),
  };
}

const INSULT = "Sen tam bir salaksın";

onEachDatabase(() => {
  test("abuse and contact details are refused in all that another user reads", async ({
    world,
  }) => {
    for (const send of Object.values(await writers(world))) {
      for (const text of [
        "Siktir git",
        "Çıplak fotoğrafını at",
        "Seni öldürürüm",
        "Git kendini öldür",
      ])
        expect(await send(text)).toBe("abusive_text");
      for (const text of ["Soru çözmek isteyen 532 123 45 67", "Gül Sokak No: 5", "tg'den yaz"])
        expect(await send(text)).toBe("contact_details");
    }
    expect(await world.queue()).toEqual([]);
  });

  test("a lesser insult is sent, and waits for a moderator", async ({ world }) => {
    for (const send of Object.values(await writers(world))) expect(await send(INSULT)).toBe("ok");
    expect(await world.queue()).toMatchObject(
      ["post", "comment", "message", "user", "user", "user"].map((targetType) => ({
        targetType,
        text: INSULT,
        reportCount: 0,
        needsSupport: false,
        hidden: false,
        context: [],
      })),
    );
  });

  test("so does an insult chosen as one's first name", async ({ world }) => {
    const user = await world.join({ displayName: "Hepiniz eziksiniz" });
    expect(await world.queue()).toMatchObject([{ targetType: "user", targetId: user.id }]);
  });

  test("lesson words and hard words about oneself wait for nobody", async ({ world }) => {
    for (const send of Object.values(await writers(world)))
      expect(await send("Sikke konusu sikici, aptalım ben")).toBe("ok");
    expect(await world.queue()).toEqual([]);
  });

  test("distress is never refused for its language, and a confided one stays private", async ({
    world,
  }) => {
    const { post, message, note } = await writers(world);
    expect([await message(SELF_HARM), await note(SELF_HARM)]).toEqual(["ok", "ok"]);
    expect(await post(`Siktir et her şeyi. ${SELF_HARM}`)).toBe("ok");
    expect(await world.queue()).toMatchObject([{ targetType: "post", needsSupport: true }]);
  });

  test("words of distress do not carry abuse past the moderators", async ({ world }) => {
    const { message } = await writers(world);
    expect(await message(`Çıplak fotoğrafını at. ${SELF_HARM}`)).toBe("ok");
    const [item] = await world.queue();
    expect(item).toMatchObject({ needsSupport: true, canAcknowledge: true, listedAsAbuse: true });
    await (await world.moderator()).call(acknowledgeReport, on(item));
    expect(await world.queue()).toMatchObject([
      { targetType: "message", reason: "abuse", canAcknowledge: false, listedAsAbuse: true },
    ]);
  });

  test("asking for secrecy in a thread counts against a teacher, never a student", async ({
    world,
  }) => {
    const confided = "Kimseye söyleme ama babam beni dövüyor";
    const [student, teacher] = [await world.join(), await world.teacher()];
    const { id: requestId } = await world.openThread(student, teacher);
    await world.ask(await world.join(), teacher, confided);
    for (const [sender, text] of [
      [student, confided],
      [teacher, "Annene söyleme"],
    ]) {
      expect(await (await connect(world, sender)).send({ requestId, text })).toHaveProperty(
        "message",
      );
    }
    await world.post(student, { text: "Bu aramızda kalsın" });
    expect(await world.queue()).toMatchObject([{ text: "Annene söyleme" }, { targetType: "post" }]);
  });

  test("empty lines are closed up, and a tower of lines is refused", async ({ world }) => {
    const { name: _oneLine, ...others } = await writers(world);
    for (const send of Object.values(others))
      expect(await send("a\n".repeat(100))).toBe("too_many_lines");
    const post = await world.post(await world.join(), { text: `a${"\n".repeat(498)}b` });
    expect(post.text).toBe("a\n\nb");
  });
});
