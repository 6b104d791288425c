import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

import { PromptCard } from "./prompt";

/** Leads to Support. Others see this phone too, so it never says why it is there. */
export function QuietCard({ onDismiss }: { onDismiss: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PromptCard
      icon="leaf-outline"
      tone="blue"
      title={t("home.quiet.title")}
      body={t("home.quiet.body")}
    >
      <Button
        small
        variant="outline"
        label={t("home.quiet.open")}
        onPress={() => navigation.navigate("Support")}
      />
      <Button small variant="ghost" label={t("home.quiet.dismiss")} onPress={onDismiss} />
    </PromptCard>
  );
}
