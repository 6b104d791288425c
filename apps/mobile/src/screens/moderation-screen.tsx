import { StackScreen } from "@/components/ui/screen";

export function ModerationScreen() {
  return <StackScreen title="STUB Moderation">{null}</StackScreen>;
}
