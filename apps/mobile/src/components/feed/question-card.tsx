import type { Track } from "@gunbegun/domain/tracks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useTodaysQuote } from "@/hooks/use-config";
import { useCircle } from "@/queries/circle";

/** The morning's quote and its question, at the head of the feed. */
export function QuestionCard({ track }: { track: Track }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, question } = useTodaysQuote();
  const circle = useCircle(track);
  return (
    <Card tone="amber" washed className="gap-2">
      <View className="flex-row">
        <Pill tone="amber" label={t("circle.talkOf", { track })} />
      </View>
      <Text variant="detail" color="quiet">
        {t("circle.quoted", { line: text })}
      </Text>
      <Text variant="section">{question}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="detail" color="quiet">
          {circle?.answerCount ? t("circle.answers", { value: circle.answerCount }) : ""}
        </Text>
        <Button
          small
          variant="outline"
          label={t(circle?.answerCount === 0 ? "circle.firstAnswer" : "circle.answer")}
          onPress={() => navigation.navigate("Compose", { answer: true })}
        />
      </View>
    </Card>
  );
}
