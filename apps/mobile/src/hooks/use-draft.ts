import { draftShelf, saveDraft } from "@/stores/draft-store";

import { useStored } from "./use-stored";

/** Text that is saved as it is typed, and outlives a failure or a restart. */
export function useDraft(place: string) {
  const draft = useStored(draftShelf, place);
  return {
    draft: draft ?? null,
    text: draft?.text ?? "",
    /** Typing before this would replace a draft that has not been read yet. */
    isReady: draft !== undefined,
    setText: (text: string) => void saveDraft(place, text),
  };
}
