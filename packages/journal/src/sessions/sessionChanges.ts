import { rescaleSession } from './currencyChange.ts';
import type { SessionInput } from './session.ts';

/**
 * Returns the values that the player changed in a form, so that saving it cannot overwrite a value
 * that another device changed meanwhile. An amount that only follows the currency is unchanged.
 */
export function getSessionChanges(
  initialInput: SessionInput,
  input: SessionInput,
): Partial<SessionInput> {
  const unchangedValues: Record<string, unknown> = {
    ...rescaleSession(initialInput, input.currency),
    currency: initialInput.currency,
  };
  return Object.fromEntries(
    Object.entries(input).filter(([field, value]) => value !== unchangedValues[field]),
  );
}
