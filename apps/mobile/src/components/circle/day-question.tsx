import type { Post } from "@gunbegun/domain/api/feed";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/people/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFeedTrack } from "@/hooks/feed/use-feed-track";
import { useTodaysQuote } from "@/hooks/use-config";
import { useCircle } from "@/queries/circle";

function Answer({ post: { id, author, text } }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const by = [author.displayName, author.isSample && t("people.sample")];
  return (
    <Touchable
      onPress={() => navigation.navigate("Post", { id })}
      className="min-h-11 shrink grow basis-[11rem] flex-row items-center gap-2.5"
    >
      <Avatar person={author} size={32} />
      <View className="flex-1">
        <Text numberOfLines={2} variant="detail">
          {text}
        </Text>
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {by.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </Touchable>
  );
}

/** The day's question, with one answer if there is one. With the community off it draws nothing. */
export function DayQuestion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { track } = useFeedTrack();
  const quote = useTodaysQuote();
  const answer = useCircle(track)?.answers.find(({ quoteId }) => quoteId === quote.id);
  if (!track) return null;
  return (
    <Card tone="amber" className="gap-2">
      <View className="flex-row">
        <Pill tone="amber" label={t("circle.talk")} />
      </View>
      <Text variant="section">{quote.question}</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        {answer && <Answer post={answer} />}
        <Button
          small
          variant="outline"
          label={t("circle.answer")}
          onPress={() => navigation.navigate("Compose", { answer: true })}
        />
      </View>
    </Card>
  );
}
