import type { Comment } from "@gunbegun/domain/api/feed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReportSheet } from "@/components/moderation/report-sheet";
import { PersonLink } from "@/components/people/person-line";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import { useDelete } from "@/hooks/feed/use-post";

import { Age } from "./age";
import { HiddenPill } from "./hidden-pill";

function DeleteSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { remove, isPending } = useDelete("comment", id, onClose);
  return (
    <ConfirmSheet
      title={t("feed.comment.delete")}
      body={t("feed.comment.deleteBody")}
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
          label={t(isOwn ? "feed.comment.delete" : "moderation.report.titles.comment")}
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
