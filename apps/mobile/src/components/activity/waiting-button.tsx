import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";

type Props = { icon: IconName; label: string; waiting: number; onPress: () => void };

/** A header button with a mark, and a label that says so, when something waits behind it. */
export function WaitingButton({ label, waiting, ...props }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      label={waiting > 0 ? t("activity.waiting", { label, value: waiting }) : label}
      marked={waiting > 0}
      {...props}
    />
  );
}
