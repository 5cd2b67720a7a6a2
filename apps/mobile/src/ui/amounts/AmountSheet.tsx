import type { Currency } from '@poker-journal/journal/currency';
import { findAmountError } from '@poker-journal/journal/fieldValidation';
import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '../controls/Button.tsx';
import { SegmentedControl } from '../controls/SegmentedControl.tsx';
import { useClose } from '../layout/useClose.ts';
import { Sheet } from '../sheets/Sheet.tsx';
import { useAction } from '../useAction.ts';
import { AmountDisplay } from './AmountDisplay.tsx';
import { Keypad } from './Keypad.tsx';
import { useAmountEntry } from './useAmountEntry.ts';

const SIGN_OPTIONS = [
  { value: false, label: 'Won' },
  { value: true, label: 'Lost' },
];

/** Amounts are in minor units. */
interface AmountSheetProps {
  title: string;
  subtitle?: string;
  currency: Currency;
  initialAmount: number | null;
  presets?: readonly number[];
  /** Adds a Won/Lost switch, for a result that can be negative. */
  isSigned?: boolean;
  /** A lower amount blocks submitting but is no error, since more digits may follow. */
  minAmount?: number;
  /** Returns the message for an invalid amount, which blocks submitting. */
  findError?: (amount: number) => string | undefined;
  /** The sheet closes once the result resolves. A rejection shows its error and keeps the input. */
  onSubmit: (amount: number) => unknown;
  /** Adds a Clear button, for an optional amount. */
  onClear?: () => void;
}

export function AmountSheet({
  title,
  subtitle,
  currency,
  initialAmount,
  presets,
  isSigned = false,
  minAmount = -Infinity,
  findError,
  onSubmit,
  onClear,
}: AmountSheetProps): ReactNode {
  const closeSheet = useClose();
  const entry = useAmountEntry(initialAmount === null ? null : Math.abs(initialAmount), currency);
  const [isNegative, setIsNegative] = useState(initialAmount !== null && initialAmount < 0);
  const magnitude = entry.amount ?? 0;
  // Subtraction, since negation would give -0.
  const amount = isNegative ? 0 - magnitude : magnitude;
  const error =
    entry.amount === null
      ? undefined
      : (findAmountError(magnitude, currency)?.userMessage ?? findError?.(amount));

  const submitAction = useAction(async () => {
    await onSubmit(amount);
    closeSheet();
  });

  function handleClear(): void {
    onClear?.();
    closeSheet();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      trailing={onClear && <TextButton label="Clear" onPress={handleClear} />}
      footer={
        <Button
          label="Done"
          isDisabled={entry.amount === null || amount < minAmount || error !== undefined}
          onPress={submitAction.runOperation}
        />
      }
    >
      {isSigned && (
        <SegmentedControl
          isOnSurface
          label="Won or lost"
          options={SIGN_OPTIONS}
          value={isNegative}
          onChange={setIsNegative}
        />
      )}
      <AmountDisplay entry={entry} error={error} />
      <Keypad entry={entry} presets={presets} />
    </Sheet>
  );
}
