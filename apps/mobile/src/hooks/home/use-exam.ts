import { examOf, type Exam } from "@gunbegun/domain/countdown";

import { useUser } from "@/hooks/account/use-user";
import { useConfig } from "@/hooks/use-config";

export function useExam(): Exam {
  return examOf(useUser(), useConfig());
}
