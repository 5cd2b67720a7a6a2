import { resolveCards } from '@poker-journal/poker/recorder/assumedCards';
import { RECORDER_STEPS } from '@poker-journal/poker/recorder/draft';
import { deleteDraft, saveDraft, type DraftRecord } from '@poker-journal/storage/hands/drafts';
import { useRouter } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../data/store.ts';
import { CardRow } from '../../ui/cards/PlayingCard.tsx';
import { IconButton } from '../../ui/controls/Button.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { ListPanel, RowDivider } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAction } from '../../ui/useAction.ts';
import { useShowUndoToast } from '../../ui/useShowUndoToast.ts';
import { describeSession } from './descriptions.ts';

interface DraftRowProps {
  record: DraftRecord;
  isSessionShown: boolean;
}

function DraftRow({ record, isSessionShown }: DraftRowProps): ReactNode {
  const store = useStore();
  const router = useRouter();
  const showUndoToast = useShowUndoToast();
  const discardAction = useAction(async () => {
    await deleteDraft(store, record.id);
    showUndoToast('Draft discarded', () => saveDraft(store, record));
  });
  const { draft, session, isEdit } = record;
  const { holeCards, assumedCards } = resolveCards(draft);
  const heroCards = holeCards[draft.setup.heroSeatIndex] ?? [];
  const stepText = `Step ${RECORDER_STEPS.indexOf(draft.step) + 1} of ${RECORDER_STEPS.length}`;

  return (
    <Row style={styles.row}>
      <Fill style={styles.link}>
        <ListRow
          icon={PencilLine}
          iconColor="accentText"
          title={isEdit ? 'Unsaved changes' : 'Finish this hand'}
          subtitle={isSessionShown ? describeSession(session) : stepText}
          trailing={<CardRow cards={heroCards} assumedCards={assumedCards} width={26} />}
          onPress={() => router.navigate(`/hand/${record.id}/edit`)}
        />
      </Fill>
      <IconButton
        icon={Trash}
        label="Discard draft"
        color="textSecondary"
        onPress={discardAction.runOperation}
      />
      <RowDivider />
    </Row>
  );
}

interface DraftListProps {
  drafts: DraftRecord[];
  isSessionShown?: boolean;
}

/** Renders nothing without a draft. */
export function DraftList({ drafts, isSessionShown = false }: DraftListProps): ReactNode {
  return (
    <ListPanel>
      {drafts.map((record) => (
        <DraftRow key={record.id} record={record} isSessionShown={isSessionShown} />
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  link: { marginRight: -spacing.lg },
});
