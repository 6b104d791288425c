import { StackScreen } from "@/components/ui/screen";

export function PostScreen() {
  return <StackScreen title="STUB Post">{null}</StackScreen>;
}
