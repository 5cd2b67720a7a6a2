import { formatPercent } from '@poker-journal/journal/numberFormat';
import type { BettingMetrics } from '@poker-journal/poker/hand/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Meter } from '../../ui/Meter.tsx';
import { StatGrid } from '../../ui/StatGrid.tsx';
import { spacing } from '../../ui/theme.ts';

interface DecisionStatsProps {
  /** equity is absent while it is being calculated. */
  metrics: BettingMetrics & { equity?: number };
  /** Drops the red and green, which would read as a verdict that random hands cannot support. */
  isNeutral?: boolean;
}

function formatShare(share: number | null): string | null {
  return share === null ? null : formatPercent(share, 1);
}

/** The four metrics of one decision. Facing a bet, a meter compares equity with the pot odds. */
export function DecisionStats({ metrics, isNeutral = false }: DecisionStatsProps): ReactNode {
  const { street, equity, potOdds, mdf, spr } = metrics;
  const isBelowPotOdds = equity !== undefined && potOdds !== null && equity < potOdds;
  const isAfterFlop = street === 'turn' || street === 'river';
  const verdictColor = isBelowPotOdds ? 'loss' : 'profit';
  return (
    <View style={styles.stats}>
      <StatGrid
        columnCount={4}
        stats={[
          {
            label: 'Equity',
            value: equity === undefined ? '…' : formatPercent(equity),
            color: isBelowPotOdds && !isNeutral ? 'loss' : 'text',
          },
          { label: 'Pot odds', value: formatShare(potOdds) },
          { label: 'MDF', value: formatShare(mdf) },
          { label: isAfterFlop ? 'Flop SPR' : 'SPR', value: spr?.toFixed(1) ?? null },
        ]}
      />
      {potOdds !== null && (
        <Meter end={equity ?? 0} marker={potOdds} color={isNeutral ? 'info' : verdictColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: spacing.md },
});
