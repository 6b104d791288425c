import { useStored } from "@/hooks/use-stored";
import { rulesReadShelf } from "@/stores/feed-store";

/** `areRead` is `undefined` until the phone's record has been read. */
export const useRules = () => ({
  areRead: useStored(rulesReadShelf),
  accept: () => void rulesReadShelf.update(() => true),
});
