import { captureRef } from "react-native-view-shot";

import { t } from "@/locales";

import { showToast } from "./toast";

function ignoreCancel(error: unknown): void {
  if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
}

// Most desktop browsers have no share sheet, so there text is copied and a picture is saved.
const canShare = (data: ShareData): boolean => "canShare" in navigator && navigator.canShare(data);

export async function shareText(text: string): Promise<void> {
  if (canShare({ text })) return navigator.share({ text }).catch(ignoreCancel);
  await navigator.clipboard.writeText(text);
  showToast(t("common.copied"));
}

export async function sharePicture(view: Parameters<typeof captureRef>[0]): Promise<void> {
  const base64 = await captureRef(view, { format: "png", result: "base64" });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const files = [new File([bytes], "gunun-sozu.png", { type: "image/png" })];
  if (canShare({ files })) return navigator.share({ files }).catch(ignoreCancel);
  const link = { href: `data:image/png;base64,${base64}`, download: "gunun-sozu.png" };
  Object.assign(document.createElement("a"), link).click();
}
