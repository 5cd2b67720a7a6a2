import { buildMonthCalendar, DAYS_PER_WEEK } from '@poker-journal/journal/insights/calendar';
import { groupSessions } from '@poker-journal/journal/insights/groups';
import { formatSignedMoney } from '@poker-journal/journal/money';
import { formatCount } from '@poker-journal/journal/numberFormat';
import { getWeekdayName } from '@poker-journal/journal/time/format';
import type { InsightsSelection } from '@poker-journal/storage/insights/selection';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/services.ts';
import { IconButton } from '../../../ui/controls/Button.tsx';
import { Fill, Row } from '../../../ui/layout/Row.tsx';
import { Panel } from '../../../ui/Panel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { getProfitColor, spacing } from '../../../ui/theme.ts';
import { CalendarCell } from './CalendarCell.tsx';

function WeekdayLabels({ firstWeekdayIndex }: { firstWeekdayIndex: number }): ReactNode {
  return (
    <View aria-hidden style={styles.week}>
      {Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => (
        <Fill key={columnIndex}>
          <Text variant="micro" color="textSecondary" align="center">
            {getWeekdayName((firstWeekdayIndex + columnIndex) % DAYS_PER_WEEK).slice(0, 3)}
          </Text>
        </Fill>
      ))}
    </View>
  );
}

/** Steps through the months that have a session, from the latest. */
export function CalendarPanel({ sessions, currency }: InsightsSelection): ReactNode {
  const { firstWeekdayIndex } = useServices();
  const months = useMemo(() => groupSessions(sessions, 'month'), [sessions]);
  const [selectedKey, setSelectedKey] = useState<string>();
  const month = months.find(({ key }) => key === selectedKey) ?? months[0];
  if (!month) return null;

  const earlierMonth = months[months.indexOf(month) + 1];
  const laterMonth = months[months.indexOf(month) - 1];
  const weeks = buildMonthCalendar(month.sessions, Number(month.key), firstWeekdayIndex);
  const { profit, sessionCount } = month.totals;

  return (
    <Panel style={styles.panel}>
      <Row gap="xs" style={styles.header}>
        <Fill>
          <Text role="heading" weight="semibold">
            {month.label}
          </Text>
          <Text variant="caption" color="textSecondary">
            <Text variant="caption" weight="semibold" color={getProfitColor(profit)}>
              {formatSignedMoney(profit, currency)}
            </Text>
            {` · ${formatCount(sessionCount, 'session')}`}
          </Text>
        </Fill>
        <IconButton
          icon={ChevronLeft}
          label="Earlier month"
          isDisabled={!earlierMonth}
          onPress={() => setSelectedKey(earlierMonth?.key)}
        />
        <IconButton
          icon={ChevronRight}
          label="Later month"
          isDisabled={!laterMonth}
          onPress={() => setSelectedKey(laterMonth?.key)}
        />
      </Row>
      <WeekdayLabels firstWeekdayIndex={firstWeekdayIndex} />
      <View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, columnIndex) => (
              <Fill key={columnIndex}>{day && <CalendarCell day={day} currency={currency} />}</Fill>
            ))}
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  header: { paddingLeft: spacing.sm },
  week: { flexDirection: 'row' },
});
