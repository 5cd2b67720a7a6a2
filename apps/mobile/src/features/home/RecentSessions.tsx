import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/controls/Button.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import type { SessionSelection } from '../sessionDetail/useSessionSelection.tsx';
import { SessionRow } from '../sessions/SessionRow.tsx';

interface RecentSessionsProps extends SessionSelection {
  sessions: SessionSummary[];
  areAmountsHidden: boolean;
}

export function RecentSessions({
  sessions,
  areAmountsHidden,
  highlightedSessionId,
  onPressSession,
}: RecentSessionsProps): ReactNode {
  const router = useRouter();
  if (sessions.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Recent sessions"
        trailing={<TextButton label="See all" onPress={() => router.navigate('/sessions')} />}
      />
      <ListPanel>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            isAmountHidden={areAmountsHidden}
            isHighlighted={session.id === highlightedSessionId}
            onPress={() => onPressSession(session.id)}
          />
        ))}
      </ListPanel>
    </>
  );
}
