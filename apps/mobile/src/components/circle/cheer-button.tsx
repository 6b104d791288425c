import type { Friend } from "@gunbegun/domain/api/people";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { useWhyCannotSend } from "@/hooks/feed/use-why-cannot-send";

type Props = { friend: Friend; onCheer: (friend: Friend) => void };

/** Once a day for each friend; after that it only says that it was sent. */
export function CheerButton({ friend, onCheer }: Props) {
  const { t } = useTranslation();
  const cannotSend = useWhyCannotSend();
  if (friend.cheered) return <Pill label={t("circle.cheer.sent")} tone="violet" icon="checkmark" />;
  return (
    <Button
      small
      variant="outline"
      label={t("circle.cheer.send")}
      aria-label={t("circle.cheer.sendTo", { name: friend.displayName })}
      disabled={cannotSend !== null}
      onPress={() => onCheer(friend)}
    />
  );
}
