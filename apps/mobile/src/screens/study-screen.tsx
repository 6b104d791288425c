import { TabScreen } from "@/components/ui/screen";

export function StudyScreen() {
  return <TabScreen title="STUB Study">{null}</TabScreen>;
}
