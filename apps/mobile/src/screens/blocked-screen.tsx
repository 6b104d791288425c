import { StackScreen } from "@/components/ui/screen";

export function BlockedScreen() {
  return <StackScreen title="STUB Blocked">{null}</StackScreen>;
}
