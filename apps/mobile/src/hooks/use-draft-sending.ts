import type { Endpoint, InputOf, ReplyOf } from "@gunbegun/domain/api/endpoint";
import { useRef, useState } from "react";
import type * as z from "zod/mini";

import { isPassing } from "@/services/api/api-error";
import { describeFailure, describeProblem } from "@/services/failure";
import type { Draft } from "@/stores/draft-store";

import { useCare } from "./use-care";
import { useDraft } from "./use-draft";
import { useServerAction } from "./use-server";

type Options<E extends Endpoint> = {
  /** Where the draft is kept. */
  place: string;
  inputOf: (text: string) => InputOf<E>;
  changes: Endpoint[];
  onSent: (reply: ReplyOf<E>) => void;
};

/**
 * Text that others will read, from its draft to the server. A refusal stands beside the field and
 * a passing failure gets the retry toast; either way the draft stays.
 */
export function useDraftSending<E extends Endpoint & { body: z.ZodMiniType }>(
  endpoint: E,
  { place, inputOf, changes, onSent }: Options<E>,
) {
  const { draft, text, isReady, setText, clearSent } = useDraft(place);
  const [error, setError] = useState<string | null>(null);
  const sent = useRef<Draft>(null);
  const care = useCare();

  const { run, isPending } = useServerAction(endpoint, {
    changes,
    onDone: async (reply) => {
      if (sent.current) await clearSent(sent.current);
      onSent(reply);
    },
    onFailure: (failure) => {
      if (isPassing(failure)) return false;
      setError(describeFailure(failure));
      return true;
    },
  });

  function send() {
    care(text);
    const { error: problem } = endpoint.body.safeParse({ text });
    setError(problem ? describeProblem(problem) : null);
    if (problem || !draft) return;
    sent.current = draft;
    run(inputOf(text), draft.key);
  }

  function onChangeText(typed: string) {
    setError(null);
    setText(typed);
  }

  return { field: { value: text, onChangeText, editable: isReady, error }, send, isPending };
}
