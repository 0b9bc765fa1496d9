import { File } from 'expo-file-system';

import { assertFileSize } from '@/dev/controls/recording-file';

export async function pickPhoneTextFile(): Promise<string | null> {
  const selection = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (selection.canceled) return null;
  assertFileSize(selection.result.size);
  return selection.result.text();
}
