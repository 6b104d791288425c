import { STUDY_KINDS, SUBJECTS } from "@gunbegun/domain/tracks";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { subjectTone } from "@/constants/subjects";
import { useUser } from "@/hooks/account/use-user";

type Props = { chosen: string | null; onChoose: (subject: string | null) => void };

export function SubjectChips({ chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const own = [...SUBJECTS[useUser().track], ...STUDY_KINDS];
  // A record made before a change of track keeps its subject.
  const subjects = chosen === null || own.includes(chosen) ? own : [...own, chosen];
  return (
    <ChipGroup label={t("plan.form.subject")}>
      {subjects.map((subject) => (
        <Chip
          key={subject}
          label={subject}
          tone={subjectTone(subject)}
          chosen={subject === chosen}
          onPress={() => onChoose(subject === chosen ? null : subject)}
        />
      ))}
    </ChipGroup>
  );
}
