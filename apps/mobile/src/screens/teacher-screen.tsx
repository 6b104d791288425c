import { StackScreen } from "@/components/ui/screen";

export function TeacherScreen() {
  return <StackScreen title="STUB Teacher">{null}</StackScreen>;
}
