import { APP_NAME } from "@gunbegun/domain/brand";
import type { Quote } from "@gunbegun/domain/quote/quote";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { sharePicture, shareText } from "@/services/share";
import { showToast } from "@/services/toast";

import { QuotePicture, type PictureView } from "./quote-picture";

type Props = { quote: Quote; onClose: () => void };

export function ShareSheet({ quote, onClose }: Props) {
  const { t } = useTranslation();
  const picture = useRef<PictureView>(null);
  const text = [`“${quote.text}”`, quote.author, APP_NAME].filter(Boolean).join("\n");
  const showFailed = () => showToast(t("quote.share.failed"));
  return (
    <Sheet title={t("quote.share.open")} onClose={onClose}>
      <View className="self-center overflow-hidden rounded-2xl">
        <QuotePicture ref={picture} quote={quote} />
      </View>
      <Button
        icon="image-outline"
        label={t("quote.share.picture")}
        onPress={() => picture.current && sharePicture(picture.current).catch(showFailed)}
      />
      <Button
        variant="outline"
        label={t("quote.share.text")}
        onPress={() => shareText(text).catch(showFailed)}
      />
    </Sheet>
  );
}
