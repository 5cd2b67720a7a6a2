import type { OutputFile } from '@poker-journal/journal/textFile';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const SHARED_DIRECTORY_NAME = 'shared';
const UNIFORM_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export async function shareFile({ name, mimeType, text }: OutputFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

/** Called at launch: on Android, the receiving app can read a file after shareFile resolves. */
export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
