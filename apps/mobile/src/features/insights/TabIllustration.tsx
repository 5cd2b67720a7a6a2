import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { Sparkline } from '../../ui/charts/Sparkline.tsx';
import { IllustrationPanel } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { Meter } from '../../ui/Meter.tsx';
import { useTheme } from '../../ui/theme.ts';
import type { InsightsTab } from './insightsTab.ts';

const CURVE_POINTS = [0, 3, 2, 6, 4, 5, 9, 8, 12].map((value) => ({ value }));

/** A miniature of the tab's chart, without figures, for its empty state. */
export function TabIllustration({ tab }: { tab: InsightsTab }): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationPanel>
      {tab === 'overview' && (
        <Sparkline points={CURVE_POINTS} color={colors.profit} width={166} height={84} />
      )}
      {tab === 'dimensions' && (
        <>
          <Meter start={0.35} end={0.55} color="profit" />
          <Meter start={0.35} end={1} color="profit" />
          <Meter start={0.1} end={0.35} color="loss" />
          <Meter start={0.35} end={0.75} color="profit" />
        </>
      )}
      {tab === 'tags' && (
        <>
          <Row>
            <Badge label="Calm" color="profit" />
            <Badge label="Tired" color="loss" />
          </Row>
          <Meter end={0.8} marker={0.55} color="profit" />
          <Meter end={0.3} marker={0.65} color="loss" />
        </>
      )}
    </IllustrationPanel>
  );
}
