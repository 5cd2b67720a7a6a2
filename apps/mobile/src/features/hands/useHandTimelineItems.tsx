import { getTimeInSession, type Session } from '@poker-journal/journal/sessions/session';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import { useRouter } from 'expo-router';
import Spade from 'lucide-react-native/icons/spade';
import type { ReactNode } from 'react';
import { CardRow } from '../../ui/cards/PlayingCard.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import type { TimelineItem } from '../timeline/Timeline.tsx';
import { TimelineRow } from '../timeline/TimelineRow.tsx';
import { describeResult } from './descriptions.ts';
import { useHandFormat } from './handFormat.ts';
import { useSessionHandsQuery } from './queries.ts';

function HandTimelineRow({ session, record }: SessionProps & { record: HandRecord }): ReactNode {
  const router = useRouter();
  const format = useHandFormat(record);
  const { play, outcome } = record.hand;
  return (
    <TimelineRow
      session={session}
      at={getTimeInSession(session, record.createdAt)}
      icon={Spade}
      title={describeResult(outcome.result, format)}
      trailing={<CardRow cards={play.heroCards} assumedCards={play.assumedCards} width={26} />}
      onPress={() => router.navigate(`/hand/${record.id}`)}
    />
  );
}

export function useHandTimelineItems(session: Session): TimelineItem[] {
  const records = useSessionHandsQuery(session.id) ?? [];
  return [...records].reverse().map((record) => ({
    id: record.id,
    at: getTimeInSession(session, record.createdAt),
    row: <HandTimelineRow session={session} record={record} />,
  }));
}
