import { createReviewForm, type ReviewDefaults } from '@poker-journal/journal/voice/reviewForm';
import { readReviewDefaults, type VoiceReview } from '@poker-journal/storage/voice/voiceReviews';
import type { ReactNode } from 'react';
import { useStoreQuery } from '../../../data/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { useSessionCurrenciesQuery } from '../../sessions/queries.ts';
import { DiscardReviewButton, EditTranscriptButton, ReviewHeader } from '../ReviewHeader.tsx';
import { TranscriptQuote } from '../TranscriptQuote.tsx';
import { ReviewFields } from './ReviewFields.tsx';
import { UpdateSessionSheet } from './UpdateSessionSheet.tsx';
import { useReviewForm } from './useReviewForm.ts';

interface ConfirmationFormProps {
  review: VoiceReview;
  defaults: ReviewDefaults;
  hasSessions: boolean;
}

function ConfirmationForm({ review, defaults, hasSessions }: ConfirmationFormProps): ReactNode {
  const openSheet = useOpenSheet();
  const form = useReviewForm(review.id, () => createReviewForm(review.extraction, defaults));
  const updateSheet = (
    <UpdateSessionSheet review={review} form={form.input} onSaved={form.openSavedSession} />
  );

  return (
    <Screen
      header={
        <ReviewHeader>
          <EditTranscriptButton draft={review} hasFormChanges={form.hasChanges} />
          <DiscardReviewButton draftId={review.id} onDiscarded={form.releaseGuard} />
        </ReviewHeader>
      }
      footer={
        <>
          <Button label="Save as new session" onPress={form.submitForm} />
          {hasSessions && (
            <Button
              variant="secondary"
              label="Update an earlier session"
              onPress={() => openSheet(updateSheet, 'tall')}
            />
          )}
        </>
      }
    >
      <TranscriptQuote transcript={review.transcript} phrases={review.extraction.phrases} />
      <SectionHeader
        title={review.extraction.phrases.length > 0 ? 'Check what we heard' : 'Fill in the details'}
        subtitle="Nothing is saved until you confirm."
      />
      <ReviewFields form={form} />
    </Screen>
  );
}

export function ConfirmationStep({ review }: { review: VoiceReview }): ReactNode {
  const currencies = useSessionCurrenciesQuery();
  const defaults = useStoreQuery({
    key: ['reviewDefaults', review.id, review.extraction.venue],
    // The form copies the first result, so no write needs to refetch it.
    tables: [],
    readData: (store) => readReviewDefaults(store, review),
  });
  if (!defaults || !currencies) return <Screen header={<ReviewHeader />} />;
  return (
    <ConfirmationForm review={review} defaults={defaults} hasSessions={currencies.length > 0} />
  );
}
