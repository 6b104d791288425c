import type { Comment } from "@gunbegun/domain/api/feed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useDeleteComment } from "@/hooks/community/use-post";
import { useUser } from "@/hooks/use-user";

import { Age } from "./age";
import { HiddenPill } from "./hidden-pill";
import { PersonLink } from "./person-line";
import { ReportSheet } from "./report-sheet";

function DeleteSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { remove, isPending } = useDeleteComment(id, onClose);
  return (
    <ConfirmSheet
      title={t("community.comment.delete")}
      body={t("community.comment.deleteBody")}
      confirmLabel={t("common.delete")}
      busy={isPending}
      onConfirm={remove}
      onClose={onClose}
    />
  );
}

/** Give it a `key`, so that a recycled row never carries an open sheet to another comment. */
export function CommentRow({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isOwn = useUser().id === comment.authorId;
  const close = () => setOpen(false);
  return (
    <View role="article" className="gap-1 pb-2">
      <View className="-mr-2.5 flex-row items-center">
        <PersonLink
          person={comment.author}
          detail={<Age time={comment.createdAt} />}
          className="flex-1"
        />
        <IconButton
          icon={isOwn ? "trash-outline" : "flag-outline"}
          color="quiet"
          label={t(isOwn ? "community.comment.delete" : "community.report.titles.comment")}
          onPress={() => setOpen(true)}
        />
      </View>
      <View className="ml-11 items-start gap-1 pl-0.5">
        <Text selectable className="max-w-full">
          {comment.text}
        </Text>
        {comment.hidden && <HiddenPill />}
      </View>
      {isOpen && isOwn && <DeleteSheet id={comment.id} onClose={close} />}
      {isOpen && !isOwn && (
        <ReportSheet targetType="comment" targetId={comment.id} onClose={close} />
      )}
    </View>
  );
}
