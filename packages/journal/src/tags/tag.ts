/** The categories in display order. Each value is also its display name. */
export const TAG_CATEGORIES = [
  'Emotion',
  'Focus',
  'Body',
  'Mindset',
  'Discipline',
  'Preflop',
  'Postflop',
  'Betting',
  'Reads',
  'Table',
] as const;

export type TagCategory = (typeof TAG_CATEGORIES)[number];

export type TagTone = 'positive' | 'negative' | 'neutral';

/** A systematic error in play that hand analysis can compare with a decision. */
export type PlayingBias =
  'overCalling' | 'overFolding' | 'overBluffing' | 'passivity' | 'loosePreflop' | 'tightPreflop';

/** The player's own state or conduct, never a result. */
export interface Tag {
  /** Permanent: tag events, backups and sync records store it. */
  readonly id: number;
  readonly category: TagCategory;
  readonly label: string;
  readonly tone: TagTone;
  /** Alternative phrases for the label, matched by search and by voice extraction. */
  readonly synonyms: readonly string[];
  readonly biases: readonly PlayingBias[];
}
