import { formatMoney, formatSignedMoney } from '@poker-journal/journal/money';
import { formatBlinds } from '@poker-journal/journal/sessions/game';
import { calculateProfit } from '@poker-journal/journal/sessions/profit';
import {
  formatStartDate,
  toSessionInput,
  type Session,
  type SessionInput,
} from '@poker-journal/journal/sessions/session';
import { getTag } from '@poker-journal/journal/tags/catalogue';
import { formatDuration, MINUTE_MS } from '@poker-journal/journal/time/duration';
import { formatClockTime } from '@poker-journal/journal/time/format';
import { toLocalTime } from '@poker-journal/journal/time/localTime';
import {
  buildReviewedSession,
  listNewTagIds,
  type ReviewForm,
} from '@poker-journal/journal/voice/reviewForm';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services/services.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { ListPanel, RowDivider } from '../../../ui/lists/ListPanel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';

const NO_VALUE = 'None';

/** Returns the text of each value that a review can change, by row label. */
function formatValues(
  input: SessionInput,
  rebuyTotal: number,
  uses24HourClock: boolean,
): Record<string, string | null> {
  const { currency, buyIn, cashOut, endedAt, statedMinutes } = input;
  const profit = calculateProfit(input, rebuyTotal);
  const formatTime = (instant: number): string =>
    formatClockTime(toLocalTime(instant, input.utcOffsetMinutes), uses24HourClock);
  return {
    Venue: input.venueName || null,
    Blinds: formatBlinds(input) || null,
    'Total buy-in': buyIn === null ? null : formatMoney(buyIn + rebuyTotal, currency),
    'Cash-out': cashOut === null ? null : formatMoney(cashOut, currency),
    Profit: profit === null ? null : formatSignedMoney(profit, currency),
    Date: formatStartDate(input),
    Started: input.hasStartTime ? formatTime(input.startedAt) : null,
    Ended: endedAt === null ? null : formatTime(endedAt),
    'Time played': statedMinutes === null ? null : formatDuration(statedMinutes * MINUTE_MS),
  };
}

interface ComparisonRowProps {
  label: string;
  oldValue: string | null;
  newValue: string | null;
}

function ComparisonRow({ label, oldValue, newValue }: ComparisonRowProps): ReactNode {
  if (newValue === null) return null;
  const isChanged = oldValue !== newValue;
  const description = isChanged
    ? `${oldValue ?? NO_VALUE} becomes ${newValue}`
    : `stays ${newValue}`;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${description}`}
      gap="md"
      style={styles.row}
    >
      <RowDivider />
      <Text color="textSecondary">{label}</Text>
      <Row style={styles.values}>
        {isChanged && oldValue !== null && (
          <>
            <Text color="textSecondary" align="right" style={[styles.value, styles.oldValue]}>
              {oldValue}
            </Text>
            <Icon icon={ArrowRight} color="textSecondary" size={14} />
          </>
        )}
        <Text
          weight={isChanged ? 'semibold' : 'regular'}
          color={isChanged ? 'accentText' : 'text'}
          align="right"
          style={styles.value}
        >
          {newValue}
        </Text>
      </Row>
    </Row>
  );
}

interface SessionComparisonProps {
  session: Session;
  form: ReviewForm;
}

/** Shows session's values before and after form is applied. */
export function SessionComparison({ session, form }: SessionComparisonProps): ReactNode {
  const { uses24HourClock } = useServices();
  const oldValues = formatValues(toSessionInput(session), session.rebuyTotal, uses24HourClock);
  const newValues = formatValues(
    buildReviewedSession(form, session),
    session.rebuyTotal,
    uses24HourClock,
  );
  const newTagLabels = listNewTagIds(form, session).map((tagId) => getTag(tagId).label);

  return (
    <ListPanel>
      {Object.entries(newValues).map(([label, newValue]) => (
        <ComparisonRow
          key={label}
          label={label}
          oldValue={oldValues[label] ?? null}
          newValue={newValue}
        />
      ))}
      <ComparisonRow label="New tags" oldValue={null} newValue={newTagLabels.join(', ') || null} />
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  values: { flex: 1, flexWrap: 'wrap', justifyContent: 'flex-end' },
  value: { flexShrink: 1 },
  oldValue: { textDecorationLine: 'line-through' },
});
