import type { PickedFile } from "./documents";

/** A browser keeps no copy. */
export function removeSharedFiles(): void {}

/** Browsers share no JSON, so the file is downloaded. */
export async function shareJsonFile(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const pickFile = (): Promise<PickedFile | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
