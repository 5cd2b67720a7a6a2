import { getErrorCode } from '@poker-journal/api/apiError';
import {
  normalizePromoCode,
  PROMO_CODE_LENGTH,
  promoCodeSchema,
} from '@poker-journal/api/promoCodes';
import { RuleError } from '@poker-journal/journal/ruleError';

export const PROMO_REFUSAL_MESSAGES = {
  promo_not_found: 'We don’t recognise that code. Check it and try again.',
  promo_already_redeemed: 'You’ve already redeemed this code.',
  promo_expired: 'This code has expired. Ask whoever gave it to you for a new one.',
  promo_exhausted: 'This code has been used up. Ask whoever gave it to you for a new one.',
  rate_limited: 'Too many tries. Wait an hour, then try again.',
};

/** Returns the normalized code, or throws a RuleError if text has the wrong length. */
export function parsePromoCode(text: string): string {
  const code = normalizePromoCode(text);
  if (promoCodeSchema.validate(code).error) {
    throw new RuleError(
      `code length (${code.length}) must be ${PROMO_CODE_LENGTH}`,
      `A code has ${PROMO_CODE_LENGTH} letters and digits. Check it and try again.`,
    );
  }
  return code;
}

/** Converts the server's refusal of a code to a RuleError. Returns any other error unchanged. */
export function convertPromoError(error: unknown): unknown {
  const errorCode = getErrorCode(error);
  const messages: Partial<Record<string, string>> = PROMO_REFUSAL_MESSAGES;
  const userMessage = errorCode && messages[errorCode];
  return userMessage ? new RuleError(`code was refused with ${errorCode}`, userMessage) : error;
}
