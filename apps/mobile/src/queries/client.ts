import type { Endpoint, InputOf } from "@gunbegun/domain/api/endpoint";
import { SECOND } from "@gunbegun/domain/days";
import { QueryClient, queryOptions } from "@tanstack/react-query";

import { call } from "@/services/api/client";

export const queryClient = new QueryClient({
  defaultOptions: {
    // The client has already repeated what is safe to repeat.
    queries: { retry: false, staleTime: 20 * SECOND },
    // An action taken offline fails at once and says so, instead of being sent hours later.
    mutations: { networkMode: "always" },
  },
});

/** Without `input`, the key matches every query of the endpoint. */
export const keyOf = <E extends Endpoint>(endpoint: E, input?: InputOf<E>) =>
  input ? [endpoint.path, input] : [endpoint.path];

export const queryOf = <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
  queryOptions({ queryKey: keyOf(endpoint, input), queryFn: () => call(endpoint, input) });

/** Reads again what is on screen from these endpoints, and the rest when it is next shown. */
export async function refetch(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: keyOf(endpoint) })),
  );
}
