import { hasProfitMismatch } from '@poker-journal/journal/csv/csvImport';
import type { ImportedSession } from '@poker-journal/journal/csv/rows/rowSession';
import { formatCount } from '@poker-journal/journal/numberFormat';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileX from 'lucide-react-native/icons/file-x';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/Notice.tsx';
import { useNow } from '../../../ui/useNow.ts';
import { ImportTotalsPanel } from './ImportTotalsPanel.tsx';

interface ImportSummaryProps {
  newSessions: readonly ImportedSession[];
  duplicateCount: number;
  skippedCount: number;
}

export function ImportSummary({
  newSessions,
  duplicateCount,
  skippedCount,
}: ImportSummaryProps): ReactNode {
  const now = useNow(DAY_MS);
  const mismatchCount = newSessions.filter(hasProfitMismatch).length;
  // A day's margin covers a file from another time zone.
  const futureCount = newSessions.filter(({ startedAt }) => startedAt > now + DAY_MS).length;
  return (
    <>
      {newSessions.length > 0 && (
        <ImportTotalsPanel sessions={newSessions} skippedCount={skippedCount} />
      )}
      {newSessions.length + duplicateCount === 0 && (
        <Notice
          icon={FileX}
          color="loss"
          title="No sessions found"
          message="Check the reasons and the columns below."
        />
      )}
      {duplicateCount > 0 && (
        <Notice
          icon={CopyCheck}
          color="info"
          title={`You already have ${formatCount(duplicateCount, 'session')} from this file`}
          message="Nothing in your journal or in Recently deleted is added twice."
        />
      )}
      {futureCount > 0 && (
        <Notice
          icon={CalendarDays}
          color="accentText"
          title={`${formatCount(futureCount, 'session is', 'sessions are')} dated in the future`}
          message="Check the dates before you import."
        />
      )}
      {mismatchCount > 0 && (
        <Notice
          icon={Info}
          color="info"
          title={`Using the file’s profit for ${formatCount(mismatchCount, 'session')}`}
          message="It differs from cash-out minus buy-ins, as it does with staking or expenses."
        />
      )}
    </>
  );
}
