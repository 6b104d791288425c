import type { Post } from "@gunbegun/domain/api/feed";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InboxRow } from "@/components/chat/inbox-row";
import { AnswerButton } from "@/components/feed/answer-button";
import { PersonLine } from "@/components/people/person-line";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCommunityIsOn, useUser } from "@/hooks/account/use-user";
import { useUnread } from "@/hooks/activity/use-unread";
import { useTodaysQuote } from "@/hooks/use-config";
import { useCircle } from "@/queries/circle";

import { CheckIn } from "./check-in";
import { CircleFriends } from "./circle-friends";

function Answer({ post }: { post: Post }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("Post", { id: post.id })}
      className="gap-2 border-t border-line pt-3"
    >
      <PersonLine person={post.author} />
      <Text numberOfLines={3}>{post.text}</Text>
    </Touchable>
  );
}

/** The bell does not count messages, so a teacher's reply would go unnoticed without this. */
function WaitingMessages() {
  if (useUnread().messages === 0) return null;
  return (
    <RowGroup tone="blue">
      <InboxRow />
    </RowGroup>
  );
}

function Circle() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, track } = useUser();
  const circle = useCircle(track);
  const { question } = useTodaysQuote();
  return (
    <Section title={t("circle.title")}>
      {role === "student" && <WaitingMessages />}
      {role !== "teacher" && (
        <Card tone="violet" className="gap-3">
          <CheckIn circle={circle} />
          {circle && <CircleFriends circle={circle} />}
        </Card>
      )}
      <Card tone="amber" className="gap-3">
        <View className="items-start gap-2">
          <Pill tone="amber" label={t("circle.talk")} />
          <Text variant="strong">{question}</Text>
        </View>
        {circle?.answers.map((post) => (
          <Answer key={post.id} post={post} />
        ))}
        <View className="flex-row flex-wrap items-center justify-between gap-y-1">
          <AnswerButton circle={circle} />
          <Button
            small
            variant="ghost"
            label={t("circle.toFeed")}
            onPress={() => navigation.navigate("Tabs", { screen: "Community" })}
          />
        </View>
      </Card>
    </Section>
  );
}

/** Today's circle on Home. It waits for no request, and leaves no gap when the community is off. */
export function HomeCircle() {
  return useCommunityIsOn() ? <Circle /> : null;
}
