import { StackScreen } from "@/components/ui/screen";

export function DiaryEntryScreen() {
  return <StackScreen title="STUB DiaryEntry">{null}</StackScreen>;
}
