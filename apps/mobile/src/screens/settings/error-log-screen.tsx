import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Body, StackScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useErrorLog } from "@/hooks/settings/use-error-log";

export function ErrorLogScreen() {
  const { t } = useTranslation();
  const { entries, share } = useErrorLog();
  return (
    <StackScreen title={t("settings.errorLog.title")}>
      <Body>
        <Text color="quiet">{t("settings.errorLog.about")}</Text>
        {entries?.length === 0 && (
          <Notice icon="checkmark-circle-outline" title={t("settings.errorLog.empty")} />
        )}
        {entries && entries.length > 0 && (
          <>
            <Button icon="share-outline" label={t("settings.errorLog.share")} onPress={share} />
            <Card className="gap-3">
              {entries.map((entry) => (
                <Text key={entry} selectable variant="detail" color="quiet">
                  {entry}
                </Text>
              ))}
            </Card>
          </>
        )}
      </Body>
    </StackScreen>
  );
}
