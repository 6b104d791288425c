import { StackScreen } from "@/components/ui/screen";

export function RulesScreen() {
  return <StackScreen title="STUB Rules">{null}</StackScreen>;
}
