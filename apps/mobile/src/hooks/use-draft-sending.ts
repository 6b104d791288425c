import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useSubmit, type Mutation } from "@/queries/mutation";
import { ApiError, failureCode, isPassing } from "@/services/api/api-error";
import { describeFailure } from "@/services/failure";
import { showToast } from "@/services/toast";
import { clearSentDraft, draftShelf, renewDraftKey, type Draft } from "@/stores/draft-store";

import { useDraft } from "./use-draft";
import { useFieldError } from "./use-field-error";

type Options<Input, Reply> = {
  /** Where the draft is kept. */
  place: string;
  inputOf: (text: string) => Input;
  onSent?: (reply: Reply) => void;
};

/**
 * Text that others will read, from its draft to the server. A refusal stands beside the field,
 * or in a toast once that is gone, and a passing failure gets the retry toast. The draft stays.
 */
export function useDraftSending<Input, Reply>(
  mutation: Mutation<Input, Reply>,
  { place, inputOf, onSent }: Options<NoInfer<Input>, Reply>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, text, isReady, setText } = useDraft(place);
  const { error, reason, report } = useFieldError(text);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  // From the shelf, since the retry toast can outlive this screen.
  function read() {
    const sent = draftShelf.peek(place);
    // First, so that Support opens whatever becomes of the sending.
    if (mentionsSelfHarm(sent?.text ?? "")) navigation.navigate("Support", { needsSupport: true });
    const input = inputOf(sent?.text ?? "");
    const problem = mutation.check(input);
    report(problem);
    return problem || !sent ? undefined : { ...input, key: sent.key, sent };
  }

  function onFailure(failure: unknown, { sent }: { sent: Draft }): boolean {
    // It has turned up on the server meanwhile, or has been given up.
    if (draftShelf.peek(place)?.key !== sent.key) return true;
    if (isPassing(failure)) return false;
    const code = failureCode(failure);
    // An earlier attempt did arrive: with other text, or it has been deleted since.
    if (code === "key_reused" || code === "not_found") void renewDraftKey(place);
    const words = code === "key_reused" ? t("feed.sentBefore") : undefined;
    if (isShown.current) report(words ?? failure);
    else showToast(words ?? describeFailure(failure));
    return true;
  }

  const { submit, isPending } = useSubmit<Input & { sent: Draft }, Reply>(mutation, read, {
    onDone: async (reply, { sent }) => {
      await clearSentDraft(place, sent);
      onSent?.(reply);
    },
    onFailure,
  });

  const field = { value: text, onChangeText: setText, editable: isReady, error };
  const refusedAs = reason instanceof ApiError ? failureCode(reason) : undefined;
  return { draft, field, send: submit, isPending, refusedAs };
}
