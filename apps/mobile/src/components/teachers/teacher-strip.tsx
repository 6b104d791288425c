import type { Teacher } from "@gunbegun/domain/api/teachers";
import type { Track } from "@gunbegun/domain/tracks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Avatar } from "@/components/people/avatar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFeaturedTeachers } from "@/queries/teachers";

function TeacherChip({ teacher }: { teacher: Teacher }) {
  const navigation = useNavigation();
  const [subject] = teacher.subjects;
  return (
    <Touchable
      onPress={() => navigation.navigate("Teacher", { id: teacher.id })}
      className="min-h-11 flex-row items-center gap-2 rounded-3xl border border-line bg-card py-1 pl-1.5 pr-4"
    >
      <Avatar person={teacher} size={32} />
      <View>
        <Text variant="label" numberOfLines={1} className="max-w-[12rem]">
          {teacher.displayName}
        </Text>
        {subject && (
          <Text variant="caption" color="quiet">
            {subject}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** The track's featured teachers. With none to show it takes no room, and the feed is whole. */
export function TeacherStrip({ track }: { track: Track }) {
  const { t } = useTranslation();
  const teachers = useFeaturedTeachers(track);
  if (!teachers?.length) return null;
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="label">
        {t("teachers.featured")}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {teachers.map((teacher) => (
          <TeacherChip key={teacher.id} teacher={teacher} />
        ))}
      </ScrollView>
    </View>
  );
}
