import type { DayNote } from "@gunbegun/domain/quote/note";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { Text } from "@/components/ui/text";
import { useStored } from "@/hooks/use-stored";
import { useToday } from "@/stores/clock-store";
import { tickEveItem, visitsShelf } from "@/stores/home/visits-store";

function EveList({ list }: Pick<DayNote, "list">) {
  const today = useToday();
  const ticked = useStored(visitsShelf)?.eveList;
  return (
    <View className="-ml-2.5">
      {list.map(({ id, text }) => (
        <View key={id} className="flex-row items-center gap-1">
          <Checkbox
            label={text}
            checked={ticked?.day === today && ticked.ids.includes(id)}
            onChange={(isTicked) => tickEveItem(today, id, isTicked)}
          />
          <Text variant="label" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The words for a day that matters. */
export function NoteCard({ note: { title, body, opens, list } }: { note: DayNote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () =>
    opens === "breathing"
      ? navigation.navigate("Breathing")
      : navigation.navigate("Support", { card: opens });
  return (
    <Card washed tone="blue" className="gap-2">
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      <Text>{body}</Text>
      {list.length > 0 && <EveList list={list} />}
      {opens && (
        <Button
          small
          variant="outline"
          className="mt-1 self-start"
          label={t(`quote.note.${opens}`)}
          onPress={open}
        />
      )}
    </Card>
  );
}
