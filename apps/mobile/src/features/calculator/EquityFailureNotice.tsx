import { formatCardName } from '@poker-journal/poker/cardNames';
import {
  ImpossibleDealError,
  type DealConflict,
} from '@poker-journal/poker/equity/impossibleDealError';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { formatOpponentName } from './calculatorText.ts';

function describeConflict(
  conflict: DealConflict,
  opponentCount: number,
): { title: string; message: string } {
  switch (conflict.type) {
    case 'duplicateCard':
      return {
        title: `${formatCardName(conflict.card)} appears twice`,
        message: 'Replace one of them.',
      };
    case 'blockedRange':
      return {
        title: `${formatOpponentName(conflict.opponentIndex, opponentCount)} has no possible hand`,
        message: 'Every hand in their range needs a card that you hold or that is on the board.',
      };
    case 'overlappingRanges':
      return {
        title: 'These ranges can’t all be dealt',
        message:
          'They need more of the same cards than the deck has. Widen a range or remove a player.',
      };
  }
}

interface EquityFailureNoticeProps {
  error: Error;
  opponentCount: number;
  onEditOpponent: (opponentIndex: number) => void;
  onRetry: () => void;
}

export function EquityFailureNotice({
  error,
  opponentCount,
  onEditOpponent,
  onRetry,
}: EquityFailureNoticeProps): ReactNode {
  if (!(error instanceof ImpossibleDealError)) {
    return (
      <Notice
        icon={TriangleAlert}
        color="loss"
        title="The calculation stopped"
        message="Your cards and ranges are still here."
      >
        <Button label="Try again" variant="secondary" size="small" onPress={onRetry} />
      </Notice>
    );
  }

  const { conflict } = error;
  return (
    <Notice icon={TriangleAlert} color="loss" {...describeConflict(conflict, opponentCount)}>
      {conflict.type === 'blockedRange' && (
        <Button
          label="Change their range"
          variant="secondary"
          size="small"
          onPress={() => onEditOpponent(conflict.opponentIndex)}
        />
      )}
    </Notice>
  );
}
