import type { Overview } from '@poker-journal/journal/insights/overview';
import type { SessionResult } from '@poker-journal/journal/insights/sessionResult';
import { formatSignedMoney } from '@poker-journal/journal/money';
import { formatStartDate } from '@poker-journal/journal/sessions/session';
import { useRouter } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { ListRow, type ListRowProps } from '../../../ui/lists/ListRow.tsx';
import { getProfitColor } from '../../../ui/theme.ts';

interface ExtremeSessionRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'iconColor'> {
  session: SessionResult;
}

function ExtremeSessionRow({ session, ...rowProps }: ExtremeSessionRowProps): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      {...rowProps}
      subtitle={formatStartDate(session)}
      value={formatSignedMoney(session.profit, session.currency)}
      valueColor={getProfitColor(session.profit)}
      onPress={() => router.navigate(`/session/${session.id}`)}
    />
  );
}

/** Renders nothing while every session has the same result. */
export function ExtremeSessions({ overview }: { overview: Overview }): ReactNode {
  const { bestSession, worstSession } = overview;
  if (bestSession === worstSession) return null;
  return (
    <ListPanel>
      <ExtremeSessionRow
        title="Best session"
        icon={Trophy}
        iconColor="accentText"
        session={bestSession}
      />
      <ExtremeSessionRow
        title="Worst session"
        icon={TrendingDown}
        iconColor="textSecondary"
        session={worstSession}
      />
    </ListPanel>
  );
}
