import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../../ui/lists/ListRow.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { joinParts, useSessionTimeFormatter } from '../sessions/sessionText.ts';

interface TimelineRowProps extends SessionProps, Omit<ListRowProps, 'subtitle'> {
  at: number | null;
  /** Follows the time in the subtitle. */
  detail?: string;
}

export function TimelineRow({ session, at, detail, ...rowProps }: TimelineRowProps): ReactNode {
  const formatTime = useSessionTimeFormatter(session);
  const subtitle = joinParts(at !== null && formatTime(at), detail);
  return <ListRow trailing={null} {...rowProps} subtitle={subtitle} />;
}
