import { formatMoney, formatSignedMoney } from '@poker-journal/journal/money';
import { listBuyInPresets } from '@poker-journal/journal/sessions/presets';
import { calculateProfit } from '@poker-journal/journal/sessions/profit';
import type { ReactNode } from 'react';
import { AmountSheet } from '../../ui/amounts/AmountSheet.tsx';
import { Figure } from '../../ui/Figure.tsx';
import { FieldRow } from '../../ui/lists/FieldRow.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { getProfitColor } from '../../ui/theme.ts';
import type { SessionFormProps } from './useSessionForm.ts';

interface AmountFieldProps extends SessionFormProps {
  field: 'buyIn' | 'cashOut' | 'importedProfit';
  label: string;
}

export function AmountField({ form, field, label }: AmountFieldProps): ReactNode {
  const openSheet = useOpenSheet();
  const { currency, bigBlind, [field]: amount } = form.input;
  const isProfit = field === 'importedProfit';
  const formatValue = isProfit ? formatSignedMoney : formatMoney;

  const sheet = (
    <AmountSheet
      title={label}
      currency={currency}
      initialAmount={amount}
      presets={field === 'buyIn' ? listBuyInPresets(bigBlind) : []}
      isSigned={isProfit}
      onSubmit={(nextAmount) => form.updateInput({ [field]: nextAmount })}
      onClear={isProfit ? () => form.updateInput({ importedProfit: null }) : undefined}
    />
  );

  return (
    <FieldRow
      label={label}
      value={amount === null ? null : formatValue(amount, currency)}
      error={form.getError(field)}
      onPress={() => openSheet(sheet)}
    />
  );
}

interface ProfitPreviewProps extends SessionFormProps {
  label?: string;
  rebuyTotal: number;
}

export function ProfitPreview({
  form: { input },
  label = 'Profit',
  rebuyTotal,
}: ProfitPreviewProps): ReactNode {
  const profit = calculateProfit(input, rebuyTotal);
  return (
    <Figure
      label={label}
      value={formatSignedMoney(profit ?? 0, input.currency)}
      color={profit === null ? 'textSecondary' : getProfitColor(profit)}
    />
  );
}
