import type { RecorderStep } from '@poker-journal/poker/recorder/draft';
import { STREET_NAMES } from '../hands/descriptions.ts';

export const STEP_TITLES: Record<RecorderStep, string> = {
  table: 'Table',
  cards: 'Your cards',
  stacks: 'Stacks',
  ...STREET_NAMES,
  result: 'Result',
};
