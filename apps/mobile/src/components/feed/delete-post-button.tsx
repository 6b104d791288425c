import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDelete } from "@/hooks/feed/use-post";

export function DeletePostButton({ id, onDeleted }: { id: string; onDeleted?: () => void }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { remove, isPending } = useDelete("post", id, () => {
    setAsking(false);
    onDeleted?.();
  });
  return (
    <>
      <Button
        small
        variant="ghost"
        icon="trash-outline"
        label={t("common.delete")}
        aria-label={t("feed.post.delete")}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t("feed.post.delete")}
          body={t("feed.post.deleteBody")}
          confirmLabel={t("common.delete")}
          busy={isPending}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
