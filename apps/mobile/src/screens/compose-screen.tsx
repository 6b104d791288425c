import { StackScreen } from "@/components/ui/screen";

export function ComposeScreen() {
  return <StackScreen title="STUB Compose">{null}</StackScreen>;
}
