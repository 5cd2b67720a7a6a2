import { parseCardinals } from '../numbers/cardinals.ts';
import { mergeMonetaryUnits } from '../numbers/monetaryUnits.ts';
import { applyCorrections } from './corrections.ts';
import { repairRecognizerErrors } from './recognizerErrors.ts';
import { tokenizeText, type Token } from './tokens.ts';

/** Returns the tokens that every extraction step reads. */
export function normalizeTranscript(transcript: string): Token[] {
  const words = repairRecognizerErrors(tokenizeText(transcript));
  return applyCorrections(mergeMonetaryUnits(parseCardinals(words)));
}
