import { getFeed } from "@gunbegun/domain/api/feed";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import { act, renderHook } from "@testing-library/react-native";

import { live, server, signInAs, wait } from "@test/app";

const query = live("@tanstack/react-query");
const navigation = live("@react-navigation/native");
const hooks = live("@/queries/use-server-list");

async function openFeed() {
  const user = await signInAs();
  for (let index = 0; index <= PAGE_SIZE; index++) server.feed.add(user, { text: `${index}` });
  const client = live("@/queries/client").queryClient;
  const wrapper = ({ children }) => (
    <query.QueryClientProvider client={client}>
      <navigation.NavigationContainer>{children}</navigation.NavigationContainer>
    </query.QueryClientProvider>
  );
  const useFeed = () => hooks.useServerList(getFeed, { query: {} });
  const { result } = await renderHook(useFeed, { wrapper });
  await wait(10);
  return result;
}

async function loadMore(list) {
  await act(async () => list.current.loadMore());
  await wait(10);
}

test("a page that fails keeps the earlier ones, and the list ends with its last page", async () => {
  const list = await openFeed();
  server.fail("internal", { times: 1 });
  await loadMore(list);
  expect([list.current.items.length, list.current.error.code]).toEqual([PAGE_SIZE, "internal"]);
  await loadMore(list);
  await loadMore(list);
  expect([list.current.items.length, list.current.error]).toEqual([PAGE_SIZE + 1, null]);
  expect(server.callsTo(getFeed)).toHaveLength(3);
});

test("offline, a pull to refresh ends at once", async () => {
  const list = await openFeed();
  query.onlineManager.setOnline(false);
  const onEnd = jest.fn();
  void list.current.refresh().then(onEnd);
  await wait(10);
  expect(onEnd).toHaveBeenCalled();
});
