import type { Session } from '@poker-journal/journal/sessions/session';
import { assessCall } from '@poker-journal/poker/equity/calculation';
import type { SavedCalculation } from '@poker-journal/storage/calculations';
import { useRouter } from 'expo-router';
import CalculatorIcon from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { CardRow } from '../../../ui/cards/PlayingCard.tsx';
import type { SessionProps } from '../../sessions/SessionLoader.tsx';
import type { TimelineItem } from '../../timeline/Timeline.tsx';
import { TimelineRow } from '../../timeline/TimelineRow.tsx';
import { formatEv, formatOpposition, formatShare } from '../calculatorText.ts';
import { useCalculationsQuery } from '../queries.ts';

function CalculationRow({ session, saved }: SessionProps & { saved: SavedCalculation }): ReactNode {
  const router = useRouter();
  const { heroCards, opponentNotations, result } = saved.calculation;
  const assessment = assessCall(saved.calculation);
  return (
    <TimelineRow
      session={session}
      at={saved.at}
      icon={CalculatorIcon}
      iconColor="info"
      title={`${formatShare(result.equity)} equity ${formatOpposition(opponentNotations)}`}
      detail={assessment ? `Call EV ${formatEv(assessment.ev, saved.currency)}` : undefined}
      trailing={<CardRow cards={heroCards} width={24} />}
      onPress={() => router.navigate(`/session/${session.id}/calculation/${saved.id}`)}
    />
  );
}

/** Returns a timeline item for each calculation that was saved to session. */
export function useCalculationTimelineItems(session: Session): TimelineItem[] {
  const calculations = useCalculationsQuery(session) ?? [];
  return calculations.map((saved) => ({
    id: saved.id,
    at: saved.at,
    row: <CalculationRow session={session} saved={saved} />,
  }));
}
