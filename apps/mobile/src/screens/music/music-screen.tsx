import { useTranslation } from "react-i18next";

import { TrackRow } from "@/components/music/track-row";
import { VolumeControl } from "@/components/music/volume-control";
import { Notice } from "@/components/ui/notice";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { Body, StackScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useMusic } from "@/hooks/music/use-music";
import { changeMusic } from "@/stores/music/player";

export function MusicScreen() {
  const { t } = useTranslation();
  const { tracks, choice } = useMusic();
  return (
    <StackScreen title={t("music.title")}>
      <Body>
        <Text color="quiet">{t("music.intro")}</Text>
        {tracks.length === 0 ? (
          <Notice icon="musical-notes-outline" title={t("music.empty")} />
        ) : (
          <RowGroup tone="cyan">
            {tracks.map((track) => (
              <TrackRow key={track.id} track={track} />
            ))}
          </RowGroup>
        )}
        {choice && (
          <RowGroup>
            <VolumeControl volume={choice.volume} onChange={(volume) => changeMusic({ volume })} />
            <SwitchRow
              label={t("music.loop")}
              detail={t("music.loopHint")}
              value={choice.loop}
              onChange={(loop) => changeMusic({ loop })}
            />
          </RowGroup>
        )}
      </Body>
    </StackScreen>
  );
}
