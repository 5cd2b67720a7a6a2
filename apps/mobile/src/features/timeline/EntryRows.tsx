import { formatMoney } from '@poker-journal/journal/money';
import { calculateStackBefore } from '@poker-journal/journal/sessions/profit';
import type {
  QuickNote,
  Rebuy,
  SessionBreak,
  StackUpdate,
  TagEvent,
} from '@poker-journal/journal/sessions/session';
import { getTag } from '@poker-journal/journal/tags/catalogue';
import { formatDuration } from '@poker-journal/journal/time/duration';
import { useRouter } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { BreakSheet } from './BreakSheet.tsx';
import { EditQuickNoteSheet } from './QuickNoteSheet.tsx';
import { RebuySheet } from './RebuySheet.tsx';
import { StackSheet } from './StackSheet.tsx';
import { TagEventSheet } from './TagEventSheet.tsx';
import { TimelineRow } from './TimelineRow.tsx';

const TAG_TONE_ICONS = {
  positive: { icon: Sparkles, iconColor: 'profit' },
  negative: { icon: Flame, iconColor: 'loss' },
  neutral: { icon: Tag, iconColor: 'text' },
} as const;

export function BuyInRow({ session }: SessionProps): ReactNode {
  const router = useRouter();
  const { buyIn, currency } = session;
  return (
    <TimelineRow
      session={session}
      at={session.hasStartTime ? session.startedAt : null}
      icon={Play}
      title={buyIn === null ? 'Sat down' : `Bought in for ${formatMoney(buyIn, currency)}`}
      onPress={() => router.navigate(`/session/${session.id}/edit`)}
    />
  );
}

export function RebuyRow({ session, rebuy }: SessionProps & { rebuy: Rebuy }): ReactNode {
  const openSheet = useOpenSheet();
  const { currency } = session;
  const { amount, stackAfter } = rebuy;
  return (
    <TimelineRow
      session={session}
      at={rebuy.at}
      icon={Coins}
      iconColor="accentText"
      title={`Rebuy ${formatMoney(amount, currency)}`}
      detail={
        stackAfter === null
          ? undefined
          : `stack ${formatMoney(calculateStackBefore(amount, stackAfter), currency)} → ${formatMoney(stackAfter, currency)}`
      }
      onPress={() => openSheet(<RebuySheet session={session} rebuy={rebuy} />)}
    />
  );
}

export function StackRow({ session, update }: SessionProps & { update: StackUpdate }): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <TimelineRow
      session={session}
      at={update.at}
      icon={Layers}
      title={`Stack ${formatMoney(update.stack, session.currency)}`}
      onPress={() => openSheet(<StackSheet session={session} update={update} />)}
    />
  );
}

export function TagRow({ session, event }: SessionProps & { event: TagEvent }): ReactNode {
  const openSheet = useOpenSheet();
  const tag = getTag(event.tagId);
  return (
    <TimelineRow
      {...TAG_TONE_ICONS[tag.tone]}
      session={session}
      at={event.at}
      title={tag.label}
      onPress={() => openSheet(<TagEventSheet session={session} event={event} />)}
    />
  );
}

export function QuickNoteRow({ session, note }: SessionProps & { note: QuickNote }): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <TimelineRow
      session={session}
      at={note.at}
      icon={StickyNote}
      iconColor="info"
      title={note.text}
      titleLineCount={4}
      onPress={() => openSheet(<EditQuickNoteSheet session={session} note={note} />)}
    />
  );
}

export function BreakRow({
  session,
  sessionBreak,
}: SessionProps & { sessionBreak: SessionBreak }): ReactNode {
  const openSheet = useOpenSheet();
  const { startedAt, endedAt } = sessionBreak;
  return (
    <TimelineRow
      session={session}
      at={startedAt}
      icon={Coffee}
      title="Break"
      detail={endedAt === null ? 'the clock is paused' : formatDuration(endedAt - startedAt)}
      onPress={() => openSheet(<BreakSheet session={session} sessionBreak={sessionBreak} />)}
    />
  );
}
