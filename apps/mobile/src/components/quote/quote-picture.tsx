import { APP_NAME } from "@gunbegun/domain/brand";
import type { Quote } from "@gunbegun/domain/quote/quote";
import { LinearGradient } from "expo-linear-gradient";
import type { ComponentRef, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { PALETTES, toneColors } from "@/constants/theme";

export type PictureView = ComponentRef<typeof View>;

type Props = { quote: Quote; ref: Ref<PictureView> };

const { page, ink, quiet, accent } = PALETTES.dark;
const amber = toneColors("amber", "dark");

// Plain styles in pixels: the picture is the same whatever the sender's theme and text size.
const styles = StyleSheet.create({
  frame: { width: 288, height: 360, padding: 24, overflow: "hidden", backgroundColor: page },
  sun: {
    position: "absolute",
    right: 20,
    bottom: -36,
    width: 88,
    height: 88,
    borderRadius: 44,
    backgroundColor: accent,
  },
  theme: { fontSize: 12, lineHeight: 16, fontWeight: "600", color: amber.ink },
  middle: { flex: 1, justifyContent: "center", gap: 8, paddingBottom: 12 },
  quote: { fontSize: 21, lineHeight: 28, fontWeight: "700", color: ink },
  small: { fontSize: 13, lineHeight: 18, fontWeight: "600", color: quiet },
});

/** The quote as it is shared: the sun rising in a corner of the night. */
export function QuotePicture({ quote, ref }: Props) {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <LinearGradient
        colors={[`${accent}00`, `${accent}0D`, `${accent}59`]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.sun} />
      <Text allowFontScaling={false} style={styles.theme}>
        {t(`quote.themes.${quote.theme}`)}
      </Text>
      <View style={styles.middle}>
        <Text allowFontScaling={false} style={styles.quote}>
          {quote.text}
        </Text>
        {quote.author ? (
          <Text allowFontScaling={false} style={styles.small}>
            {quote.author}
          </Text>
        ) : null}
      </View>
      <Text allowFontScaling={false} style={[styles.small, { color: ink }]}>
        {APP_NAME}
      </Text>
    </View>
  );
}
