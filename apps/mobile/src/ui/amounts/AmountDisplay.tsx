import { formatMoney } from '@poker-journal/journal/money';
import type { ReactNode } from 'react';
import { ErrorMessage } from '../ErrorMessage.tsx';
import { FittedText } from '../FittedText.tsx';
import type { AmountEntry } from './useAmountEntry.ts';

/** The large readout of the only amount that a Keypad edits, with its error. */
export function AmountDisplay({ entry, error }: { entry: AmountEntry; error?: string }): ReactNode {
  const textColor = entry.displayText === null ? 'textSecondary' : 'text';
  return (
    <>
      <FittedText
        variant="display"
        align="center"
        aria-live="polite"
        color={error === undefined ? textColor : 'loss'}
      >
        {entry.displayText ?? formatMoney(0, entry.currency)}
      </FittedText>
      <ErrorMessage message={error} />
    </>
  );
}
