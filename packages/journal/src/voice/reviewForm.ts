import Joi from 'joi';
import type { Currency } from '../currency.ts';
import { findFieldErrors } from '../fieldValidation.ts';
import { formatMoney, parseAmount } from '../money.ts';
import type { FieldErrors } from '../ruleError.ts';
import {
  assertRescalable,
  changeSessionCurrency,
  rescaleOptionalAmount,
} from '../sessions/currencyChange.ts';
import {
  createBlankSessionInput,
  toSessionInput,
  type Session,
  type SessionInput,
} from '../sessions/session.ts';
import { findSessionErrors } from '../sessions/validation.ts';
import { getTagByLabel } from '../tags/catalogue.ts';
import type { VoiceExtraction } from './extraction.ts';

/** The values that the player confirms. buyIn includes rebuys, and cashOut is derived from profit. */
export interface ReviewForm extends SessionInput {
  profit: number | null;
  tagIds: number[];
}

export type ReviewDefaults = Pick<
  SessionInput,
  'venueName' | 'game' | 'currency' | 'startedAt' | 'utcOffsetMinutes'
>;

export function createReviewForm(
  extraction: VoiceExtraction,
  defaults: ReviewDefaults,
): ReviewForm {
  const currency = extraction.currency ?? defaults.currency;
  const toMinorUnits = (amount: number | null): number | null =>
    amount === null ? null : parseAmount(String(amount), currency);
  return {
    ...createBlankSessionInput(defaults),
    ...defaults,
    currency,
    smallBlind: toMinorUnits(extraction.sb),
    bigBlind: toMinorUnits(extraction.bb),
    buyIn: toMinorUnits(extraction.buyIn),
    profit: toMinorUnits(extraction.profit),
    tagIds: extraction.tendencies.flatMap((label) => getTagByLabel(label)?.id ?? []),
  };
}

/** Keeps every number of form: $500 becomes ¥500. Throws a RuleError if one would lose decimals. */
export function changeReviewCurrency(form: ReviewForm, currency: Currency): ReviewForm {
  assertRescalable([form.profit], form.currency, currency);
  return {
    ...form,
    ...changeSessionCurrency(form, currency),
    profit: rescaleOptionalAmount(form.profit, form.currency, currency),
  };
}

/** Returns form in session's currency. A live session ends at reviewedAt unless form has an end. */
export function adaptReviewForm(
  form: ReviewForm,
  session: Session,
  reviewedAt: number,
): ReviewForm {
  const defaultEnd = session.status === 'live' ? reviewedAt : null;
  return { ...changeReviewCurrency(form, session.currency), endedAt: form.endedAt ?? defaultEnd };
}

export function listNewTagIds(form: ReviewForm, earlierSession: Session | null): number[] {
  const existingTagIds = new Set(earlierSession?.tagEvents.map(({ tagId }) => tagId));
  return form.tagIds.filter((tagId) => !existingTagIds.has(tagId));
}

function mergeAmounts(
  form: ReviewForm,
  session: Session,
): Pick<SessionInput, 'buyIn' | 'cashOut' | 'importedProfit'> {
  const totalBuyIn = form.buyIn ?? session.totalBuyIn;
  const { cashOut, importedProfit } = session;
  if (totalBuyIn === null)
    return { buyIn: null, cashOut, importedProfit: form.profit ?? importedProfit };

  // The logged rebuys are part of the total, so only the remainder is the first buy-in.
  const buyIn = totalBuyIn - session.rebuyTotal;
  if (form.profit === null) return { buyIn, cashOut, importedProfit };
  return { buyIn, cashOut: totalBuyIn + form.profit, importedProfit: null };
}

/**
 * Returns the ended session that form describes. With an earlierSession, which must have form's
 * currency, a blank field keeps that session's value.
 */
export function buildReviewedSession(
  form: ReviewForm,
  earlierSession: Session | null,
): SessionInput {
  const { profit, tagIds, ...input } = form;
  if (earlierSession === null) {
    return {
      ...input,
      cashOut: form.buyIn === null || profit === null ? null : form.buyIn + profit,
    };
  }

  const earlierInput = toSessionInput(earlierSession);
  const { startedAt, hasStartTime, utcOffsetMinutes } = form.hasStartTime ? form : earlierInput;
  return {
    ...earlierInput,
    ...mergeAmounts(form, earlierSession),
    venueName: form.venueName.trim() || earlierInput.venueName,
    smallBlind: form.smallBlind ?? earlierInput.smallBlind,
    bigBlind: form.bigBlind ?? earlierInput.bigBlind,
    startedAt,
    hasStartTime,
    utcOffsetMinutes,
    endedAt: form.endedAt ?? earlierInput.endedAt,
    statedMinutes: form.statedMinutes ?? earlierInput.statedMinutes,
    breakMinutes: form.breakMinutes || earlierInput.breakMinutes,
    status: 'ended',
  };
}

export function findReviewErrors(
  form: ReviewForm,
  earlierSession: Session | null,
  now: number,
): FieldErrors<ReviewForm> {
  const session = buildReviewedSession(form, earlierSession);
  const rebuyTotal = earlierSession?.rebuyTotal ?? 0;
  const totalBuyIn = (session.buyIn ?? 0) + rebuyTotal;
  const { cashOut: cashOutError, ...sessionErrors } = findSessionErrors(session, {
    source: earlierSession?.source ?? 'voice',
    now,
    previous: earlierSession ?? undefined,
  });
  const formErrors = findFieldErrors(
    { ...session, profit: form.profit ?? earlierSession?.profit ?? null },
    [
      {
        field: 'buyIn',
        schema: Joi.number().min(0).allow(null),
        userMessage: `The buy-in includes ${formatMoney(rebuyTotal, form.currency)} of rebuys, so it can’t be less than that.`,
      },
      {
        field: 'profit',
        schema: Joi.number(),
        userMessage: 'Enter what you won or lost, or 0 if you broke even.',
      },
      {
        field: 'profit',
        schema: Joi.number().min(
          session.buyIn === null || form.profit === null ? Number.MIN_SAFE_INTEGER : -totalBuyIn,
        ),
        userMessage: `You can’t lose more than your ${formatMoney(totalBuyIn, form.currency)} buy-in. Add any rebuys to it.`,
      },
    ],
  );
  // The form has no cash-out field, so the error of a derived cash-out belongs to profit.
  const hasInvalidCashOut = cashOutError !== undefined && session.cashOut !== null;
  return { ...sessionErrors, ...(hasInvalidCashOut && { profit: cashOutError }), ...formErrors };
}
