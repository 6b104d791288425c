import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type PickedFile = { size: number; text: () => Promise<string> };

// The cache is a folder that the share sheet may read and that no backup holds.
const folder = () => new Directory(Paths.cache, "shared");

export function removeSharedFiles(): void {
  if (folder().exists) folder().delete();
}

/** The file stays until the next one, since the app that gets it may read it late. */
export async function shareJsonFile(name: string, text: string): Promise<void> {
  removeSharedFiles();
  folder().create();
  const file = new File(folder(), name);
  file.create();
  await file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** Of any type, since a chat or mail app may have given the file another. `null` when cancelled. */
export const pickFile = async (): Promise<PickedFile | null> => (await File.pickFileAsync()).result;
