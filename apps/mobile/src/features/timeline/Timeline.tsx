import type { Session } from '@poker-journal/journal/sessions/session';
import { Fragment, type ReactNode } from 'react';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { useCalculationTimelineItems } from '../calculator/saved/useCalculationTimelineItems.tsx';
import { useHandTimelineItems } from '../hands/useHandTimelineItems.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { BreakRow, BuyInRow, QuickNoteRow, RebuyRow, StackRow, TagRow } from './EntryRows.tsx';

export interface TimelineItem {
  id: string;
  /** Null for an entry that was added after the session. */
  at: number | null;
  row: ReactNode;
}

function listEntryItems(session: Session): TimelineItem[] {
  return [
    ...session.rebuys.map((rebuy) => ({
      ...rebuy,
      row: <RebuyRow session={session} rebuy={rebuy} />,
    })),
    ...session.stackUpdates.map((update) => ({
      ...update,
      row: <StackRow session={session} update={update} />,
    })),
    ...session.tagEvents.map((event) => ({
      ...event,
      row: <TagRow session={session} event={event} />,
    })),
    ...session.quickNotes.map((note) => ({
      ...note,
      row: <QuickNoteRow session={session} note={note} />,
    })),
    ...session.breaks.map((sessionBreak) => ({
      id: sessionBreak.id,
      at: sessionBreak.startedAt,
      row: <BreakRow session={session} sessionBreak={sessionBreak} />,
    })),
  ];
}

function getSortTime({ at }: TimelineItem): number {
  return at ?? Number.MAX_SAFE_INTEGER;
}

/** Everything logged in a session: latest first while it is live, in playing order afterwards. */
export function Timeline({ session }: SessionProps): ReactNode {
  const calculationItems = useCalculationTimelineItems(session);
  const handItems = useHandTimelineItems(session);
  const entryItems = [...handItems, ...listEntryItems(session), ...calculationItems].sort(
    (a, b) => getSortTime(a) - getSortTime(b),
  );
  const buyInItem = { id: session.id, row: <BuyInRow session={session} /> };
  const items = [buyInItem, ...entryItems];
  if (session.status === 'live') items.reverse();

  return (
    <ListPanel>
      {items.map(({ id, row }) => (
        <Fragment key={id}>{row}</Fragment>
      ))}
    </ListPanel>
  );
}
