import { StackScreen } from "@/components/ui/screen";

export function PomodoroScreen() {
  return <StackScreen title="STUB Pomodoro">{null}</StackScreen>;
}
