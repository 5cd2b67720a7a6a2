import { getUserMessage } from '@poker-journal/journal/ruleError';
import type { InputFile } from '@poker-journal/journal/textFile';
import { useState } from 'react';
import { useServices } from '../../services/services.ts';
import { useAction, type Action } from '../../ui/useAction.ts';

const READ_FAILURE_MESSAGE = 'It couldn’t be opened. Download it to this device, then try again.';

export interface SelectedFile<Content> {
  /** Differs for each selection, even of the same file. */
  id: string;
  name: string;
  content: Content;
}

export interface FileSelection<Content> {
  file?: SelectedFile<Content>;
  failure?: { fileName: string; message: string };
  pickAction: Action<[]>;
}

/** Opens the file picker and reads the chosen file. Cancelling keeps the previous selection. */
export function useFileSelection<Content>(
  readContent: (file: InputFile) => Promise<Content>,
): FileSelection<Content> {
  const { pickFile, createId, playHaptic } = useServices();
  const [result, setResult] = useState<Omit<FileSelection<Content>, 'pickAction'>>({});

  async function selectFile(): Promise<void> {
    const inputFile = await pickFile();
    if (!inputFile) return;
    const { name } = inputFile;
    try {
      setResult({ file: { id: createId(), name, content: await readContent(inputFile) } });
    } catch (error) {
      playHaptic('error');
      const message = getUserMessage(error, READ_FAILURE_MESSAGE);
      setResult({ failure: { fileName: name, message } });
    }
  }
  return { ...result, pickAction: useAction(selectFile, { failureMessage: READ_FAILURE_MESSAGE }) };
}
