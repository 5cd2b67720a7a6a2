import type { QueuedRequest } from '@poker-journal/storage/requests/requestQueue';
import type { VoiceDraft } from '@poker-journal/storage/voice/voiceDrafts';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { Text } from '../../ui/Text.tsx';
import { RequestStatusNotice } from '../requests/RequestStatusNotice.tsx';
import { DiscardReviewButton, EditTranscriptButton, ReviewHeader } from './ReviewHeader.tsx';
import { TranscriptQuote } from './TranscriptQuote.tsx';

interface ExtractionStepProps {
  draft: VoiceDraft;
  request: QueuedRequest<unknown>;
}

export function ExtractionStep({ draft, request }: ExtractionStepProps): ReactNode {
  const closeScreen = useClose();
  return (
    <Screen
      header={
        <ReviewHeader>
          <EditTranscriptButton draft={draft} />
          <DiscardReviewButton draftId={draft.id} />
        </ReviewHeader>
      }
      footer={
        <>
          <Text variant="caption" color="textSecondary" align="center">
            Your review stays on Home until you confirm it.
          </Text>
          <Button variant="secondary" label="Check it later" onPress={closeScreen} />
        </>
      }
    >
      <TranscriptQuote transcript={draft.transcript} />
      <RequestStatusNotice
        request={request}
        runningTitle="Picking out the details…"
        runningMessage="Venue, blinds, buy-in, result and how you played."
        failedTitle="Couldn’t read your review"
      />
    </Screen>
  );
}
