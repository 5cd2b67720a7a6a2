import type { ReactNode } from 'react';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { DraftList } from './DraftList.tsx';
import { useDraftsQuery } from './queries.ts';

export function SessionDrafts({ session }: SessionProps): ReactNode {
  return <DraftList drafts={useDraftsQuery({ sessionId: session.id }) ?? []} />;
}
