import { getMe } from "@gunbegun/domain/api/account/profile";
import type { Endpoint, InputOf } from "@gunbegun/domain/api/endpoint";
import { getConfig } from "@gunbegun/domain/api/open";
import { MINUTE } from "@gunbegun/domain/days";
import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  queryOptions,
  type QueryKey,
} from "@tanstack/react-query";

import { failureCode } from "@/services/api/api-error";
import { call } from "@/services/api/client";
import { showFailure } from "@/services/failure";

/** For this long, a reader who has left a list comes back to the same place in it. */
export const PLACE_KEPT_FOR = 30 * MINUTE;

/** Some refusals mean that the phone's copy of the profile or the config is out of date. */
function onError(error: unknown): void {
  const code = failureCode(error);
  if (code === "suspended") void refetch(getMe);
  if (code === "community_off") void refetch(getConfig);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError }),
  defaultOptions: {
    // The client has already repeated what is safe to repeat.
    queries: { retry: false, gcTime: PLACE_KEPT_FOR },
    // An action taken offline fails at once and says so, instead of being sent hours later.
    mutations: { networkMode: "always" },
  },
});

/** Without `input`, the key matches every query of the endpoint. */
export const keyOf = <E extends Endpoint>(endpoint: E, input?: InputOf<E>): QueryKey =>
  input ? [endpoint.path, input] : [endpoint.path];

export const queryOf = <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
  queryOptions({ queryKey: keyOf(endpoint, input), queryFn: () => call(endpoint, input) });

/** A read that is under way may have begun before the change, so it is dropped first. */
export async function refetchKey(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Reads again what is on screen from these endpoints, and the rest when it is next shown. */
export async function refetch(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map((endpoint) => refetchKey(keyOf(endpoint))));
}

/** A refetch that the user asked for. If it fails, a toast says so. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  // Offline, it would wait for the connection, and its spinner with it.
  if (!onlineManager.isOnline()) return;
  await refetch(...endpoints);
  const failure = endpoints
    .flatMap((each) =>
      queryClient.getQueryCache().findAll({ queryKey: keyOf(each), type: "active" }),
    )
    .find(({ state }) => state.data !== undefined && state.error)?.state.error;
  if (failure) showFailure(failure, () => void refresh(...endpoints));
}
