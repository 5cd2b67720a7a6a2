import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useIsWideLayout } from '../../ui/layout/SplitView.tsx';
import { SessionScreen } from './SessionScreen.tsx';

export interface SessionSelection {
  highlightedSessionId?: string;
  onPressSession: (sessionId: string) => void;
}

/** Opens a pressed session in its own screen on a phone, and in detailPane on a tablet. */
export function useSessionSelection(
  sessions: readonly SessionSummary[],
): SessionSelection & { detailPane: ReactNode } {
  const router = useRouter();
  const isWideLayout = useIsWideLayout();
  const [selectedId, setSelectedId] = useState<string>();
  const session = sessions.find(({ id }) => id === selectedId) ?? sessions[0];

  if (!isWideLayout || !session) {
    return { onPressSession: (id) => router.navigate(`/session/${id}`), detailPane: null };
  }
  return {
    highlightedSessionId: session.id,
    onPressSession: setSelectedId,
    detailPane: <SessionScreen sessionId={session.id} />,
  };
}
