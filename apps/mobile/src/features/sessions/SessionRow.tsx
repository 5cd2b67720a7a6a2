import { formatHourlyRate, formatSignedMoney } from '@poker-journal/journal/money';
import { formatStakesAndGame } from '@poker-journal/journal/sessions/game';
import { calculateHourlyRate } from '@poker-journal/journal/sessions/profit';
import { getLocalStartTime, type SessionSummary } from '@poker-journal/journal/sessions/session';
import { formatDuration } from '@poker-journal/journal/time/duration';
import { formatMonthAndYear, formatShortWeekday } from '@poker-journal/journal/time/format';
import type { LocalTime } from '@poker-journal/journal/time/localTime';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { ListRow, MAX_UNFITTED_AMOUNT_LENGTH, type ListRowProps } from '../../ui/lists/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { getProfitColor } from '../../ui/theme.ts';
import { getVenueName, HIDDEN_AMOUNT, joinParts } from './sessionText.ts';

function DayLabel({ localTime }: { localTime: LocalTime }): ReactNode {
  return (
    <View style={styles.day}>
      <Text variant="micro" color="textSecondary">
        {formatShortWeekday(localTime).toUpperCase()}
      </Text>
      <Text variant="headline" maxFontSizeMultiplier={1.4}>
        {new Date(localTime).getUTCDate()}
      </Text>
    </View>
  );
}

/** Returns the profit, then the hourly rate, as far as each is known. */
function listResultTexts(session: SessionSummary): string[] {
  const { profit, currency } = session;
  const hourlyRate = calculateHourlyRate(session);
  return [
    profit === null ? null : formatSignedMoney(profit, currency),
    hourlyRate === null ? null : formatHourlyRate(hourlyRate, currency),
  ].filter((text) => text !== null);
}

function SessionResult({ session }: { session: SessionSummary }): ReactNode {
  const [profitText = '', rateText] = listResultTexts(session);
  if (session.status === 'live') return <Badge label="Live" color="profit" hasDot />;
  const isLong = profitText.length > MAX_UNFITTED_AMOUNT_LENGTH;
  const AmountText = isLong ? FittedText : Text;
  return (
    <View style={[styles.result, isLong && styles.longResult]}>
      <AmountText
        variant="headline"
        color={getProfitColor(session.profit)}
        align="right"
        maxFontSizeMultiplier={1.3}
      >
        {profitText}
      </AmountText>
      {rateText !== undefined && (
        <AmountText
          variant="caption"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={1.3}
        >
          {rateText}
        </AmountText>
      )}
    </View>
  );
}

interface SessionRowProps extends Partial<ListRowProps> {
  session: SessionSummary;
  isAmountHidden?: boolean;
}

export function SessionRow({
  session,
  isAmountHidden = false,
  ...rowProps
}: SessionRowProps): ReactNode {
  const { status, durationMs } = session;
  const localStartTime = getLocalStartTime(session);
  const venueName = getVenueName(session);
  const subtitle = joinParts(
    formatStakesAndGame(session),
    durationMs !== null && formatDuration(durationMs),
  );
  const label = joinParts(
    `${formatShortWeekday(localStartTime)} ${new Date(localStartTime).getUTCDate()}`,
    venueName,
    subtitle,
    status === 'live' && 'Live',
    ...(isAmountHidden ? [] : listResultTexts(session)),
  );

  return (
    <ListRow
      title={venueName}
      titleLineCount={1}
      subtitle={subtitle}
      label={label}
      accessibilityHint={formatMonthAndYear(localStartTime)}
      leading={<DayLabel localTime={localStartTime} />}
      trailing={
        isAmountHidden ? (
          <Text variant="headline" color="textSecondary">
            {HIDDEN_AMOUNT}
          </Text>
        ) : (
          <SessionResult session={session} />
        )
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', minWidth: 36 },
  result: { gap: 1 },
  longResult: { flex: 1 },
});
