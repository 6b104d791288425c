import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** At the display's own density, so about 860 pixels wide on most phones. */
export async function sharePicture(view: Parameters<typeof captureRef>[0]): Promise<void> {
  const file = await captureRef(view, { format: "png", result: "tmpfile" });
  // iOS gives a bare path and Android a URL; expo-sharing wants a URL.
  const url = file.startsWith("file://") ? file : `file://${file}`;
  await shareAsync(url, { mimeType: "image/png", UTI: "public.png" });
}
