import type { Day } from "@gunbegun/domain/days";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { diaryShelf } from "@/stores/diary-store";

type Listing = Day[] | "loading" | "failed";

const listDays = async (): Promise<Listing> => (await diaryShelf.parts())?.reverse() ?? "failed";

/** The dates that have an entry, newest first, listed again on each return from the editor. */
export function useDiaryDays() {
  const [days, setDays] = useState<Listing>("loading");
  const list = useCallback(() => void listDays().then(setDays), []);
  useFocusEffect(list);
  return { days, retry: list };
}
