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
import { useFieldErrors } from '../../../ui/useFieldErrors.ts';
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
  const errors = findReviewErrors(input, null, getNow());
  const { getError, validateForm } = useFieldErrors(errors);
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
    if (!validateForm()) return;
    openSavedSession(await confirmVoiceReview(store, { draftId, form: input, sessionId: null }));
  });

  return {
    input,
    changes: getSessionChanges(initialInput, input),
    hasChanges,
    updateInput,
    getError,
    submitForm: submitAction.runOperation,
    releaseGuard,
    openSavedSession,
  };
}
