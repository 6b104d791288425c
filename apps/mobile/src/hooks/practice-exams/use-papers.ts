import type { Paper } from "@gunbegun/domain/papers";

import { useUser } from "@/hooks/account/use-user";
import { useConfig } from "@/hooks/use-config";

export function usePapers(): Paper[] {
  return useConfig().papers[useUser().track];
}
