import { getSessionChanges } from '@poker-journal/journal/sessions/sessionChanges';
import {
  changeReviewCurrency,
  findReviewErrors,
  type ReviewForm,
} from '@poker-journal/journal/voice/reviewForm';
import { confirmVoiceReview } from '@poker-journal/storage/voice/voiceReviews';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useStore } from '../../../data/store.ts';
import { useServices } from '../../../services/services.ts';
import { useDiscardGuard } from '../../../ui/layout/useDiscardGuard.ts';
import { useAction } from '../../../ui/useAction.ts';
import type { SessionForm } from '../../sessionForm/useSessionForm.ts';

/** Extends SessionForm so that the session fields can edit it. submitForm saves a new session. */
export interface ReviewFormState extends SessionForm {
  input: ReviewForm;
  hasChanges: boolean;
  updateInput: (values: Partial<ReviewForm>) => void;
  getError: (field: keyof ReviewForm) => string | undefined;
  /** Lets the screen close without a question about unsaved changes. */
  releaseGuard: () => void;
  openSavedSession: (sessionId: string) => void;
}

export function useReviewForm(draftId: string, createInput: () => ReviewForm): ReviewFormState {
  const store = useStore();
  const router = useRouter();
  const { getNow, playHaptic } = useServices();
  const [initialInput] = useState(createInput);
  const [input, setInput] = useState(initialInput);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const errors = findReviewErrors(input, null, getNow());
  const hasChanges = input !== initialInput;
  const releaseGuard = useDiscardGuard(hasChanges);

  function updateInput(values: Partial<ReviewForm>): void {
    // CurrencyField rescales a session's amounts, which do not include profit.
    if (values.currency) setInput(changeReviewCurrency(input, values.currency));
    else setInput((previousInput) => ({ ...previousInput, ...values }));
  }

  function openSavedSession(sessionId: string): void {
    playHaptic('success');
    releaseGuard();
    router.replace(`/session/${sessionId}`);
  }

  const submitAction = useAction(async () => {
    setAreErrorsShown(true);
    if (Object.keys(errors).length > 0) playHaptic('error');
    else
      openSavedSession(await confirmVoiceReview(store, { draftId, form: input, sessionId: null }));
  });

  return {
    input,
    changes: getSessionChanges(initialInput, input),
    hasChanges,
    updateInput,
    getError: (field) => (areErrorsShown ? errors[field]?.userMessage : undefined),
    submitForm: submitAction.run,
    releaseGuard,
    openSavedSession,
  };
}
