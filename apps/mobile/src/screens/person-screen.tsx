import { StackScreen } from "@/components/ui/screen";

export function PersonScreen() {
  return <StackScreen title="STUB Person">{null}</StackScreen>;
}
