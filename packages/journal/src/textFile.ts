import { RuleError } from './ruleError.ts';

const MEGABYTE = 1024 * 1024;

/** A file that the player chose. Its size is known before it is read. */
export interface InputFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface OutputFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

interface TextFileRules {
  maxMegabytes: number;
  /** Shown to the player if the file is not UTF-8 text. */
  notTextMessage: string;
}

export async function readTextFile(
  file: InputFile,
  { maxMegabytes, notTextMessage }: TextFileRules,
): Promise<string> {
  if (file.byteCount > maxMegabytes * MEGABYTE) {
    throw new RuleError(
      `byteCount (${file.byteCount}) must be <= ${maxMegabytes * MEGABYTE}`,
      `This file is over the limit of ${maxMegabytes} MB. Choose a smaller one.`,
    );
  }
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RuleError('file is not valid UTF-8', notTextMessage);
  }
}
