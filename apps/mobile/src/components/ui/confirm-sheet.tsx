import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

type Props = {
  title: string;
  body: string;
  confirmLabel: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asked only before something is destroyed. */
export function ConfirmSheet({ title, body, confirmLabel, busy, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="quiet">{body}</Text>
      <Button variant="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button variant="ghost" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
