import { useTranslation } from "react-i18next";

import { FileButton } from "@/components/transfer/file-button";
import { OpenFile } from "@/components/transfer/open-file";
import { Card } from "@/components/ui/card";
import { Body, StackScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useFileSaving } from "@/hooks/transfer/use-transfer";

export function TransferScreen() {
  const { t } = useTranslation();
  const { save, isPending, problem } = useFileSaving();
  return (
    <StackScreen title={t("transfer.title")}>
      <Body>
        <Text>{t("transfer.about")}</Text>
        <Text color="quiet">{t("transfer.notInIt")}</Text>
        <Card tone="amber" className="gap-3">
          <Text role="heading" aria-level={2} variant="section">
            {t("transfer.save.title")}
          </Text>
          <Text color="quiet">{t("transfer.save.body")}</Text>
          <FileButton
            icon="share-outline"
            label={t("transfer.save.action")}
            busy={isPending}
            onPress={save}
            message={problem}
          />
        </Card>
        <Card tone="blue" className="gap-3">
          <Text role="heading" aria-level={2} variant="section">
            {t("transfer.open.title")}
          </Text>
          <Text color="quiet">{t("transfer.open.body")}</Text>
          <OpenFile />
        </Card>
      </Body>
    </StackScreen>
  );
}
