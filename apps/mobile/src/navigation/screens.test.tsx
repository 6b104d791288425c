import { getPerson } from "@gunbegun/domain/api/people";
import { screen } from "@testing-library/react-native";

import { live, restartApp, server, signInAs, wait } from "@test/app";
import { personOf } from "@test/server/route";
import { plan, taskOn } from "@test/study";

import { linkingFor } from "./linking";

const pathsOf = (screens) =>
  Object.entries(screens).flatMap(([name, config]) =>
    config.screens ? pathsOf(config.screens) : [[name, config.path ?? config]],
  );

const SCREENS = pathsOf(linkingFor("signed-in").config.screens);
const ROLES = { Moderation: "moderator", TeacherProfile: "teacher" };

/** Something for each list to draw a row of. */
function populate(role = "student") {
  const student = server.accounts.add({ role: role === "teacher" ? "student" : role });
  const teacher = server.accounts.add({ role: "teacher", displayName: "Örnek Murat" });
  const post = server.feed.add(teacher, { text: "Bugün paragraf çalışıyoruz." });
  const thread = server.chat.add(student, teacher);
  server.feed.add(student, { text: "Üç tur çalıştım." });
  server.chat.send(teacher, { requestId: thread.id, text: "Merhaba, dinliyorum." });
  server.answer(getPerson, () => ({
    ...personOf(teacher),
    relation: "none",
    friendRequestId: null,
    contactRequestId: null,
    teacher: { bio: "", subjects: ["Türkçe"], tracks: ["YKS"], acceptsContact: true },
  }));
  const ids = { Post: post.id, Thread: thread.id, Person: teacher.id, Teacher: teacher.id };
  return { user: role === "teacher" ? teacher : student, ids };
}

const headings = () => screen.getAllByRole("heading").map((heading) => heading.children.join(""));

// This is the only run of the screens' native code paths, so a warning counts as a failure.
describe("with nothing logged", () => {
  let logs;
  beforeEach(() => void (logs = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")]));
  afterEach(() => expect(logs.flatMap((log) => log.mock.calls)).toEqual([]));

  test.each(SCREENS)("%s opens", async (name, pattern) => {
    const { user, ids } = populate(ROLES[name]);
    await signInAs(user);
    await plan.planTask(taskOn("2027-01-06"));
    await live("@/stores/diary-store").writeDiary("2027-01-06", { mood: "good", text: "Sakin" });
    await wait();
    await restartApp({ path: pattern.replace(":id", ids[name]).replace(":day", "2027-01-06") });
    await wait(1000);
    expect(headings().includes("Günaydın")).toBe(name === "Home");
    expect(screen.queryByText(/^(Bir şey ters gitti|Yüklenemedi)$/)).toBeNull();
  });

  test.each([
    ["signed-out", "Günbegün"],
    ["onboarding", "Tanışalım"],
    ["deleting", /[Ss]il/],
  ])("the first screen of someone %s opens", async (status, heading) => {
    await signInAs();
    server.fail("down");
    if (status === "deleting") await live("@/session/deletion").beginDeletion("asked");
    else await live("@/stores/account/session-store").setSession({ status });
    await wait();
    await restartApp();
    expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
  });
});
