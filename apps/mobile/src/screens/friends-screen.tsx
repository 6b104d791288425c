import { StackScreen } from "@/components/ui/screen";

export function FriendsScreen() {
  return <StackScreen title="STUB Friends">{null}</StackScreen>;
}
