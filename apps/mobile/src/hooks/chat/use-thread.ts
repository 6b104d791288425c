import { getUnread } from "@gunbegun/domain/api/activity";
import { listContactRequests, listMessages, markThreadRead } from "@gunbegun/domain/api/chat";
import { latestFirst } from "@gunbegun/domain/chat/thread";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useUser } from "@/hooks/account/use-user";
import { joinThread, useChatConnected } from "@/queries/chat";
import { refetch } from "@/queries/client";
import { useServerList } from "@/queries/use-server-list";
import { call } from "@/services/api/client";

// Neither is worth a word to the student: both are done again on the next connection.
const ignore = () => undefined;

/** A thread's messages, the latest first. Those that arrive while it is in view count as read. */
export function useThread(id: string) {
  const userId = useUser().id;
  const isConnected = useChatConnected();
  const isFocused = useIsFocused();
  const list = useServerList(listMessages, { params: { id }, query: {} });
  const items = list.items && latestFirst(list.items);
  const seq = items?.find(({ senderId }) => senderId !== userId)?.seq;

  useEffect(() => {
    if (isConnected) joinThread(id).catch(ignore);
  }, [id, isConnected]);

  useEffect(() => {
    if (!seq || !isFocused) return;
    call(markThreadRead, { params: { id }, body: { seq } }).then(
      () => refetch(getUnread, listContactRequests),
      ignore,
    );
  }, [id, seq, isFocused, isConnected]);

  return { ...list, items };
}
