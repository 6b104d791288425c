import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RoadList } from "@/components/road/road-list";
import { SunKeySheet } from "@/components/road/sun-key-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Spinner } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { useRoad } from "@/hooks/road/use-road";

export function RoadScreen() {
  const { t } = useTranslation();
  const road = useRoad();
  const [showsKey, setShowsKey] = useState(false);
  return (
    <StackScreen
      title={t("road.title")}
      actions={
        <IconButton
          icon="help-circle-outline"
          label={t("road.key.title")}
          onPress={() => setShowsKey(true)}
        />
      }
    >
      {road ? <RoadList road={road} /> : <Spinner />}
      {showsKey && <SunKeySheet onClose={() => setShowsKey(false)} />}
    </StackScreen>
  );
}
