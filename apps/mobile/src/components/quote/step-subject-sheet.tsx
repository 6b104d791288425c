import { SUBJECTS } from "@gunbegun/domain/tracks";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { subjectTone } from "@/constants/subjects";
import { useUser } from "@/hooks/account/use-user";

type Props = {
  chosen: string | null;
  onChoose: (subject: string | null) => unknown;
  onClose: () => void;
};

export function StepSubjectSheet({ chosen, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { track } = useUser();
  return (
    <Sheet title={t("quote.step.whichSubject")} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {SUBJECTS[track].map((subject) => (
          <Chip
            key={subject}
            label={subject}
            tone={subjectTone(subject)}
            chosen={subject === chosen}
            onPress={() => {
              onChoose(subject === chosen ? null : subject);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
