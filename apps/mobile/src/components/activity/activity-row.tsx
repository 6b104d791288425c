import type { Activity, ActivityKind } from "@gunbegun/domain/api/activity";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/app/age";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconChip } from "@/components/ui/icon-chip";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";

const MARKS: Record<ActivityKind, { icon: IconName; tone: Tone }> = {
  comment: { icon: "chatbubble", tone: "cyan" },
  reply: { icon: "chatbubbles", tone: "cyan" },
  like: { icon: "heart", tone: "pink" },
  friend_request: { icon: "person-add", tone: "violet" },
  friend_accepted: { icon: "people", tone: "violet" },
  cheer: { icon: "sparkles", tone: "violet" },
  contact_request: { icon: "mail", tone: "blue" },
  contact_accepted: { icon: "mail-open", tone: "blue" },
  contact_declined: { icon: "mail", tone: "grey" },
  badge: { icon: "ribbon", tone: "green" },
  post_under_review: { icon: "eye-off", tone: "orange" },
  post_hidden: { icon: "eye-off", tone: "orange" },
  comment_hidden: { icon: "eye-off", tone: "orange" },
  message_hidden: { icon: "eye-off", tone: "orange" },
  name_removed: { icon: "eye-off", tone: "orange" },
  shown_again: { icon: "eye", tone: "green" },
  suspended: { icon: "pause", tone: "orange" },
  unsuspended: { icon: "checkmark", tone: "green" },
  someone_worried: { icon: "heart", tone: "blue" },
  teacher_withdrawn: { icon: "school", tone: "grey" },
  teacher_approved: { icon: "school", tone: "blue" },
  teacher_rejected: { icon: "school", tone: "grey" },
};

/** Opens what the item is about. */
function useOpen({ kind, actor, postId, requestId, needsSupport }: Activity): () => void {
  const { navigate } = useNavigation();
  return () => {
    if (needsSupport) return navigate("Support", { needsSupport: true });
    if (postId && actor) return navigate("Post", { id: postId });
    if (requestId) return navigate("Thread", { id: requestId });
    if (["teacher_approved", "teacher_withdrawn"].includes(kind)) return navigate("TeacherProfile");
    if (kind === "name_removed") return navigate("Settings");
    if (["post_hidden", "comment_hidden", "suspended"].includes(kind)) return navigate("Rules");
    if (["friend_request", "friend_accepted", "cheer"].includes(kind)) return navigate("Friends");
    navigate("Tabs", { screen: "Profile" }, { pop: true });
  };
}

export function ActivityRow({ item }: { item: Activity }) {
  const { t } = useTranslation();
  const open = useOpen(item);
  const { kind, actor, others, badge, cheer, text, needsSupport, read, createdAt } = item;
  const names = {
    name: actor?.displayName ?? "",
    others,
    badge: badge ? t(`people.badges.${badge}`) : "",
  };
  const line = cheer ? t(`circle.cheer.kinds.${cheer}`) : text;
  return (
    <Card onPress={open} className="flex-row gap-3">
      <IconChip {...MARKS[kind]} />
      <View className="flex-1 gap-1">
        <Text variant="label">
          {t(others > 0 ? "activity.likes" : `activity.kinds.${kind}`, names)}
        </Text>
        {line ? (
          <Text variant="detail" color="quiet" numberOfLines={2}>
            {t("circle.quoted", { line })}
          </Text>
        ) : null}
        {needsSupport && (
          <Text variant="detail">
            {t(kind === "someone_worried" ? "activity.notAlone" : "activity.concern")}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-2">
          <Age time={createdAt} />
          {actor?.isSample && <Pill label={t("people.sample")} />}
          {!read && <Pill tone="amber" label={t("activity.new")} />}
        </View>
      </View>
    </Card>
  );
}
