import { useTranslation } from "react-i18next";

import { AboutSection } from "@/components/settings/about-section";
import { AccountSection } from "@/components/settings/account-section";
import { ProfileSection } from "@/components/settings/profile-section";
import { ReminderSection } from "@/components/settings/reminder-section";
import { SafetySection } from "@/components/settings/safety-section";
import { ThemeSection } from "@/components/settings/theme-section";
import { Body, StackScreen } from "@/components/ui/screen";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("settings.title")}>
      <Body>
        <ProfileSection />
        <ReminderSection />
        <ThemeSection />
        <SafetySection />
        <AccountSection />
        <AboutSection />
      </Body>
    </StackScreen>
  );
}
