import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { createStyles, radius, useTheme, type ColorName } from './theme.ts';

/** start, end and marker are fractions of the track, clamped to [0, 1]. */
interface MeterProps {
  start?: number;
  end: number;
  color: ColorName;
  marker?: number;
}

function toPercentage(fraction: number): DimensionValue {
  return `${Math.min(Math.max(fraction, 0), 1) * 100}%`;
}

/** A decorative horizontal bar. The text beside it carries the values. */
export function Meter({ start = 0, end, color, marker }: MeterProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          { left: toPercentage(start), right: toPercentage(1 - end), backgroundColor },
        ]}
      />
      {marker !== undefined && <View style={[styles.marker, { left: toPercentage(marker) }]} />}
    </View>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Meter end={fraction} color="accent" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
