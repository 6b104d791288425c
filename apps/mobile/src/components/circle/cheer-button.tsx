import type { Friend } from "@gunbegun/domain/api/people";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { useWritingHold } from "@/hooks/feed/use-writing-hold";

type Props = { friend: Friend; onCheer: (friend: Friend) => void };

/** Once a day for each friend; after that it only says that it was sent. */
export function CheerButton({ friend, onCheer }: Props) {
  const { t } = useTranslation();
  const hold = useWritingHold();
  if (friend.cheered) return <Pill label={t("circle.cheer.sent")} tone="violet" icon="checkmark" />;
  return (
    <Button
      small
      variant="outline"
      label={t("circle.cheer.send")}
      aria-label={t("circle.cheer.sendTo", { name: friend.displayName })}
      disabled={hold !== null}
      onPress={() => onCheer(friend)}
    />
  );
}
