import { StackScreen } from "@/components/ui/screen";

export function QuotesScreen() {
  return <StackScreen title="STUB Quotes">{null}</StackScreen>;
}
