import { formatPeriod } from '@poker-journal/journal/time/period';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../ui/controls/Chip.tsx';
import { Touchable } from '../../../ui/controls/Touchable.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../../ui/theme.ts';
import { PeriodSheet } from '../../filters/PeriodSheet.tsx';
import {
  CurrencyFilterSheet,
  GROUP_FILTERS,
  GroupFilterSheet,
  type FilterProps,
  type GroupFilterProps,
} from './filterSheets.tsx';

export function PeriodAndCurrencyFilters(props: FilterProps): ReactNode {
  const { filter, currency, onChange } = props;
  const openSheet = useOpenSheet();
  const periodLabel = formatPeriod(filter.period);
  const hasPeriod = filter.period.kind !== 'allTime';
  return (
    <Row style={styles.chips}>
      <Chip
        label={periodLabel}
        accessibilityLabel={`Period, ${periodLabel}`}
        isSelected={hasPeriod}
        trailingIcon={hasPeriod ? undefined : ChevronDown}
        onPress={() =>
          openSheet(
            <PeriodSheet period={filter.period} onSelect={(period) => onChange({ period })} />,
          )
        }
      />
      <Chip
        label={currency}
        accessibilityLabel={`Currency, ${currency}`}
        trailingIcon={ChevronDown}
        onPress={() => openSheet(<CurrencyFilterSheet {...props} />)}
      />
    </Row>
  );
}

function GroupFilterButton(props: GroupFilterProps): ReactNode {
  const openSheet = useOpenSheet();
  const { title, unsetLabel } = GROUP_FILTERS[props.grouping];
  const selectedGroup = props.filter[props.grouping];
  const label = selectedGroup?.label ?? unsetLabel;
  const color = selectedGroup ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      label={`${title}, ${label}`}
      onPress={() => openSheet(<GroupFilterSheet {...props} />)}
      style={styles.button}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      <Icon icon={ChevronDown} color={color} size={15} />
    </Touchable>
  );
}

export function GameAndStakesFilters(props: FilterProps): ReactNode {
  return (
    <Row style={styles.buttons}>
      <GroupFilterButton {...props} grouping="game" />
      <GroupFilterButton {...props} grouping="stakes" />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexWrap: 'wrap' },
  // The touch targets take the place of the screen's gaps above and below.
  buttons: { marginVertical: -spacing.md },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
