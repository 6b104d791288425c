import type { Person } from "@gunbegun/domain/api/fields";
import { CHEER_KINDS } from "@gunbegun/domain/community";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCheer } from "@/hooks/circle/use-circle";

type Props = { friend: Person; onClose: () => void };

export function CheerChoices({ friend, onClose }: Props) {
  const { t } = useTranslation();
  const { cheer, isPending } = useCheer(friend.id, onClose);
  return (
    <>
      <Text color="quiet">{t("circle.cheer.hint", { name: friend.displayName })}</Text>
      {CHEER_KINDS.map((kind) => (
        <Button
          key={kind}
          variant="outline"
          label={t(`circle.cheer.kinds.${kind}`)}
          disabled={isPending}
          onPress={() => cheer(kind)}
        />
      ))}
    </>
  );
}

export function CheerSheet(props: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("circle.cheer.send")} onClose={props.onClose}>
      <CheerChoices {...props} />
    </Sheet>
  );
}
