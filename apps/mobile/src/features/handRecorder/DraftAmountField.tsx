import type { Currency } from '@poker-journal/journal/currency';
import { formatMoney } from '@poker-journal/journal/money';
import type { ReactNode } from 'react';
import { AmountSheet } from '../../ui/amounts/AmountSheet.tsx';
import { FieldRow } from '../../ui/lists/FieldRow.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';

interface DraftAmountFieldProps {
  label: string;
  amount: number;
  currency: Currency;
  presets?: number[];
  /** An optional amount can be 0, which reads as unset. */
  isOptional?: boolean;
  /** Replaces the check for a missing amount. */
  findError?: (amount: number) => string | undefined;
  onChange: (amount: number) => void;
}

export function findZeroAmountError(amount: number): string | undefined {
  return amount === 0 ? 'Enter an amount above zero.' : undefined;
}

/** A row that edits one amount of the draft on the keypad. */
export function DraftAmountField({
  label,
  amount,
  currency,
  presets,
  isOptional = false,
  findError = isOptional ? undefined : findZeroAmountError,
  onChange,
}: DraftAmountFieldProps): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <FieldRow
      label={label}
      value={amount === 0 ? null : formatMoney(amount, currency)}
      onPress={() =>
        openSheet(
          <AmountSheet
            title={label}
            currency={currency}
            initialAmount={amount === 0 ? null : amount}
            presets={presets}
            findError={findError}
            onSubmit={onChange}
            onClear={isOptional ? () => onChange(0) : undefined}
          />,
        )
      }
    />
  );
}
