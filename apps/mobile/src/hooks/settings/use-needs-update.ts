import { useStored } from "@/hooks/use-stored";
import { configShelf, needsUpdate } from "@/stores/config-store";

export const useNeedsUpdate = (): boolean => needsUpdate(useStored(configShelf));
