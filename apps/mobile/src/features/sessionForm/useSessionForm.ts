import type { SessionInput, SessionSource } from '@poker-journal/journal/sessions/session';
import { getSessionChanges } from '@poker-journal/journal/sessions/sessionChanges';
import { findSessionErrors } from '@poker-journal/journal/sessions/validation';
import { useState } from 'react';
import { useServices } from '../../services/services.ts';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard.ts';
import { useAction } from '../../ui/useAction.ts';
import { useFieldErrors } from '../../ui/useFieldErrors.ts';

export interface SessionForm {
  input: SessionInput;
  /** The values that differ from the initial ones. */
  changes: Partial<SessionInput>;
  updateInput: (values: Partial<SessionInput>) => void;
  /** Returns no message before the first submit. */
  getError: (field: keyof SessionInput) => string | undefined;
  submitForm: () => void;
}

export interface SessionFormProps {
  form: SessionForm;
}

interface SessionFormOptions<Result> {
  initialInput: SessionInput;
  source: SessionSource;
  saveInput: (input: SessionInput, changes: Partial<SessionInput>) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function useSessionForm<Result>(options: SessionFormOptions<Result>): SessionForm {
  const { source, saveInput, onSaved } = options;
  const { getNow, playHaptic } = useServices();
  const [initialInput] = useState(options.initialInput);
  const [input, setInput] = useState(initialInput);
  const changes = getSessionChanges(initialInput, input);
  const errors = findSessionErrors(input, { source, now: getNow(), previous: initialInput });
  const { getError, validateForm } = useFieldErrors(errors);
  const releaseGuard = useDiscardGuard(Object.keys(changes).length > 0);

  const submitAction = useAction(async () => {
    if (!validateForm()) return;
    const result = await saveInput(input, changes);
    playHaptic('success');
    releaseGuard();
    onSaved(result);
  });

  return {
    input,
    changes,
    updateInput: (values) => setInput((previousInput) => ({ ...previousInput, ...values })),
    getError,
    submitForm: submitAction.runOperation,
  };
}
