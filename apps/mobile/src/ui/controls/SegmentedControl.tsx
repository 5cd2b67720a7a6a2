import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/services.ts';
import { Text } from '../Text.tsx';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../theme.ts';
import { Touchable } from './Touchable.tsx';

/** More segments than this are sized by their labels, so that no word wraps. */
const MAX_EQUAL_SEGMENT_COUNT = 2;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Set inside a Panel or a sheet, where the default track would be invisible. */
  isOnSurface?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isOnSurface = false,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const hasEqualWidths = options.length <= MAX_EQUAL_SEGMENT_COUNT;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, isOnSurface && styles.insetTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.target, hasEqualWidths && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.small + 3, backgroundColor: colors.surface },
  insetTrack: { backgroundColor: colors.background },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  equalTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.small,
  },
  selectedSegment: { backgroundColor: colors.border },
  label: { fontSize: 14 },
}));
