import { StackScreen } from "@/components/ui/screen";

export function InboxScreen() {
  return <StackScreen title="STUB Inbox">{null}</StackScreen>;
}
