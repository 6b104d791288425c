import type { Person } from "@gunbegun/domain/api/fields";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { BADGE_MARKS } from "@/constants/badges";

import { Avatar } from "./avatar";

type Props = {
  person: Person;
  /** Stands under the name: a sentence, or an element such as `Age`. */
  detail?: ReactNode;
  /** For the head of a page about the person. */
  large?: boolean;
  className?: string;
};

/** Who someone is. It holds no button, so it can stand inside one. */
export function PersonLine({ person, detail, large, className = "" }: Props) {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center gap-2.5 ${className}`}>
      <Avatar person={person} size={large ? 56 : 36} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text variant={large ? "quote" : "strong"} className="max-w-full shrink">
            {person.displayName}
          </Text>
          <Pill label={t(`people.badges.${person.badge}`)} {...BADGE_MARKS[person.badge]} />
          {person.isTeacher && <Pill label={t("people.teacher")} tone="blue" icon="school" />}
        </View>
        {(detail || person.isSample) && (
          <Text variant="detail" color="quiet">
            {detail}
            {detail && person.isSample ? " · " : ""}
            {person.isSample && t("people.sample")}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The same line as a button that opens the person's card. */
export function PersonLink({ className = "", ...props }: Props) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("Person", { id: props.person.id })}
      className={`min-h-11 justify-center ${className}`}
    >
      <PersonLine {...props} />
    </Touchable>
  );
}
