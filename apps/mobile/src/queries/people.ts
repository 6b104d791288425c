import { getMe } from "@gunbegun/domain/api/account/profile";
import { getUnread } from "@gunbegun/domain/api/activity";
import {
  acceptFriendRequest,
  blockUser,
  declineFriendRequest,
  getPerson,
  listBlocks,
  listFriendRequests,
  listFriends,
  removeFriend,
  sendFriendRequest,
  unblockUser,
} from "@gunbegun/domain/api/people";

import { refresh } from "./client";
import { forgetPerson } from "./feed-cache";
import { mutationOf } from "./mutation";
import { useServerQuery } from "./use-server";
import { useServerList } from "./use-server-list";

export const usePerson = (id: string) => useServerQuery(getPerson, { params: { id } });
export const useFriendRequests = () => useServerList(listFriendRequests, { query: {} });
export const useBlocks = () => useServerList(listBlocks, { query: {} });

export const useFriends = () => ({
  ...useServerList(listFriends, { query: {} }),
  refresh: () => refresh(listFriends, listFriendRequests),
});

const friendship = {
  shown: [listFriends, listFriendRequests, getPerson],
  stale: [getMe, getUnread],
};

export const askFriendMutation = mutationOf(sendFriendRequest, friendship);
export const acceptFriendMutation = mutationOf(acceptFriendRequest, friendship);
export const declineFriendMutation = mutationOf(declineFriendRequest, friendship);
export const removeFriendMutation = mutationOf(removeFriend, friendship);

export const blockMutation = mutationOf(blockUser, {
  apply: (_, { params }) => forgetPerson(params.userId),
});

export const unblockMutation = mutationOf(unblockUser, { shown: [listBlocks] });
