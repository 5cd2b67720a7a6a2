import type { Currency } from '@poker-journal/journal/currency';
import { formatMoney } from '@poker-journal/journal/money';
import { isCallAbovePot, type CallAmounts } from '@poker-journal/poker/equity/calculation';
import type { ReactNode } from 'react';
import { AmountSheet } from '../../ui/amounts/AmountSheet.tsx';
import { Touchable } from '../../ui/controls/Touchable.tsx';
import { ErrorMessage } from '../../ui/ErrorMessage.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../ui/Text.tsx';
import { createStyles, radius, spacing } from '../../ui/theme.ts';

interface CallAmountFieldProps {
  label: string;
  hint: string;
  amount: number | null;
  currency: Currency;
  hasError?: boolean;
  onChange: (amount: number | null) => void;
}

function CallAmountField({
  label,
  hint,
  amount,
  currency,
  hasError,
  onChange,
}: CallAmountFieldProps): ReactNode {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const text = amount === null ? 'Add' : formatMoney(amount, currency);
  const textColor = amount === null ? 'accentText' : 'text';

  function openKeypad(): void {
    openSheet(
      <AmountSheet
        title={label}
        subtitle={hint}
        currency={currency}
        initialAmount={amount}
        onSubmit={onChange}
        onClear={amount === null ? undefined : () => onChange(null)}
      />,
    );
  }

  return (
    <Touchable label={`${label}, ${text}`} onPress={openKeypad} style={styles.field}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <FittedText variant="title" color={hasError ? 'loss' : textColor}>
        {text}
      </FittedText>
    </Touchable>
  );
}

interface CallAmountFieldsProps {
  amounts: CallAmounts;
  currency: Currency;
  onChange: (changes: Partial<CallAmounts>) => void;
}

export function CallAmountFields({
  amounts,
  currency,
  onChange,
}: CallAmountFieldsProps): ReactNode {
  const hasError = isCallAbovePot(amounts);
  return (
    <>
      <Row gap="md">
        <CallAmountField
          label="Pot, with their bet"
          hint="Everything in the middle before you call"
          amount={amounts.potBeforeCall}
          currency={currency}
          hasError={hasError}
          onChange={(potBeforeCall) => onChange({ potBeforeCall })}
        />
        <CallAmountField
          label="To call"
          hint="What it costs you to stay in"
          amount={amounts.callAmount}
          currency={currency}
          onChange={(callAmount) => onChange({ callAmount })}
        />
      </Row>
      {hasError && (
        <ErrorMessage message="The pot includes their bet, so it has to be at least as much as the call." />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
