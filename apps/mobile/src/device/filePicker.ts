import type { InputFile } from '@poker-journal/journal/textFile';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Offers every file, since providers label CSV and JSON with many different MIME types. */
export async function pickFile(): Promise<InputFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const cachedFile = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: cachedFile.size,
    readBytes: () => cachedFile.bytes().finally(() => cachedFile.delete()),
  };
}
