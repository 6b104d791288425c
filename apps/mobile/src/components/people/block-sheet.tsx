import type { Person } from "@gunbegun/domain/api/fields";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useBlock } from "@/hooks/people/use-block";

type Props = {
  person: Person;
  onClose: () => void;
  /** Leave the screen here, if it is about this person. */
  onBlocked: () => void;
};

export function BlockSheet({ person, onClose, onBlocked }: Props) {
  const { t } = useTranslation();
  const { block, isPending } = useBlock(person.id, () => {
    onClose();
    onBlocked();
  });
  return (
    <ConfirmSheet
      title={t("people.block.confirm", { name: person.displayName })}
      body={t("people.block.body")}
      confirmLabel={t("people.block.action")}
      busy={isPending}
      onConfirm={block}
      onClose={onClose}
    />
  );
}
