import type { Endpoint, InputOf, ReplyOf } from "@gunbegun/domain/api/endpoint";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import type { $ZodError } from "zod/v4/core";

import { call } from "@/services/api/client";
import { showFailure } from "@/services/failure";
import { newId } from "@/services/stamp";

import { refetch } from "./client";

type Effects<Input, Reply> = {
  /** Brings the cache in line with the reply. */
  apply?(reply: Reply, input: Input): unknown;
  /** Read again after a failure too: the reply may be lost, or someone else may have acted first. */
  stale?: Endpoint[];
  /** Stale too, and waited for, so that a button is not pressed again before it has changed. */
  shown?: Endpoint[];
  /** For what `apply` takes whole from the reply. */
  staleOnFailure?: Endpoint[];
};

/** Something that changes what the server holds. Each area's file declares its own. */
export type Mutation<Input, Reply> = Effects<Input, Reply> & {
  send: (input: Input, key: string) => Promise<Reply>;
  /** Why the server would refuse this input, as far as its schema can tell. */
  check: (input: Input) => $ZodError | undefined;
};

export const mutationOf = <E extends Endpoint>(
  endpoint: E,
  effects: Effects<InputOf<E>, ReplyOf<E>> = {},
): Mutation<InputOf<E>, ReplyOf<E>> => ({
  ...effects,
  send: (input, key) => call(endpoint, input, key),
  check: (input) => ("body" in input ? endpoint.body?.safeParse(input.body).error : undefined),
});

/** With the `key` of an earlier attempt, nothing is created twice. */
type Keyed<Input> = Input & { key?: string };

export type Callbacks<Input, Reply> = {
  onDone?: (reply: Reply, input: Input) => unknown;
  /** Takes the place of the retry toast for the failures on which it returns `true`. */
  onFailure?: (error: unknown, input: Input) => boolean;
};

function useAttempts<Input, Reply>(
  { send, apply, stale = [], shown = [], staleOnFailure = [] }: Mutation<Input, Reply>,
  { onDone, onFailure }: Callbacks<Input, Reply>,
  retry?: () => void,
) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: Input & { key: string }) => send(input, input.key),
    onSuccess: async (reply, input) => {
      await apply?.(reply, input);
      await onDone?.(reply, input);
      void refetch(...stale);
      await refetch(...shown);
    },
    onError: (error, input): void => {
      void refetch(...stale, ...shown, ...staleOnFailure);
      if (!onFailure?.(error, input)) showFailure(error, retry ?? (() => mutate(input)));
    },
  });
  return {
    run: (input: Keyed<Input>) => mutate({ ...input, key: input.key ?? newId() }),
    isPending,
    /** The input on its way, so that a control can answer a tap before the server does. */
    pending: isPending ? variables : undefined,
  };
}

/** For a button. A failure shows the retry toast, which sends the same thing again. */
export const useAction = <Input, Reply>(
  mutation: Mutation<Input, Reply>,
  callbacks: Callbacks<Input, Reply> = {},
) => useAttempts(mutation, callbacks);

/**
 * For a form. `read` gives what the form holds, or nothing if that cannot be sent. The retry toast
 * reads it again, so it sends what is on screen by then.
 */
export function useSubmit<Input, Reply>(
  mutation: Mutation<Input, Reply>,
  read: () => NoInfer<Keyed<Input>> | undefined,
  callbacks: Callbacks<Input, Reply> = {},
) {
  const latest = useRef<() => void>(null);
  const { run, isPending } = useAttempts(mutation, callbacks, () => latest.current?.());

  function submit() {
    const input = read();
    if (input) run(input);
  }

  useEffect(() => {
    latest.current = submit;
  });
  return { submit: () => void (isPending || submit()), isPending };
}
