import { assertFileSize } from '@/dev/controls/recording-file';

export async function pickBrowserTextFile(): Promise<string | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.item(0);
  if (!file) return null;
  assertFileSize(file.size);
  return file.text();
}
