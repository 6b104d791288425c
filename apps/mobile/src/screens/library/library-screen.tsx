import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SubjectChannels } from "@/components/library/subject-channels";
import { Chip } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { Body, StackScreen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { TRACK_OPTIONS } from "@/constants/tracks";
import { useLibrary } from "@/hooks/library/use-library";
import { useOnline } from "@/queries/use-server";

export function LibraryScreen() {
  const { t } = useTranslation();
  const { track, subjects, subject, chooseTrack, chooseSubject } = useLibrary();
  const isOnline = useOnline();
  return (
    <StackScreen title={t("library.title")}>
      <Body>
        <Segmented
          label={t("library.track")}
          options={TRACK_OPTIONS}
          value={track}
          onChange={chooseTrack}
        />
        <View role="group" aria-label={t("library.subjects")} className="flex-row flex-wrap gap-2">
          {subjects.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              tone={subjectTone(name)}
              chosen={name === subject?.name}
              onPress={() => chooseSubject(name)}
            />
          ))}
        </View>
        {subject ? (
          <SubjectChannels subject={subject} />
        ) : (
          <Notice icon="library-outline" title={t("library.empty")} />
        )}
        <Text variant="detail" color="quiet">
          {t(isOnline ? "library.opensOutside" : "library.offline")}
        </Text>
      </Body>
    </StackScreen>
  );
}
