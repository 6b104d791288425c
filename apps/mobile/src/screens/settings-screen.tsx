import { StackScreen } from "@/components/ui/screen";

export function SettingsScreen() {
  return <StackScreen title="STUB Settings">{null}</StackScreen>;
}
