import { StackScreen } from "@/components/ui/screen";

export function ThreadScreen() {
  return <StackScreen title="STUB Thread">{null}</StackScreen>;
}
