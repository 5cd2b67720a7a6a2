import type { FieldErrors } from '@poker-journal/journal/ruleError';
import { useState } from 'react';
import { useServices } from '../services/services.ts';

interface FieldErrorState<Input> {
  /** Returns no message until validateForm has returned false. */
  getError: (field: keyof Input) => string | undefined;
  /** Returns whether the form has no error. Call it on submit. */
  validateForm: () => boolean;
}

/** Hides a form's current errors until its first invalid submit. */
export function useFieldErrors<Input>(errors: FieldErrors<Input>): FieldErrorState<Input> {
  const { playHaptic } = useServices();
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  return {
    getError: (field) => (areErrorsShown ? errors[field]?.userMessage : undefined),
    validateForm() {
      if (Object.keys(errors).length === 0) return true;
      setAreErrorsShown(true);
      playHaptic('error');
      return false;
    },
  };
}
