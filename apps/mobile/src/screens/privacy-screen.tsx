import { StackScreen } from "@/components/ui/screen";

export function PrivacyScreen() {
  return <StackScreen title="STUB Privacy">{null}</StackScreen>;
}
