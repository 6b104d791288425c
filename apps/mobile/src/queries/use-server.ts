import type { Endpoint, InputOf } from "@gunbegun/domain/api/endpoint";
import { useIsFocused } from "@react-navigation/native";
import { onlineManager, useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { queryOf } from "./client";

export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** Follows the server while its screen is in front, and reads again on each return to it. */
export const useServerQuery = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  enabled = true,
) => useQuery({ ...queryOf(endpoint, input), enabled, subscribed: useIsFocused() });
