import type { Endpoint } from "@gunbegun/domain/api/endpoint";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { keyOf, queryClient } from "./client";

/** Tabs stay mounted, so coming back to one is what reads its stale answers again. */
export function useFreshOnFocus(endpoint: Endpoint): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    void queryClient.refetchQueries(
      { queryKey: keyOf(endpoint), type: "active", stale: true },
      { cancelRefetch: false },
    );
  }, [endpoint, isFocused]);
}
