import { isUndoable, type ModerationAction } from "@gunbegun/domain/api/moderation";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/app/age";
import { PersonLine } from "@/components/people/person-line";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useUndoDecision } from "@/hooks/moderation/use-moderation";

export function ActionCard({ action }: { action: ModerationAction }) {
  const { t } = useTranslation();
  const { undo, isPending } = useUndoDecision(action.id);
  const { kind, targetType, subject, moderator, text, canUndo, createdAt } = action;
  return (
    <View role="article">
      <Card className="gap-3">
        <View className="flex-row flex-wrap gap-1.5">
          <Pill
            tone={canUndo && (kind === "hide" || kind === "suspend") ? "orange" : "grey"}
            label={t(
              `moderation.actions.${kind === "hide" && targetType === "user" ? "nameRemoved" : (`kinds.${kind}` as const)}`,
            )}
          />
          <Pill label={t(`moderation.targets.${targetType}`)} />
        </View>
        {subject ? (
          <PersonLine person={subject} detail={<Age time={createdAt} />} />
        ) : (
          <Text variant="strong">{t("moderation.actions.deletedSubject")}</Text>
        )}
        {text ? <Text selectable>{text}</Text> : null}
        {moderator && (
          <Text variant="detail" color="quiet">
            {t("moderation.actions.by", { name: moderator.displayName })}
          </Text>
        )}
        {canUndo && isUndoable(kind) && (
          <Button
            small
            variant="outline"
            label={t(`moderation.actions.undo.${kind}`)}
            busy={isPending}
            onPress={undo}
            className="self-start"
          />
        )}
      </Card>
    </View>
  );
}
