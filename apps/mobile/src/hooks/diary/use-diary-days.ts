import type { Day } from "@gunbegun/domain/days";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { diaryShelf } from "@/stores/diary-store";

type Listing = Day[] | "loading" | "failed";

const listDays = async (): Promise<Listing> => (await diaryShelf.parts())?.reverse() ?? "failed";

/** The dates that have an entry, newest first, listed again on each return from the editor. */
export function useDiaryDays() {
  const isFocused = useIsFocused();
  const [days, setDays] = useState<Listing>("loading");
  useEffect(() => {
    if (isFocused) void listDays().then(setDays);
  }, [isFocused]);
  return { days, retry: () => void listDays().then(setDays) };
}
