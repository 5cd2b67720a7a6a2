import { formatSignedMoney } from '@poker-journal/journal/money';
import { formatStakesAndGame } from '@poker-journal/journal/sessions/game';
import { getLocalStartTime } from '@poker-journal/journal/sessions/session';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import { formatDate, formatShortWeekday } from '@poker-journal/journal/time/format';
import { toLocalTime } from '@poker-journal/journal/time/localTime';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../ui/FittedText.tsx';
import { Text } from '../../ui/Text.tsx';
import { getProfitColor, spacing } from '../../ui/theme.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { getVenueName, joinParts, useSessionTimeFormatter } from '../sessions/sessionText.ts';

export function SessionHeadline({ session }: SessionProps): ReactNode {
  const { hasStartTime, startedAt, endedAt, profit, currency } = session;
  const formatTime = useSessionTimeFormatter(session);
  const localStartTime = getLocalStartTime(session);

  function formatTimeRange(): string {
    if (endedAt === null) return formatTime(startedAt);
    const endWeekday = formatShortWeekday(toLocalTime(endedAt, session.utcOffsetMinutes));
    const endPrefix = endedAt - startedAt >= DAY_MS ? `${endWeekday} ` : '';
    return `${formatTime(startedAt)} – ${endPrefix}${formatTime(endedAt)}`;
  }

  return (
    <View style={styles.headline}>
      <Text variant="headline">
        {joinParts(getVenueName(session), formatStakesAndGame(session))}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinParts(
          `${formatShortWeekday(localStartTime)}, ${formatDate(localStartTime)}`,
          hasStartTime && formatTimeRange(),
        )}
      </Text>
      {profit !== null && (
        <FittedText variant="display" color={getProfitColor(profit)}>
          {formatSignedMoney(profit, currency)}
        </FittedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2, paddingHorizontal: spacing.xs },
});
