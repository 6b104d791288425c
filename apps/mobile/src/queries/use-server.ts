import type { Endpoint, InputOf, ReplyOf } from "@gunbegun/domain/api/endpoint";
import { useIsFocused } from "@react-navigation/native";
import { onlineManager, useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { queryOf } from "./client";
import { mutationOf, useAction, type Callbacks } from "./mutation";

export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** Follows the server while its screen is in front, and reads again on each return to it. */
export const useServerQuery = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  enabled = true,
) => useQuery({ ...queryOf(endpoint, input), enabled, subscribed: useIsFocused() });

/** @deprecated Declare the mutation in its area's file, and pass that to `useAction`. */
export const useServerAction = <E extends Endpoint>(
  endpoint: E,
  callbacks: Callbacks<InputOf<E>, ReplyOf<E>>,
) => useAction(mutationOf(endpoint), callbacks);
