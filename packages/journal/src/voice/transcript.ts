import Joi from 'joi';
import { createLengthRule, findFieldErrors } from '../fieldValidation.ts';
import { MAX_TRANSCRIPT_LENGTH } from '../limits.ts';
import type { FieldErrors } from '../ruleError.ts';
import type { TextRange } from './extraction.ts';

export interface TranscriptSegment {
  /** Offset of text in the transcript. */
  start: number;
  text: string;
  isRecognized: boolean;
}

export function findTranscriptErrors(transcript: string): FieldErrors<{ transcript: string }> {
  return findFieldErrors({ transcript }, [
    {
      field: 'transcript',
      schema: Joi.string().trim(),
      userMessage: 'Say or type how it went first.',
    },
    createLengthRule('transcript', MAX_TRANSCRIPT_LENGTH),
  ]);
}

export function appendSpeech(transcript: string, speech: string): string {
  return speech.trim() === '' ? transcript : `${transcript.trimEnd()} ${speech.trim()}`.trimStart();
}

/** Splits transcript at the boundaries of phrases. The segments always add up to transcript. */
export function splitTranscript(
  transcript: string,
  phrases: readonly TextRange[],
): TranscriptSegment[] {
  const segments: TranscriptSegment[] = [];
  let start = 0;
  function addSegment(end: number, isRecognized: boolean): void {
    const text = transcript.slice(start, end);
    if (text !== '') segments.push({ start, text, isRecognized });
    start += text.length;
  }

  for (const phrase of phrases) {
    addSegment(phrase.start, false);
    addSegment(phrase.end, true);
  }
  addSegment(transcript.length, false);
  return segments;
}
