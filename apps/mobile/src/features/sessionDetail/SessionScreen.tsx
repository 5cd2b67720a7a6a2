import type { ReactNode } from 'react';
import { LiveSessionScreen } from '../liveSession/LiveSessionScreen.tsx';
import { SessionLoader, type SessionProps } from '../sessions/SessionLoader.tsx';
import { SessionDetailScreen } from './SessionDetailScreen.tsx';

function SessionContent({ session }: SessionProps): ReactNode {
  if (session.status === 'live') return <LiveSessionScreen session={session} />;
  return <SessionDetailScreen session={session} />;
}

/** One route serves both states, so a session that another device ends turns into its detail. */
export function SessionScreen({ sessionId }: { sessionId?: string }): ReactNode {
  return <SessionLoader sessionId={sessionId} Content={SessionContent} />;
}
