import { formatDeviceDate } from '@poker-journal/journal/time/format';
import { deleteEntry, restoreEntry } from '@poker-journal/storage/sessions/entries';
import { listVoiceReviews } from '@poker-journal/storage/voice/voiceReviews';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactNode } from 'react';
import { useStoreQuery } from '../../data/queries.ts';
import { useStore } from '../../data/store.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { useAction } from '../../ui/useAction.ts';
import { useShowUndoToast } from '../../ui/useShowUndoToast.ts';
import { TranscriptQuote } from './TranscriptQuote.tsx';

/** The transcripts that were confirmed into a session. */
export function SessionVoiceReviews({ sessionId }: { sessionId: string }): ReactNode {
  const store = useStore();
  const showUndoToast = useShowUndoToast();
  const reviews = useStoreQuery({
    key: ['voiceReviews', sessionId],
    tables: ['voice_reviews'],
    readData: (reader) => listVoiceReviews(reader, sessionId),
  });
  const deleteAction = useAction(async (reviewId: string) => {
    await deleteEntry(store, 'voice_reviews', reviewId);
    showUndoToast('Transcript deleted', () => restoreEntry(store, 'voice_reviews', reviewId));
  });

  return reviews?.map(({ id, createdAt, transcript, extraction }) => (
    <Fragment key={id}>
      <SectionHeader
        title="Voice review"
        subtitle={formatDeviceDate(createdAt)}
        trailing={
          <IconButton
            icon={Trash}
            label="Delete transcript"
            color="textSecondary"
            onPress={() => deleteAction.runOperation(id)}
          />
        }
      />
      <TranscriptQuote transcript={transcript} phrases={extraction.phrases} />
    </Fragment>
  ));
}
