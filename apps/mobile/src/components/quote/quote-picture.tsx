import { APP_NAME } from "@gunbegun/domain/brand";
import type { Quote } from "@gunbegun/domain/quote/quote";
import { THEME_NAMES } from "@gunbegun/domain/quote/theme-names";
import { FULL_SUN } from "@gunbegun/domain/road/sun";
import type { ComponentRef, Ref } from "react";
import { StyleSheet, Text, View } from "react-native";

import { PALETTES, toneColors } from "@/constants/theme";
import { SchemeContext } from "@/hooks/use-theme";

import { Sky } from "./sky";

export type PictureView = ComponentRef<typeof View>;

type Props = { quote: Quote; ref: Ref<PictureView> };

const { page, ink, quiet } = PALETTES.light;

// Plain styles in pixels: the picture is the same whatever the sender's theme and text size.
const styles = StyleSheet.create({
  frame: { width: 288, height: 360, overflow: "hidden", backgroundColor: page },
  sky: { flex: 1 },
  words: { flex: 1, paddingHorizontal: 24, paddingTop: 20 },
  theme: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    color: toneColors("amber", "light").ink,
  },
  middle: { flex: 1, justifyContent: "center", gap: 6 },
  quote: { fontSize: 19, lineHeight: 25, fontWeight: "700", color: ink },
  author: { fontSize: 13, lineHeight: 18, fontWeight: "600", color: quiet },
  name: {
    paddingHorizontal: 24,
    paddingBottom: 14,
    fontSize: 13,
    lineHeight: 18,
    fontWeight: "700",
    color: ink,
  },
});

/** The quote as it is shared, on a morning's sky. The sun is nobody's own, so it tells nothing. */
export function QuotePicture({ quote, ref }: Props) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <SchemeContext value="light">
        <Sky part="morning" ground="page" sun={FULL_SUN} style={styles.sky}>
          <View style={styles.words}>
            <Text allowFontScaling={false} style={styles.theme}>
              {THEME_NAMES[quote.theme]}
            </Text>
            <View style={styles.middle}>
              <Text allowFontScaling={false} style={styles.quote}>
                {quote.text}
              </Text>
              {quote.author ? (
                <Text allowFontScaling={false} style={styles.author}>
                  {quote.author}
                </Text>
              ) : null}
            </View>
          </View>
        </Sky>
      </SchemeContext>
      <Text allowFontScaling={false} style={styles.name}>
        {APP_NAME}
      </Text>
    </View>
  );
}
