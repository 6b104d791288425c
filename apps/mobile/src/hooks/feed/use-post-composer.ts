import type { Track } from "@gunbegun/domain/tracks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTodaysQuote } from "@/hooks/use-config";
import { useDraftSending } from "@/hooks/use-draft-sending";
import { useLeave } from "@/hooks/use-leave";
import { postMutation } from "@/queries/feed";
import { showToast } from "@/services/toast";
import { POST_DRAFT } from "@/stores/feed-store";

export function usePostComposer(track: Track, startsAsAnswer: boolean) {
  const { t } = useTranslation();
  const leave = useLeave();
  // Someone who types through midnight still answers the question that they read.
  const [quote] = useState(useTodaysQuote());
  const [isAnswer, setAnswer] = useState(startsAsAnswer);
  const sending = useDraftSending(postMutation, {
    place: POST_DRAFT,
    inputOf: (text) => ({ body: { text, track, quoteId: isAnswer ? quote.id : null } }),
    onSent: (post) => {
      leave();
      if (!post.needsSupport) showToast(t("feed.compose.sent"));
    },
  });
  return { ...sending, question: quote.question, isAnswer, setAnswer };
}
