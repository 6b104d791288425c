import { getMe, listMyPosts } from "@gunbegun/domain/api/account/profile";
import { getUnread } from "@gunbegun/domain/api/activity";
import { getToday } from "@gunbegun/domain/api/circle";
import { createPost } from "@gunbegun/domain/api/feed";
import type { Track } from "@gunbegun/domain/tracks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTodaysQuote } from "@/hooks/use-config";
import { useLeave } from "@/hooks/use-leave";
import { restartFeeds } from "@/queries/feed-cache";
import { showToast } from "@/services/toast";
import { POST_DRAFT } from "@/stores/feed-store";

import { useDraftSending } from "./use-draft-sending";

export function usePostComposer(track: Track, startsAsAnswer: boolean) {
  const { t } = useTranslation();
  const leave = useLeave();
  // Someone who types through midnight still answers the question that they read.
  const [quote] = useState(useTodaysQuote());
  const [isAnswer, setAnswer] = useState(startsAsAnswer);
  const sending = useDraftSending(createPost, {
    place: POST_DRAFT,
    inputOf: (text) => ({ body: { text, track, quoteId: isAnswer ? quote.id : null } }),
    changes: [getToday, getMe, getUnread, listMyPosts],
    onSent: (post) => {
      void restartFeeds();
      leave();
      if (!post.needsSupport) showToast(t("feed.compose.sent"));
    },
  });
  return { ...sending, question: quote.question, isAnswer, setAnswer };
}
