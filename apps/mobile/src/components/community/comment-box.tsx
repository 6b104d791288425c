import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";

import { useCommentComposer } from "@/hooks/community/use-post";

import { ReplyBox } from "./reply-box";

type Props = { postId: string; onSent: (commentId: string) => void };

export function CommentBox({ postId, onSent }: Props) {
  const { t } = useTranslation();
  const { field, send, isPending } = useCommentComposer(postId, onSent);
  return (
    <ReplyBox
      label={t("community.comment.field")}
      limit={TEXT_LIMITS.comment}
      busy={isPending}
      onSend={send}
      {...field}
    />
  );
}
