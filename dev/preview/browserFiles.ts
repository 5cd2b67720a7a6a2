import type { InputFile, OutputFile } from '@poker-journal/journal/textFile';
import { getDocumentAsync } from 'expo-document-picker';

export async function pickBrowserFile(): Promise<InputFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Downloads the file, since a desktop browser has no share sheet. */
export async function downloadFile({ name, mimeType, text }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
