import { listFriendRequests, listFriends } from "@gunbegun/domain/api/people";
import { SECOND } from "@gunbegun/domain/days";
import { screen } from "@testing-library/react-native";

import { openApp, press, server, wait } from "@test/app";

test("a server that fails is told of once, and one retry brings the page back", async () => {
  for (const only of [listFriends, listFriendRequests]) {
    server.answer(only, () => ({ items: [], nextCursor: null }));
    server.fail("internal", { only });
  }
  await openApp({ path: "friends" });
  await wait(SECOND);
  expect(screen.getAllByText("Yüklenemedi")).toHaveLength(1);

  server.recover();
  await press("Yeniden dene");
  await wait(SECOND);
  expect(screen.getByText("Birlikte çalışmak daha kolay")).toBeOnTheScreen();
  expect(screen.queryByText("Yüklenemedi")).toBeNull();
});
