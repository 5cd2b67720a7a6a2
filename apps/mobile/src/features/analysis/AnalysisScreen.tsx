import { deleteAnalysis, type Analysis } from '@poker-journal/storage/analyses/analyses';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/useAction.ts';
import { HandCards } from '../hands/HandCards.tsx';
import { useHandQuery } from '../hands/queries.ts';
import { AnalysisStatus } from './AnalysisStatus.tsx';
import { DecisionScorePicker } from './DecisionScorePicker.tsx';
import { useAnalysisListQuery } from './queries.ts';
import { ShareAnalysisButton } from './ShareAnalysisButton.tsx';
import { StreetList } from './streets/StreetList.tsx';
import { StyleChips } from './style/StyleChips.tsx';
import { useOpenStylePicker } from './style/useOpenStylePicker.tsx';

const TITLE = 'Analysis';

interface Selection {
  analysisId: string | undefined;
  /** Whether the player has just requested the analysis. */
  isNew: boolean;
}

export function AnalysisScreen(): ReactNode {
  const parameters = useLocalSearchParams<{
    handId: string;
    analysisId?: string;
    isNew?: string;
  }>();
  const [selection, setSelection] = useState<Selection>({
    analysisId: parameters.analysisId,
    isNew: parameters.isNew === 'true',
  });
  const record = useHandQuery(parameters.handId);
  const analyses = useAnalysisListQuery(parameters.handId);
  if (record === undefined || !analyses) return <Screen header={<Header title={TITLE} />} />;

  const analysis = analyses.find(({ id }) => id === selection.analysisId) ?? analyses[0];
  if (!record || !analysis) {
    return (
      <Screen header={<Header title={TITLE} />}>
        <EmptyState
          icon={Sparkles}
          title="No analysis here"
          message="It was deleted, or its hand was. Open a hand and tap Analyse to run a new one."
        />
      </Screen>
    );
  }
  return (
    <AnalysisView
      record={record}
      analyses={analyses}
      analysis={analysis}
      isNew={selection.isNew && analysis.id === selection.analysisId}
      onSelect={setSelection}
    />
  );
}

interface AnalysisViewProps {
  record: HandRecord;
  analyses: Analysis[];
  analysis: Analysis;
  isNew: boolean;
  onSelect: (selection: Selection) => void;
}

function AnalysisView({
  record,
  analyses,
  analysis,
  isNew,
  onSelect,
}: AnalysisViewProps): ReactNode {
  const openStylePicker = useOpenStylePicker(record, (analysisId) =>
    onSelect({ analysisId, isNew: true }),
  );
  const isDone = analysis.status === 'done';
  const isOutdated = analysis.handVersion !== record.version;

  return (
    <Screen
      header={
        <Header title={TITLE} trailing={isDone && <ShareAnalysisButton analysis={analysis} />} />
      }
      footer={
        isDone && (
          <DecisionScorePicker
            record={record}
            suggestedScore={isOutdated ? null : analysis.response.suggestedScore}
          />
        )
      }
    >
      <HandCards play={analysis.snapshot.hand} />
      <StyleChips
        key={analyses.length}
        analyses={analyses}
        selectedId={analysis.id}
        onSelect={(analysisId) => onSelect({ analysisId, isNew: false })}
        onAdd={openStylePicker}
      />
      {isOutdated && (
        <Notice
          icon={Pencil}
          color="info"
          title="You’ve edited this hand since"
          message="This analysis is of the hand as it was before."
        >
          {openStylePicker && (
            <Button label="Analyse again" size="small" onPress={openStylePicker} />
          )}
        </Notice>
      )}
      {(isNew || !isDone) && <AnalysisStatus analysis={analysis} />}
      <StreetList key={analysis.id} analysis={analysis} isNew={isNew} />
      {isDone && (
        <Text variant="caption" color="textSecondary" align="center">
          Equity is against your opponents’ estimated ranges.
          {analysis.response.engine === 'llm' && ' A third-party AI wrote the text.'}
        </Text>
      )}
      <DeleteButton analysis={analysis} isLast={analyses.length === 1} />
    </Screen>
  );
}

function DeleteButton({ analysis, isLast }: { analysis: Analysis; isLast: boolean }): ReactNode {
  const store = useStore();
  const { confirmAction } = useServices();
  const closeScreen = useClose();
  const isDone = analysis.status === 'done';

  function confirmDeletion(): Promise<boolean> {
    return confirmAction({
      title: 'Delete this analysis?',
      message: 'The hand and your score stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  const deleteAction = useAction(async () => {
    if (isDone && !(await confirmDeletion())) return;
    await deleteAnalysis(store, analysis.id);
    if (isLast) closeScreen();
  });

  const label = isDone ? 'Delete analysis' : 'Cancel analysis';
  return (
    <Button
      variant="destructive"
      icon={isDone ? Trash : undefined}
      label={label}
      onPress={deleteAction.runOperation}
    />
  );
}
