import {
  SUBSCRIPTION_PERIODS,
  type SubscriptionPeriod,
} from '@poker-journal/api/subscriptionProducts';
import type { SubscriptionPlan } from '@poker-journal/storage/account/subscriptionPlans';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { Touchable } from '../../ui/controls/Touchable.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, radius, spacing } from '../../ui/theme.ts';
import { PLAN_NAMES } from '../account/accountText.ts';

interface PlanPickerProps {
  plans: SubscriptionPlan[];
  selectedPeriod: SubscriptionPeriod | undefined;
  onSelect: (period: SubscriptionPeriod) => void;
}

export function PlanPicker({ plans, selectedPeriod, onSelect }: PlanPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {plans.map(({ period, displayPrice, savingPercent }) => {
        const isSelected = period === selectedPeriod;
        const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;
        const labelParts = [PLAN_NAMES[period], `${displayPrice} per ${period}`, saving];
        return (
          <Touchable
            key={period}
            role="radio"
            aria-checked={isSelected}
            label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onSelect(period)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <Row gap="xs" style={styles.titleRow}>
              <Text weight="semibold">{PLAN_NAMES[period]}</Text>
              {saving !== null && <Badge label={saving} color="accentText" />}
            </Row>
            <View>
              <FittedText variant="title">{displayPrice}</FittedText>
              <Text variant="caption" color="textSecondary">
                per {period}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Has the size of PlanPicker, so that nothing moves when the prices arrive. */
export function PlanPickerSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading prices" style={styles.group}>
      {SUBSCRIPTION_PERIODS.map((period) => (
        <View key={period} style={styles.card}>
          <Row style={styles.titleRow}>
            <Text weight="semibold">{PLAN_NAMES[period]}</Text>
          </Row>
          <View>
            <View style={styles.pricePlaceholder} />
            <Text variant="caption" color="textSecondary">
              per {period}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accentText },
  titleRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 26,
  },
  pricePlaceholder: {
    width: 80,
    height: 20,
    marginVertical: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.border,
  },
}));
