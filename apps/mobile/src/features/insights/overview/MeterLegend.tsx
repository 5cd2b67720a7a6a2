import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../ui/layout/Row.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, radius, useTheme, type ColorName } from '../../../ui/theme.ts';

interface MeterLegendProps {
  barColor: ColorName;
  barLabel: string;
  markerLabel: string;
}

/** Names the bar and the marker of a Meter. Like a Meter, it is hidden from screen readers. */
export function MeterLegend({ barColor, barLabel, markerLabel }: MeterLegendProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[barColor];
  return (
    <Row aria-hidden gap="lg" style={styles.legend}>
      <Row>
        <View style={[styles.bar, { backgroundColor }]} />
        <Text variant="caption" color="textSecondary">
          {barLabel}
        </Text>
      </Row>
      <Row>
        <View style={styles.marker} />
        <Text variant="caption" color="textSecondary">
          {markerLabel}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: { flexWrap: 'wrap' },
  bar: { width: 16, height: 8, borderRadius: radius.pill },
  marker: { width: 2, height: 14, borderRadius: 1, backgroundColor: colors.text },
}));
