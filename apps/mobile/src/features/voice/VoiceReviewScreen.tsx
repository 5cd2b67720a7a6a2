import {
  findVoiceDraft,
  VOICE_DRAFT_TABLES,
  type VoiceDraft,
} from '@poker-journal/storage/voice/voiceDrafts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStoreQuery } from '../../data/queries.ts';
import { useServices } from '../../services/services.ts';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ConfirmationStep } from './confirmation/ConfirmationStep.tsx';
import { ExtractionStep } from './ExtractionStep.tsx';
import { RecordingStep } from './recorder/RecordingStep.tsx';
import { ReviewHeader } from './ReviewHeader.tsx';

/** Keeps returning a draft after its removal, so that the screen does not change while it closes. */
function useRetainedDraft(draftId: string): VoiceDraft | null | undefined {
  const draft = useStoreQuery({
    key: ['voiceDraft', draftId],
    tables: VOICE_DRAFT_TABLES,
    readData: (store) => findVoiceDraft(store, draftId),
  });
  const [retainedDraft, setRetainedDraft] = useState(draft);
  if (draft && draft !== retainedDraft) setRetainedDraft(draft);
  return retainedDraft ?? draft;
}

/** Continues the draft in the draftId parameter, or starts a new one. */
export function VoiceReviewScreen(): ReactNode {
  const [newDraftId] = useState(useServices().createId);
  const { draftId = newDraftId } = useLocalSearchParams<{ draftId?: string }>();
  const draft = useRetainedDraft(draftId);

  if (draft === undefined) return <Screen header={<ReviewHeader />} />;
  if (draft?.extraction)
    return <ConfirmationStep review={{ ...draft, extraction: draft.extraction }} />;
  if (draft?.request) return <ExtractionStep draft={draft} request={draft.request} />;
  return <RecordingStep draftId={draftId} initialTranscript={draft?.transcript ?? ''} />;
}
