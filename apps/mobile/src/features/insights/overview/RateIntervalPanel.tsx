import type { Currency } from '@poker-journal/journal/currency';
import {
  CONFIDENCE_LEVEL,
  type RateInterval,
  type RateVerdict,
} from '@poker-journal/journal/insights/rateEstimate';
import { formatRoundedSignedMoney } from '@poker-journal/journal/money';
import { formatPercent } from '@poker-journal/journal/numberFormat';
import type { ReactNode } from 'react';
import { Meter } from '../../../ui/Meter.tsx';
import { Panel } from '../../../ui/Panel.tsx';
import { Text } from '../../../ui/Text.tsx';
import type { ColorName } from '../../../ui/theme.ts';
import { MeterLegend } from './MeterLegend.tsx';

/** The fraction of the track left empty at each end. */
const TRACK_MARGIN = 0.12;

const VERDICTS: Record<RateVerdict, { answer: string; color: ColorName }> = {
  winning: { answer: 'Yes, by more than luck explains.', color: 'profit' },
  probablyWinning: { answer: 'Probably, but it is early.', color: 'profit' },
  unclear: { answer: 'Too early to tell.', color: 'info' },
  probablyLosing: { answer: 'Probably not, but it is early.', color: 'loss' },
  losing: { answer: 'Not so far.', color: 'loss' },
};

interface IntervalProps {
  interval: RateInterval;
  currency: Currency;
}

function IntervalSummary({ interval: { low, high, verdict }, currency }: IntervalProps): ReactNode {
  const { answer, color } = VERDICTS[verdict];
  const bounds = [low, high].map((rate) => formatRoundedSignedMoney(rate, currency)).join(' and ');
  const min = Math.min(0, low);
  const span = Math.max(0, high) - min;

  function scaleRate(rate: number): number {
    return TRACK_MARGIN + ((rate - min) / span) * (1 - 2 * TRACK_MARGIN);
  }

  return (
    <>
      <Text color="textSecondary">
        {answer} Your true rate is likely between {bounds} an hour.
      </Text>
      <Meter start={scaleRate(low)} end={scaleRate(high)} marker={scaleRate(0)} color={color} />
      <MeterLegend
        barColor={color}
        barLabel={`${formatPercent(CONFIDENCE_LEVEL)} range`}
        markerLabel="Break-even"
      />
    </>
  );
}

interface RateIntervalPanelProps {
  interval: RateInterval | null;
  currency: Currency;
}

export function RateIntervalPanel({ interval, currency }: RateIntervalPanelProps): ReactNode {
  return (
    <Panel>
      <Text role="heading" weight="semibold">
        Are you a winning player?
      </Text>
      {interval ? (
        <IntervalSummary interval={interval} currency={currency} />
      ) : (
        <Text color="textSecondary">
          Too early to tell. Log a few more sessions, with how long you played, to get a range for
          your true hourly rate.
        </Text>
      )}
    </Panel>
  );
}
