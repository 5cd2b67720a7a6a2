import type { Card } from '../cards.ts';

export type DealConflict =
  | { type: 'duplicateCard'; card: Card }
  | { type: 'blockedRange'; opponentIndex: number }
  | { type: 'overlappingRanges' };

function describeConflict(conflict: DealConflict): string {
  switch (conflict.type) {
    case 'duplicateCard':
      return `card (${conflict.card}) must appear only once in heroCards and board`;
    case 'blockedRange':
      return `opponentRanges[${conflict.opponentIndex}] must hold a combo that avoids heroCards and board`;
    case 'overlappingRanges':
      return 'opponentRanges must allow a deal in which no two opponents share a card';
  }
}

export class ImpossibleDealError extends Error {
  override name = 'ImpossibleDealError';
  readonly conflict: DealConflict;

  constructor(conflict: DealConflict) {
    super(describeConflict(conflict));
    this.conflict = conflict;
  }
}
