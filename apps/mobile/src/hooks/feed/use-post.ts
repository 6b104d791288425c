import { useTranslation } from "react-i18next";

import { useDraftSending } from "@/hooks/use-draft-sending";
import { commentMutation, deleteCommentMutation, deletePostMutation } from "@/queries/feed";
import { useAction } from "@/queries/mutation";
import { showToast } from "@/services/toast";

export function useDelete(kind: "post" | "comment", id: string, onDeleted: () => void) {
  const { t } = useTranslation();
  const mutation = kind === "post" ? deletePostMutation : deleteCommentMutation;
  const { run, isPending } = useAction(mutation, {
    onDone: () => {
      onDeleted();
      showToast(t(`feed.${kind}.deleted`));
    },
  });
  return { remove: () => run({ params: { id } }), isPending };
}

export function useCommentComposer(postId: string, onSent: (commentId: string) => void) {
  const { t } = useTranslation();
  return useDraftSending(commentMutation, {
    place: `comment-${postId}`,
    inputOf: (text) => ({ params: { id: postId }, body: { text } }),
    onSent: (comment) => {
      onSent(comment.id);
      if (!comment.needsSupport) showToast(t("feed.comment.sent"));
    },
  });
}
