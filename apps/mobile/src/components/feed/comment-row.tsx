import type { Comment } from "@gunbegun/domain/api/feed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/app/age";
import { HiddenPill } from "@/components/app/hidden-pill";
import { ReportSheet } from "@/components/moderation/report-sheet";
import { PersonLink } from "@/components/people/person-line";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import { useDelete } from "@/hooks/feed/use-post";

type SheetProps = { id: string; isOwn: boolean; onClose: () => void };

function DeleteSheet({ id, isOwn, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { remove, isPending } = useDelete("comment", id, onClose);
  return (
    <ConfirmSheet
      title={t("feed.comment.delete")}
      body={t(isOwn ? "feed.comment.deleteBody" : "feed.comment.removeBody")}
      confirmLabel={t("common.delete")}
      busy={isPending}
      onConfirm={remove}
      onClose={onClose}
    />
  );
}

type Props = { comment: Comment; postAuthorId: string };

/** Give it a `key`, so that a recycled row never carries an open sheet to another comment. */
export function CommentRow({ comment, postAuthorId }: Props) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"delete" | "report" | null>(null);
  const userId = useUser().id;
  const isOwn = userId === comment.authorId;
  const close = () => setSheet(null);
  return (
    <View role="article" className="gap-1 pb-2">
      <View className="-mr-2.5 flex-row items-center">
        <PersonLink
          person={comment.author}
          detail={<Age time={comment.createdAt} />}
          className="flex-1"
        />
        {(isOwn || userId === postAuthorId) && (
          <IconButton
            icon="trash-outline"
            color="quiet"
            label={t("feed.comment.delete")}
            onPress={() => setSheet("delete")}
          />
        )}
        {!isOwn && (
          <IconButton
            icon="flag-outline"
            color="quiet"
            label={t("moderation.report.titles.comment")}
            onPress={() => setSheet("report")}
          />
        )}
      </View>
      <View className="ml-11 items-start gap-1 pl-0.5">
        <Text selectable className="max-w-full">
          {comment.text}
        </Text>
        {comment.hidden && <HiddenPill />}
      </View>
      {sheet === "delete" && <DeleteSheet isOwn={isOwn} id={comment.id} onClose={close} />}
      {sheet === "report" && (
        <ReportSheet targetType="comment" targetId={comment.id} onClose={close} />
      )}
    </View>
  );
}
