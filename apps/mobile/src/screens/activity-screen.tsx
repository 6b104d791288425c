import { StackScreen } from "@/components/ui/screen";

export function ActivityScreen() {
  return <StackScreen title="STUB Activity">{null}</StackScreen>;
}
