import type { Currency } from '@poker-journal/journal/currency';
import { buildProfitCurve } from '@poker-journal/journal/insights/profitCurve';
import { calculateTotals } from '@poker-journal/journal/insights/totals';
import { formatHourlyRate, formatSignedMoney } from '@poker-journal/journal/money';
import { formatCount } from '@poker-journal/journal/numberFormat';
import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { formatDuration } from '@poker-journal/journal/time/duration';
import { formatMonth } from '@poker-journal/journal/time/format';
import type { LocalTime } from '@poker-journal/journal/time/localTime';
import { ARE_AMOUNTS_HIDDEN } from '@poker-journal/storage/preferences';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveLocalValue } from '../../data/localValues.ts';
import { Sparkline } from '../../ui/charts/Sparkline.tsx';
import { IconButton } from '../../ui/controls/Button.tsx';
import { Chip } from '../../ui/controls/Chip.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../ui/Text.tsx';
import { getProfitColor, spacing, useTheme } from '../../ui/theme.ts';
import { CurrencySheet } from '../currency/CurrencySheet.tsx';
import { useDefaultCurrency } from '../currency/useDefaultCurrency.ts';
import { HIDDEN_AMOUNT, joinParts } from '../sessions/sessionText.ts';
import { SyncBadge } from '../sync/SyncBadge.tsx';

interface MonthSummaryProps {
  localNow: LocalTime;
  /** The month's sessions in every currency. */
  sessions: SessionSummary[];
  /** Most recently played first. */
  currencies: Currency[];
  areAmountsHidden: boolean;
}

export function MonthSummary({
  localNow,
  sessions,
  currencies,
  areAmountsHidden,
}: MonthSummaryProps): ReactNode {
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const saveAreAmountsHidden = useSaveLocalValue(ARE_AMOUNTS_HIDDEN);
  const defaultCurrency = useDefaultCurrency();
  const [selectedCurrency, setSelectedCurrency] = useState<Currency>();
  const currency =
    currencies.find((code) => code === selectedCurrency) ?? currencies[0] ?? defaultCurrency;
  const currencySessions = sessions.filter((session) => session.currency === currency);
  const { profit, sessionCount, durationMs, hourlyRate } = calculateTotals(currencySessions);

  function openCurrencySheet(): void {
    openSheet(
      <CurrencySheet
        currencies={currencies}
        selectedCurrency={currency}
        onSelect={setSelectedCurrency}
      />,
    );
  }

  return (
    <View style={styles.summary}>
      <Row gap="xs">
        <Fill>
          <Text role="heading" color="textSecondary">
            {formatMonth(localNow)} profit
          </Text>
        </Fill>
        <IconButton
          icon={areAmountsHidden ? EyeOff : Eye}
          label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
          color="textSecondary"
          onPress={() => saveAreAmountsHidden(!areAmountsHidden)}
        />
        {currencies.length > 1 && (
          <Chip
            label={currency}
            accessibilityLabel={`Currency, ${currency}`}
            trailingIcon={ChevronDown}
            onPress={openCurrencySheet}
          />
        )}
      </Row>
      <Row>
        <Fill>
          <FittedText
            variant="display"
            color={areAmountsHidden ? 'textSecondary' : getProfitColor(profit)}
          >
            {areAmountsHidden ? HIDDEN_AMOUNT : formatSignedMoney(profit, currency)}
          </FittedText>
        </Fill>
        {!areAmountsHidden && sessionCount > 1 && (
          <Sparkline
            points={buildProfitCurve(currencySessions)}
            color={profit < 0 ? colors.loss : colors.profit}
            width={120}
            height={54}
          />
        )}
      </Row>
      <Row>
        <Fill>
          <Text variant="caption" color="textSecondary">
            {joinParts(
              sessionCount === 0
                ? 'No results yet this month'
                : formatCount(sessionCount, 'session'),
              durationMs > 0 && formatDuration(durationMs),
              hourlyRate !== null && !areAmountsHidden && formatHourlyRate(hourlyRate, currency),
            )}
          </Text>
        </Fill>
        <SyncBadge />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.xs, paddingTop: spacing.sm },
});
