import type { LibraryEntry } from "@gunbegun/domain/content";
import { opensSearch, type LibrarySubject } from "@gunbegun/domain/library";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconChip } from "@/components/ui/icon-chip";
import { Pill } from "@/components/ui/pill";
import { RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { subjectTone } from "@/constants/subjects";
import { showToast } from "@/services/toast";
import { openVideoLink } from "@/services/video-link";

function ChannelRow({ channel }: { channel: LibraryEntry }) {
  const { t } = useTranslation();
  const { channelName: name, description, subject, url } = channel;
  const isSearch = opensSearch(channel);
  return (
    <Touchable
      role="link"
      accessibilityHint={isSearch ? t("library.searchHint") : undefined}
      onPress={() => openVideoLink(url).catch(() => showToast(t("library.cannotOpen", { name })))}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3"
    >
      <IconChip icon="play" tone={subjectTone(subject)} />
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        {description !== "" && (
          <Text variant="detail" color="quiet">
            {description}
          </Text>
        )}
      </View>
      <Icon name={isSearch ? "search-outline" : "open-outline"} size={18} color="quiet" />
    </Touchable>
  );
}

export function SubjectChannels({ subject }: { subject: LibrarySubject }) {
  const { t } = useTranslation();
  const tone = subjectTone(subject.name);
  return (
    <Section title={subject.name}>
      {subject.topics.length > 0 && (
        <View className="gap-1.5">
          <Text variant="detail" color="quiet">
            {t("library.topics")}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {subject.topics.map((topic) => (
              <Pill key={topic} label={topic} tone={tone} />
            ))}
          </View>
        </View>
      )}
      <Text variant="detail" color="quiet">
        {t("library.choosing")}
      </Text>
      <RowGroup tone={tone}>
        {subject.channels.map((channel) => (
          <ChannelRow key={channel.id} channel={channel} />
        ))}
      </RowGroup>
      {subject.channels.some(opensSearch) && (
        <Text variant="detail" color="quiet">
          {t("library.searches")}
        </Text>
      )}
    </Section>
  );
}
