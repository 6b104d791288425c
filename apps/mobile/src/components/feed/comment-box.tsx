import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";

import { ReplyBox } from "@/components/app/reply-box";
import { useCommentComposer } from "@/hooks/feed/use-post";

type Props = { postId: string; onSent: (commentId: string) => void };

export function CommentBox({ postId, onSent }: Props) {
  const { t } = useTranslation();
  const { field, send, isPending } = useCommentComposer(postId, onSent);
  return (
    <ReplyBox
      label={t("feed.comment.field")}
      limit={TEXT_LIMITS.comment}
      busy={isPending}
      onSend={send}
      {...field}
    />
  );
}
