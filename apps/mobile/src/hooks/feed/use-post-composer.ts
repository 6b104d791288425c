import type { Track } from "@gunbegun/domain/tracks";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfig, useTodaysQuote } from "@/hooks/use-config";
import { useDraft } from "@/hooks/use-draft";
import { useDraftSending } from "@/hooks/use-draft-sending";
import { useLeave } from "@/hooks/use-leave";
import { postMutation } from "@/queries/feed";
import { showToast } from "@/services/toast";
import { setDraftQuestion } from "@/stores/draft-store";
import { POST_DRAFT } from "@/stores/feed-store";

/** A draft stays with the question that was read, through midnight and after it is reopened. */
function useQuestion(startsAsAnswer: boolean) {
  const { quotes } = useConfig();
  const todays = useTodaysQuote();
  const { draft } = useDraft(POST_DRAFT);
  const [earlier] = useState(quotes.find(({ id }) => id === draft?.quoteId));
  const [quote] = useState(startsAsAnswer ? todays : (earlier ?? todays));
  const [isAnswer, setAnswer] = useState(startsAsAnswer || earlier !== undefined);

  const quoteId = isAnswer ? quote.id : undefined;
  const key = draft?.key;
  useEffect(() => {
    if (key) void setDraftQuestion(POST_DRAFT, quoteId);
  }, [key, quoteId]);
  return { quote, isAnswer, setAnswer };
}

/** For a draft that has been read. */
export function usePostComposer(track: Track, startsAsAnswer: boolean) {
  const { t } = useTranslation();
  const leave = useLeave();
  const { quote, isAnswer, setAnswer } = useQuestion(startsAsAnswer);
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
