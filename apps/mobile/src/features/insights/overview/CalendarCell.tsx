import type { Currency } from '@poker-journal/journal/currency';
import type { CalendarDay } from '@poker-journal/journal/insights/calendar';
import { formatCompactMagnitude, formatSignedMoney } from '@poker-journal/journal/money';
import { getSignPrefix } from '@poker-journal/journal/numberFormat';
import { formatMonthAndDay } from '@poker-journal/journal/time/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../ui/controls/Touchable.tsx';
import { FittedText } from '../../../ui/FittedText.tsx';
import { Text } from '../../../ui/Text.tsx';
import {
  applyOpacity,
  getProfitColor,
  MIN_TOUCH_SIZE,
  radius,
  useTheme,
} from '../../../ui/theme.ts';
import { useOpenGroup } from '../useOpenGroup.ts';

interface CalendarCellProps {
  day: CalendarDay;
  currency: Currency;
}

export function CalendarCell({
  day: { dayStart, dayOfMonth, group },
  currency,
}: CalendarCellProps): ReactNode {
  const { colors } = useTheme();
  const openGroup = useOpenGroup('day');
  const dayLabel = (
    <Text
      variant="caption"
      color={group ? 'text' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={1.4}
    >
      {dayOfMonth}
    </Text>
  );
  if (!group) {
    return (
      <View aria-hidden style={styles.tile}>
        {dayLabel}
      </View>
    );
  }

  const { profit } = group.totals;
  const profitText = getSignPrefix(profit) + formatCompactMagnitude(profit, currency);
  const color = getProfitColor(profit);
  return (
    <Touchable
      label={`${formatMonthAndDay(dayStart)}, ${formatSignedMoney(profit, currency)}`}
      onPress={() => openGroup(group)}
    >
      <View style={[styles.tile, { backgroundColor: applyOpacity(colors[color], 0.12) }]}>
        {dayLabel}
        <FittedText variant="micro" color={color} align="center">
          {profitText}
        </FittedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: MIN_TOUCH_SIZE, margin: 2, paddingVertical: 6, borderRadius: radius.small },
});
