import { SUBJECTS } from "@gunbegun/domain/tracks";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui/row";
import { useUser } from "@/hooks/account/use-user";
import { useConfig } from "@/hooks/use-config";
import { useStored } from "@/hooks/use-stored";
import { useToday } from "@/stores/clock-store";
import { roadShelf } from "@/stores/road/road-store";
import { loadSample, removeSample } from "@/stores/road/sample-study";

function SampleRow({ action, onPress }: { action: "load" | "remove"; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon="flask-outline"
        tone="violet"
        label={t(`road.sample.${action}`)}
        detail={t(`road.sample.${action}Hint`)}
        onPress={onPress}
      />
    </RowGroup>
  );
}

/** Only the demo offers the sample. */
export function LoadSample() {
  const { track } = useUser();
  const { demo, papers } = useConfig();
  const today = useToday();
  const road = useStored(roadShelf);
  if (!demo || !road || road.hasSample) return null;
  const source = { subjects: SUBJECTS[track], paper: papers[track][0] };
  return <SampleRow action="load" onPress={() => loadSample(today, source)} />;
}

export function RemoveSample() {
  const road = useStored(roadShelf);
  return road?.hasSample ? <SampleRow action="remove" onPress={removeSample} /> : null;
}
