import type { Endpoint, InputOf, ReplyOf } from "@gunbegun/domain/api/endpoint";
import { useRef, useState } from "react";
import type * as z from "zod/mini";

import { useCare } from "@/hooks/support/use-care";
import { useDraft } from "@/hooks/use-draft";
import { useServerAction } from "@/queries/use-server";
import { failureCode, isPassing, type FailureCode } from "@/services/api/api-error";
import { describeFailure, describeProblem } from "@/services/failure";
import type { Draft } from "@/stores/draft-store";

/** Why the text was not taken, with the server's code when the server said so. */
type Refusal = { message: string; code?: FailureCode };

type Options<E extends Endpoint> = {
  /** Where the draft is kept. */
  place: string;
  inputOf: (text: string) => InputOf<E> & { body: unknown };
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
  const [refusal, setRefusal] = useState<Refusal>();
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
      setRefusal({ message: describeFailure(failure), code: failureCode(failure) });
      return true;
    },
  });

  function send() {
    care(text);
    const input = inputOf(text);
    const { error: problem } = endpoint.body.safeParse(input.body);
    setRefusal(problem && { message: describeProblem(problem) });
    if (problem || !draft) return;
    sent.current = draft;
    run(input, draft.key);
  }

  function onChangeText(typed: string) {
    setRefusal(undefined);
    setText(typed);
  }

  const field = { value: text, onChangeText, editable: isReady, error: refusal?.message };
  return { field, send, isPending, refusedAs: refusal?.code };
}
