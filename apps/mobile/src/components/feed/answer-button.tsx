import type { Today } from "@gunbegun/domain/api/circle";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

export function AnswerButton({ circle }: { circle: Today | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirst = circle?.answerCount === 0;
  return (
    <Button
      small
      variant="outline"
      label={t(isFirst ? "circle.firstAnswer" : "circle.answer")}
      onPress={() => navigation.navigate("Compose", { answer: true })}
    />
  );
}
