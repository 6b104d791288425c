import { screen } from "@testing-library/react-native";

import { openApp, server, wait } from "@test/app";

import { linkingFor } from "./linking";

const pathsOf = (screens, names = []) =>
  Object.entries(screens).flatMap(([name, config]) =>
    config.screens ? pathsOf(config.screens) : [[name, config.path ?? config]],
  );

const SCREENS = pathsOf(linkingFor("signed-in").config.screens);

/** A student with a teacher to talk to and a feed to read, so that lists have rows to draw. */
function populate(role) {
  const student = server.accounts.add({ role: role === "teacher" ? "student" : role });
  const teacher = server.accounts.add({ role: "teacher", displayName: "Örnek Murat" });
  const post = server.feed.add(teacher, { text: "Bugün paragraf çalışıyoruz." });
  const thread = server.chat.add(student, teacher);
  server.chat.send(teacher, { requestId: thread.id, text: "Merhaba, dinliyorum." });
  const ids = { Post: post.id, Thread: thread.id, Person: teacher.id, Teacher: teacher.id };
  return { user: role === "teacher" ? teacher : student, ids };
}

const ROLES = { Moderation: "moderator", TeacherProfile: "teacher" };

test.each(SCREENS)("%s opens, with nothing logged", async (name, pattern) => {
  const logs = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  const { user, ids } = populate(ROLES[name] ?? "student");
  await openApp({ user, path: pattern.replace(":id", ids[name]).replace(":day", "2027-01-06") });
  await wait(1000);
  expect(screen.queryByText("Bir şey ters gitti")).toBeNull();
  expect(screen.getAllByRole("heading")).not.toEqual([]);
  expect(logs.flatMap((log) => log.mock.calls)).toEqual([]);
});
