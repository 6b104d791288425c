import { markBadgeSeen } from "@gunbegun/domain/api/account/profile";
import { getFeed, likePost } from "@gunbegun/domain/api/feed";
import { MINUTE, SECOND } from "@gunbegun/domain/days";
import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  live,
  openApp,
  openLink,
  press,
  restartApp,
  server,
  setAppState,
  signInAs,
  wait,
} from "@test/app";

const LIKED = "Beğeniyi geri al, 2 beğeni";
const timer = live("@/stores/timer-store");

/** Three posts, of which the middle one has a like already. */
async function openFeed() {
  const author = server.accounts.add({});
  const [, post] = ["Bir", "İki", "Üç"].map((text) => server.feed.add(author, { text }));
  server.feed.posts[1].likes.add(author.id);
  await openApp({ path: "community" });
  await screen.findByText("İki");
  return post;
}

test("a like shows before the server answers, and no other post renders again", async () => {
  const post = await openFeed();
  const renders = jest.spyOn(jest.requireActual("@/hooks/feed/use-like"), "useLike");
  server.delayMs = 5 * SECOND;
  await press("Beğen, 1 beğeni");
  expect(screen.getByRole("button", { name: LIKED })).toBeOnTheScreen();

  await wait(6 * SECOND);
  expect(screen.getByRole("button", { name: LIKED })).toBeOnTheScreen();
  expect(new Set(renders.mock.calls.map(([{ id }]) => id))).toEqual(new Set([post.id]));
});

test("a refresh that began before a like and ends after it does not undo it", async () => {
  await openFeed();
  server.delayMs = 5 * SECOND;
  await press("Akışı yenile");
  server.delayMs = 0;
  await press("Beğen, 1 beğeni");
  await wait(6 * SECOND);
  expect(screen.getByRole("button", { name: LIKED })).toBeOnTheScreen();
});

test("a like that arrived but whose replies were lost ends as the server has it", async () => {
  await openFeed();
  server.fail("lost-reply", { only: likePost });
  await press("Beğen, 1 beğeni");
  await wait(3 * SECOND);
  expect(screen.getByRole("button", { name: LIKED })).toBeOnTheScreen();
});

test("the saved feed is for its own account alone", async () => {
  await openFeed();
  server.fail("internal", { only: getFeed });
  await restartApp({ path: "community" });
  expect(await screen.findByText("İki")).toBeOnTheScreen();

  await openApp({ path: "community" });
  expect(await screen.findByText("Yüklenemedi")).toBeOnTheScreen();
  expect(screen.queryByText("İki")).toBeNull();
});

async function scrollToEnd() {
  await fireEvent(await screen.findByText("Sıra 1"), "endReached");
  await wait(SECOND);
}

async function openScrolledFeed() {
  const author = server.accounts.add({});
  for (let place = 70; place > 0; place--) server.feed.add(author, { text: `Sıra ${place}` });
  await openApp({ path: "community" });
  await scrollToEnd();
}

test("a page that failed is asked for again, and those before it are left alone", async () => {
  await openScrolledFeed();
  server.fail("internal", { only: getFeed });
  await scrollToEnd();
  await press("Yeniden dene");
  await wait(SECOND);
  const [second, failed, again] = server
    .callsTo(getFeed)
    .slice(-3)
    .map(({ input }) => input);
  expect(again).toEqual(failed);
  expect(again).not.toEqual(second);
});

test("a short absence reads a scrolled feed's last pages again, and a long one its top alone", async () => {
  await openScrolledFeed();
  await scrollToEnd();
  await scrollToEnd();
  expect(server.callsTo(getFeed).at(-1).input.query.cursor).toBe("60");

  async function readsAfter(absence: number) {
    await setAppState("background");
    await wait(absence);
    const before = server.callsTo(getFeed).length;
    await setAppState("active");
    await wait(SECOND);
    return server.callsTo(getFeed).length - before;
  }
  expect(await readsAfter(5 * MINUTE)).toBe(3);
  expect(await readsAfter(30 * MINUTE)).toBe(1);
});

test("a new badge waits for the round's end, stays off Support, and is celebrated once", async () => {
  await signInAs({ points: 100, badge: "learner", newBadge: "learner" });
  await timer.sendToTimer({ type: "start" });
  server.answer(markBadgeSeen, (_, { user }) => user);
  server.fail("internal", { only: markBadgeSeen });
  await restartApp();
  await wait(MINUTE);
  expect(screen.queryByText("Yeni rozet")).toBeNull();

  await openLink("support");
  await act(() => timer.sendToTimer({ type: "reset" }));
  expect(screen.queryByText("Yeni rozet")).toBeNull();
  await press("Geri");
  await press("Tamam");

  await restartApp();
  expect(await screen.findByText("Ben de varım")).toBeOnTheScreen();
  expect(screen.queryByText("Yeni rozet")).toBeNull();
});
