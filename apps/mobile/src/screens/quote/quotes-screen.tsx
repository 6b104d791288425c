import { quoteHistory, type Theme } from "@gunbegun/domain/quote/quote";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QuoteCard } from "@/components/quote/quote-card";
import { ThemeFilter } from "@/components/quote/theme-filter";
import { List } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { RailItem } from "@/components/ui/rail";
import { StackScreen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { useConfig } from "@/hooks/use-config";
import { useStored } from "@/hooks/use-stored";
import { formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";
import { savedQuoteShelf } from "@/stores/quote-store";

const SOURCES = ["past", "saved"] as const;

export function QuotesScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [source, setSource] = useState<(typeof SOURCES)[number]>("past");
  const [theme, setTheme] = useState<Theme | null>(null);
  const past = quoteHistory(useConfig().quotes, today);
  const saved = useStored(savedQuoteShelf) ?? [];
  const shown = { past, saved }[source].filter(({ quote }) => !theme || quote.theme === theme);
  return (
    <StackScreen title={t("quote.archive.title")}>
      <View className="gap-3 px-4 pb-4">
        <Segmented
          label={t("quote.archive.title")}
          options={SOURCES.map((value) => ({ value, label: t(`quote.archive.${value}`) }))}
          value={source}
          onChange={setSource}
        />
        <ThemeFilter theme={theme} onChange={setTheme} />
      </View>
      <List
        key={`${source}:${theme}`}
        data={shown}
        keyExtractor={({ day, quote }) => `${day}:${quote.id}`}
        ListEmptyComponent={
          <Notice
            icon="heart-outline"
            title={t("quote.archive.empty")}
            body={t("quote.archive.emptyHint")}
          />
        }
        renderItem={({ item: { day, quote } }) => (
          <RailItem date={formatNearDay(day, today)}>
            <QuoteCard day={day} quote={quote} />
          </RailItem>
        )}
      />
    </StackScreen>
  );
}
