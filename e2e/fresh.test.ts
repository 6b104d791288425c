import { deleteMe, updateMe } from "@gunbegun/domain/api/account/profile";
import { getToday } from "@gunbegun/domain/api/circle";
import { createComment, createPost, deletePost } from "@gunbegun/domain/api/feed";
import {
  createReport,
  hideReported,
  listModerationActions,
  suspendReported,
  undoModerationAction,
} from "@gunbegun/domain/api/moderation";
import { acceptFriendRequest, blockUser, sendFriendRequest } from "@gunbegun/domain/api/people";

import { sendMessage } from "../apps/server/src/testing/stories";

import { button, enter, field, goBack, openTab, text } from "./support/app";
import { befriend, card, openComposer, openPost, publish, unique } from "./support/community";
import { askTeacher, newTeacher, newThread } from "./support/contact";
import { startDemo } from "./support/demo";
import { expect, test } from "./support/fixtures";

const on = ({ id }) => ({ params: { id } });

async function openFeed(page, { email }) {
  await enter(page, email);
  await openTab(page, "Topluluk");
}

async function leaveAndReturn(page, meanwhile) {
  await openTab(page, "Plan");
  await meanwhile();
  await openTab(page, "Topluluk");
}

test("on return the feed has what came, and has lost what was deleted or blocked", async ({
  page,
  demo,
}) => {
  const [reader, quick, sorry, rude] = await Promise.all([1, 2, 3, 4].map(() => demo.newAccount()));
  const [answer, deleted, blocked] = ["Yanıtım", "Silinecek", "Engelleyen"].map(unique);
  const post = await publish(sorry, deleted);
  await publish(rude, blocked);
  await openFeed(page, reader);
  await expect(card(page, deleted)).toBeVisible();

  await leaveAndReturn(page, async () => {
    const { quoteId } = await quick.api.call(getToday);
    await quick.api.call(createPost, { body: { text: answer, quoteId } });
    await sorry.api.send(deletePost, on(post));
    await rude.api.send(blockUser, { params: { userId: reader.id } });
  });
  await expect(card(page, answer)).toBeVisible();
  await expect(card(page, deleted).or(card(page, blocked))).toHaveCount(0);

  await openPost(page, answer);
  await expect(text(page, "İlk yorumu sen yaz")).toBeVisible();
  await goBack(page);
  const [{ id }] = (await quick.api.call(getToday)).answers.filter((one) => one.text === answer);
  await quick.api.call(createComment, { params: { id }, body: { text: "Bir de şu var" } });
  await openPost(page, answer);
  await expect(card(page, "Bir de şu var")).toBeVisible();
  await goBack(page);

  await button(page, "Arkadaşların").click();
  await expect(text(page, "Birlikte çalışmak daha kolay")).toBeVisible();
  await goBack(page);
  await befriend(quick, reader);
  await button(page, /^Arkadaşların/).click();
  await expect(button(page, /^Moral ver: /)).toBeVisible();
});

test("a reader far down the feed comes back to the same post", async ({ page, demo }) => {
  const student = await demo.newAccount();
  const model = await publish(student, "Kalıp");
  let places = Array.from({ length: 60 }, (_, index) => 60 - index);
  await page.route("**/feed?*", (route) => {
    const cursor = Number(new URL(route.request().url()).searchParams.get("cursor") ?? 999);
    const shown = places.filter((place) => place < cursor).slice(0, 20);
    const items = shown.map((place) => ({ ...model, id: `${place}`, text: `Sıra ${place}.` }));
    return route.fulfill({
      json: { items, nextCursor: shown.at(-1) > 1 ? `${shown.at(-1)}` : null },
    });
  });
  await openFeed(page, student);
  await card(page, "Sıra 60.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(card(page, "Sıra 30.")).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });

  await leaveAndReturn(page, () => {
    places = [68, 67, 66, 65, 64, 63, 62, 61, ...places.filter((place) => place !== 29)];
  });
  await expect(card(page, "Sıra 29.")).toHaveCount(0);
  await expect(card(page, "Sıra 30.")).toBeInViewport();
});

test("a refresh that fails says so, and keeps what is shown", async ({ page, demo }) => {
  const [student, words] = [await demo.newAccount(), unique("Kalan")];
  await publish(student, words);
  await openFeed(page, student);
  await expect(card(page, words)).toBeVisible();
  await page.route("**/feed?*", (route) => route.fulfill({ status: 500 }));
  await button(page, "Akışı yenile").click();
  await expect(button(page, "Yeniden dene").last()).toBeInViewport();
  await expect(card(page, words)).toBeVisible();
});

test("an open thread loses a hidden message, and ends with the other's account", async ({
  page,
  demo,
}) => {
  const { student, teacher, requestId } = await newThread(demo);
  const moderator = await demo.account("moderator@example.com");
  await enter(page, student.email);
  await page.goto(`inbox/${requestId}`);
  const { message } = await sendMessage(teacher.api, { requestId, text: "Gizlenecek söz" });
  await expect(text(page, "Gizlenecek söz")).toBeVisible();
  await expect(text(page, "Bağlanıyor…")).toHaveCount(0);

  const body = { targetType: "message", targetId: message.id, reason: "other" };
  await moderator.api.send(hideReported, on(await student.api.call(createReport, { body })));
  await expect(text(page, "Bu mesajı bir moderatör gizledi.")).toBeVisible();
  await teacher.api.send(deleteMe);
  await expect(text(page, "Bu sohbet artık burada değil.")).toBeVisible();
});

test("a suspension that is lifted unlocks the open composer", async ({ page, demo }) => {
  const [student, reporter] = [await demo.newAccount(), await demo.newAccount()];
  const moderator = await demo.account("moderator@example.com");
  const body = { targetType: "user", targetId: student.id, reason: "other" };
  await moderator.api.send(suspendReported, on(await reporter.api.call(createReport, { body })));
  await openFeed(page, student);
  await openComposer(page);
  await expect(button(page, "Paylaş")).toBeDisabled();

  const { items } = await moderator.api.call(listModerationActions);
  await moderator.api.send(
    undoModerationAction,
    on(items.find((one) => one.subject.id === student.id)),
  );
  await expect(button(page, "Paylaş")).toBeEnabled({ timeout: 15_000 });
});

test("the bell does not offer a request that was accepted", async ({ page, demo }) => {
  const [student, other] = [await demo.newAccount(), await demo.newAccount()];
  const request = await other.api.call(sendFriendRequest, { body: { toId: student.id } });
  const offer = button(page, /seninle arkadaş olmak istiyor/);
  await enter(page, student.email);
  await button(page, /^Bildirimler/).click();
  await offer.click();
  await student.api.send(acceptFriendRequest, on(request));
  await goBack(page);
  await expect(offer).toHaveCount(0);
});

test("a teacher of both tracks keeps live chat when their own track is off", async ({ page }) => {
  const demo = await startDemo({ COMMUNITY_OFF: "LGS" });
  try {
    const [teacher, student] = [await newTeacher(demo), await demo.newAccount()];
    await teacher.api.send(updateMe, { body: { track: "LGS", tracks: ["YKS", "LGS"] } });
    await enter(page, teacher.email, `${demo.url}/app/`);
    await button(page, /^Gelen kutusu/).click();
    const { id: requestId } = await askTeacher(student, teacher);
    await button(page, "Kabul et").click();
    await expect(field(page, "Mesajın")).toBeVisible();
    await sendMessage(student.api, { requestId, text: "Günaydın hocam" });
    await expect(card(page, "Günaydın hocam")).toBeVisible();
  } finally {
    await demo.close();
  }
});
