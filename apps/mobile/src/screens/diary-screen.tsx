import { StackScreen } from "@/components/ui/screen";

export function DiaryScreen() {
  return <StackScreen title="STUB Diary">{null}</StackScreen>;
}
