import { StackScreen } from "@/components/ui/screen";

export function TeacherProfileScreen() {
  return <StackScreen title="STUB TeacherProfile">{null}</StackScreen>;
}
