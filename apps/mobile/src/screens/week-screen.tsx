import { StackScreen } from "@/components/ui/screen";

export function WeekScreen() {
  return <StackScreen title="STUB Week">{null}</StackScreen>;
}
