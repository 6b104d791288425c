import { useTranslation } from "react-i18next";

import { RuleList } from "@/components/feed/rule-list";
import { Body, StackScreen } from "@/components/ui/screen";

export function RulesScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("feed.rules.title")}>
      <Body>
        <RuleList />
      </Body>
    </StackScreen>
  );
}
