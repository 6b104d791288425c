import { rulesReadShelf } from "@/stores/community-store";

import { useStored } from "./use-stored";

/** `areRead` is `undefined` until the phone's record has been read. */
export const useRules = () => ({
  areRead: useStored(rulesReadShelf),
  accept: () => void rulesReadShelf.update(() => true),
});
