import type { ImportedSession } from '@poker-journal/journal/csv/rows/rowSession';
import { formatSignedMoney } from '@poker-journal/journal/money';
import { formatStakesAndGame } from '@poker-journal/journal/sessions/game';
import { formatStartDate } from '@poker-journal/journal/sessions/session';
import { formatDuration } from '@poker-journal/journal/time/duration';
import type { ReactNode } from 'react';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { getProfitColor } from '../../../ui/theme.ts';
import { joinParts } from '../../sessions/sessionText.ts';

const SAMPLE_COUNT = 3;

export function SessionSamples({ sessions }: { sessions: readonly ImportedSession[] }): ReactNode {
  if (sessions.length === 0) return null;
  return (
    <>
      <SectionHeader title="First sessions" subtitle="Compare them with your file." />
      <ListPanel>
        {sessions.slice(0, SAMPLE_COUNT).map((session, index) => (
          <ListRow
            key={index}
            title={formatStartDate(session)}
            subtitle={joinParts(
              session.venueName,
              formatStakesAndGame(session),
              session.durationMs !== null && formatDuration(session.durationMs),
            )}
            value={formatSignedMoney(session.profit, session.currency)}
            valueColor={getProfitColor(session.profit)}
          />
        ))}
      </ListPanel>
    </>
  );
}
