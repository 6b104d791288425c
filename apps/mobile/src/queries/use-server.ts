import type { Endpoint, InputOf, ReplyOf } from "@gunbegun/domain/api/endpoint";
import { onlineManager, useMutation, useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { call } from "@/services/api/client";
import { showFailure } from "@/services/failure";
import { newId } from "@/services/stamp";

import { queryOf, refetch } from "./client";

export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useServerQuery = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  enabled = true,
) => useQuery({ ...queryOf(endpoint, input), enabled });

type ActionOptions<E extends Endpoint> = {
  /** The endpoints whose answers the action changes. */
  changes?: Endpoint[];
  onDone?: (reply: ReplyOf<E>, input: InputOf<E>) => unknown;
  /** Takes the place of the retry toast for the failures on which it returns `true`. */
  onFailure?: (error: unknown) => boolean;
};

/** A call that changes something. A failure shows the retry toast, which sends the same key again. */
export function useServerAction<E extends Endpoint>(endpoint: E, options: ActionOptions<E> = {}) {
  const { mutate, isPending } = useMutation({
    mutationFn: ({ input, key }: { input: InputOf<E>; key: string }) => call(endpoint, input, key),
    onSuccess: async (reply, { input }) => {
      await options.onDone?.(reply, input);
      void refetch(...(options.changes ?? []));
    },
    onError: (error, attempt): void => {
      if (!options.onFailure?.(error)) showFailure(error, () => mutate(attempt));
    },
  });
  return { run: (input: InputOf<E>, key = newId()) => mutate({ input, key }), isPending };
}
