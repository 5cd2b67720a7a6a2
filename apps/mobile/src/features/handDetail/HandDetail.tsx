import { formatStartDate } from '@poker-journal/journal/sessions/session';
import { listPlayedStreets } from '@poker-journal/poker/hand/frames';
import { listBettingMetrics } from '@poker-journal/poker/hand/metrics';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { AnalysisSection } from '../analysis/AnalysisSection.tsx';
import { AnalyzeButton } from '../analysis/AnalyzeButton.tsx';
import { describeOpponents, describeTable } from '../hands/descriptions.ts';
import { DraftList } from '../hands/DraftList.tsx';
import { useHandFormat } from '../hands/handFormat.ts';
import { useDraftsQuery, useHandMetricsQuery } from '../hands/queries.ts';
import { ResultCard } from '../hands/ResultCard.tsx';
import { joinParts } from '../sessions/sessionText.ts';
import { HandReplay } from './HandReplay.tsx';
import { NotesPanel } from './NotesPanel.tsx';
import { OutcomePanel } from './OutcomePanel.tsx';
import { StreetPanel } from './StreetPanel.tsx';
import { useHandActions } from './useHandActions.ts';

function StreetByStreet({ record }: { record: HandRecord }): ReactNode {
  const format = useHandFormat(record);
  const { play } = record.hand;
  const metrics = useHandMetricsQuery(record) ?? listBettingMetrics(play);
  return (
    <>
      <SectionHeader
        title="Street by street"
        subtitle={[describeTable(format), ...describeOpponents(play, format)].join(' · ')}
      />
      {listPlayedStreets(play).map((playedStreet) => (
        <StreetPanel
          key={playedStreet.street}
          playedStreet={playedStreet}
          assumedCards={play.assumedCards}
          metrics={metrics}
          format={format}
        />
      ))}
      <OutcomePanel hand={record.hand} format={format} />
      {play.assumedCards.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          Faded cards and suits are assumed.
        </Text>
      )}
    </>
  );
}

export function HandDetail({ record }: { record: HandRecord }): ReactNode {
  const format = useHandFormat(record);
  const drafts = useDraftsQuery({ id: record.id }) ?? [];
  const { editHand, addActions, shareHand, confirmDelete } = useHandActions(record);
  const { play, outcome } = record.hand;
  const hasActions = play.actions.length > 0;

  return (
    <Screen
      header={
        <Header
          title={record.session.venue?.name ?? 'Hand'}
          subtitle={formatStartDate(record.session)}
          trailing={
            <>
              <IconButton icon={Pencil} label="Edit hand" onPress={editHand} />
              <IconButton icon={Share} label="Share hand" onPress={shareHand} />
            </>
          }
        />
      }
      footer={
        <>
          <AnalyzeButton record={record} />
          {!hasActions && <Button label="Add the actions" onPress={addActions} />}
        </>
      }
    >
      <DraftList drafts={drafts} />
      {hasActions ? (
        <HandReplay key={record.version} hand={record.hand} format={format} />
      ) : (
        <ResultCard
          play={play}
          result={outcome.result}
          caption={joinParts(format.heroPosition, describeTable(format))}
          format={format}
        />
      )}
      <AnalysisSection record={record} />
      <NotesPanel notes={record.notes} tagIds={record.tagIds} />
      {hasActions && <StreetByStreet record={record} />}
      <Button variant="destructive" icon={Trash} label="Delete hand" onPress={confirmDelete} />
    </Screen>
  );
}
