import type { Currency } from '../currency.ts';

/** UTF-16 offsets into a transcript; end is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** What a transcript states. Amounts are in major units. An unrecognized value is null. */
export interface VoiceExtraction {
  venue: string | null;
  sb: number | null;
  bb: number | null;
  /** Includes rebuys. */
  buyIn: number | null;
  profit: number | null;
  currency: Currency | null;
  /** Lowercase labels from the tag catalogue. */
  tendencies: string[];
  /** The parts of the transcript that the values were read from, in order and without overlaps. */
  phrases: TextRange[];
}
