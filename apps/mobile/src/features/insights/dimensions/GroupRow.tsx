import type { Currency } from '@poker-journal/journal/currency';
import type { SessionGroup } from '@poker-journal/journal/insights/groups';
import type { Totals } from '@poker-journal/journal/insights/totals';
import { formatHourlyRate, formatSignedMoney } from '@poker-journal/journal/money';
import { formatCount, formatSignedNumber } from '@poker-journal/journal/numberFormat';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ValueRange } from '../../../ui/charts/valueAxis.ts';
import { Touchable } from '../../../ui/controls/Touchable.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Fill, Row } from '../../../ui/layout/Row.tsx';
import { RowDivider } from '../../../ui/lists/ListPanel.tsx';
import { Meter } from '../../../ui/Meter.tsx';
import { Text } from '../../../ui/Text.tsx';
import { getProfitColor, spacing } from '../../../ui/theme.ts';

interface GroupRowProps {
  group: SessionGroup;
  currency: Currency;
  /** Spans 0 and every group's profit, so that all bars share one scale. */
  profitRange: ValueRange;
  onPress: () => void;
}

function listDetails(totals: Totals, currency: Currency): string[] {
  const { sessionCount, hourlyRate, bigBlindsPerHour } = totals;
  const details = [formatCount(sessionCount, 'session')];
  if (hourlyRate !== null) details.push(formatHourlyRate(hourlyRate, currency));
  if (bigBlindsPerHour !== null) details.push(`${formatSignedNumber(bigBlindsPerHour, 1)} bb/h`);
  return details;
}

export function GroupRow({ group, currency, profitRange, onPress }: GroupRowProps): ReactNode {
  const { profit } = group.totals;
  const profitText = formatSignedMoney(profit, currency);
  const details = listDetails(group.totals, currency);

  function scaleProfit(amount: number): number {
    return (amount - profitRange.min) / Math.max(1, profitRange.max - profitRange.min);
  }

  return (
    <Touchable
      label={[group.label, profitText, ...details].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <RowDivider />
      <View>
        <Row gap="xs">
          <Fill>
            <Text weight="semibold" numberOfLines={2}>
              {group.label}
            </Text>
          </Fill>
          <Text variant="headline" color={getProfitColor(profit)} maxFontSizeMultiplier={1.3}>
            {profitText}
          </Text>
          <Icon icon={ChevronRight} color="textSecondary" size={16} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      <Meter
        start={scaleProfit(Math.min(0, profit))}
        end={scaleProfit(Math.max(0, profit))}
        marker={scaleProfit(0)}
        color={getProfitColor(profit)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, padding: spacing.lg, paddingTop: spacing.md },
});
