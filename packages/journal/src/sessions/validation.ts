import Joi from 'joi';
import type { Currency } from '../currency.ts';
import {
  createAmountRule,
  createLengthRule,
  findFieldErrors,
  type FieldRule,
} from '../fieldValidation.ts';
import {
  MAX_GAME_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUICK_NOTE_LENGTH,
  MAX_VENUE_NAME_LENGTH,
} from '../limits.ts';
import { formatMoney } from '../money.ts';
import type { FieldErrors, RuleError } from '../ruleError.ts';
import { DAY_MS, MINUTE_MS } from '../time/duration.ts';
import { toLocalTime } from '../time/localTime.ts';
import { TOURNAMENT_GAME } from './game.ts';
import type { Blinds } from './presets.ts';
import type { Rebuy, SessionBreak, SessionInput, SessionSource } from './session.ts';

export type RebuyInput = Pick<Rebuy, 'amount' | 'stackAfter'>;
export type BreakInput = Omit<SessionBreak, 'id'>;

export interface SessionContext {
  source: SessionSource;
  now: number;
  /** The stored values, when editing. */
  previous?: Pick<SessionInput, 'startedAt' | 'endedAt'>;
}

const REQUIRED_TEXT = Joi.string().trim();
const REQUIRED_NUMBER = Joi.number();
const POSITIVE_NUMBER = Joi.number().positive();

function listPresenceRules(input: SessionInput, source: SessionSource): FieldRule<SessionInput>[] {
  const rules: FieldRule<SessionInput>[] = [];
  if (source !== 'import') {
    rules.push({ field: 'venueName', schema: REQUIRED_TEXT, userMessage: 'Enter the venue.' });
  }
  if (source !== 'import' && input.game !== TOURNAMENT_GAME) {
    rules.push(
      { field: 'smallBlind', schema: POSITIVE_NUMBER, userMessage: 'Enter the small blind.' },
      { field: 'bigBlind', schema: POSITIVE_NUMBER, userMessage: 'Enter the big blind.' },
    );
  }
  if (input.importedProfit === null) {
    rules.push({ field: 'buyIn', schema: REQUIRED_NUMBER, userMessage: 'Enter your buy-in.' });
  }
  if (input.importedProfit === null && input.status === 'ended') {
    rules.push({
      field: 'cashOut',
      schema: REQUIRED_NUMBER,
      userMessage: 'Enter your cash-out, or 0 if you left with nothing.',
    });
  }
  return rules;
}

function listBlindRules(input: Blinds, currency: Currency): FieldRule<Blinds>[] {
  return [
    createAmountRule('smallBlind', currency),
    createAmountRule('bigBlind', currency),
    {
      field: 'bigBlind',
      schema: Joi.number()
        .min(input.smallBlind ?? 0)
        .allow(null),
      userMessage: 'The big blind can’t be less than the small blind.',
    },
  ];
}

function listTimeRules(
  input: SessionInput,
  { now, previous }: SessionContext,
): FieldRule<SessionInput>[] {
  // A stored time stays valid even if the clock of the device that wrote it was ahead.
  const latestTime = Math.max(now + MINUTE_MS, previous?.startedAt ?? 0, previous?.endedAt ?? 0);
  const latestLocalTime = toLocalTime(latestTime, input.utcOffsetMinutes);
  const endOfDay = latestTime + DAY_MS - (latestLocalTime % DAY_MS) - 1;
  return [
    {
      field: 'startedAt',
      schema: Joi.number().max(input.hasStartTime ? latestTime : endOfDay),
      userMessage: 'The start can’t be in the future.',
    },
    {
      field: 'endedAt',
      schema: Joi.number().greater(input.startedAt).allow(null),
      userMessage: 'The end has to be after the start.',
    },
    {
      field: 'endedAt',
      schema: Joi.number().max(latestTime).allow(null),
      userMessage: 'The end can’t be in the future.',
    },
  ];
}

function listBreakRules(
  { startedAt, hasStartTime, endedAt }: SessionInput,
  source: SessionSource,
): FieldRule<SessionInput>[] {
  if (source === 'import' || !hasStartTime || endedAt === null || endedAt <= startedAt) return [];
  return [
    {
      field: 'breakMinutes',
      schema: Joi.number().less((endedAt - startedAt) / MINUTE_MS),
      userMessage: 'Your breaks have to be shorter than the session.',
    },
  ];
}

export function findSessionErrors(
  input: SessionInput,
  context: SessionContext,
): FieldErrors<SessionInput> {
  return findFieldErrors<SessionInput>(input, [
    ...listPresenceRules(input, context.source),
    createLengthRule('venueName', MAX_VENUE_NAME_LENGTH),
    createLengthRule('game', MAX_GAME_NAME_LENGTH),
    createLengthRule('notes', MAX_NOTES_LENGTH),
    ...listBlindRules(input, input.currency),
    createAmountRule('buyIn', input.currency),
    createAmountRule('cashOut', input.currency),
    ...listTimeRules(input, context),
    ...listBreakRules(input, context.source),
  ]);
}

export function findBlindErrors(blinds: Blinds, currency: Currency): FieldErrors<Blinds> {
  return findFieldErrors(blinds, listBlindRules(blinds, currency));
}

export function findRebuyErrors(input: RebuyInput, currency: Currency): FieldErrors<RebuyInput> {
  return findFieldErrors(input, [
    { field: 'amount', schema: POSITIVE_NUMBER, userMessage: 'Enter how much you added.' },
    createAmountRule('amount', currency),
    createAmountRule('stackAfter', currency),
    {
      field: 'stackAfter',
      schema: Joi.number().min(input.amount).allow(null),
      userMessage: `Your stack includes the new chips, so it has to be at least ${formatMoney(input.amount, currency)}.`,
    },
  ]);
}

export function findFutureTimeError(instant: number, now: number): RuleError | undefined {
  const schema = Joi.number().max(now + MINUTE_MS);
  const userMessage = 'That time is in the future. Check the date.';
  return findFieldErrors({ instant }, [{ field: 'instant', schema, userMessage }]).instant;
}

export function findBreakErrors(input: BreakInput): FieldErrors<BreakInput> {
  return findFieldErrors(input, [
    {
      field: 'endedAt',
      schema: Joi.number().min(input.startedAt).allow(null),
      userMessage: 'A break can’t end before it starts.',
    },
  ]);
}

export function findQuickNoteErrors(text: string): FieldErrors<{ text: string }> {
  return findFieldErrors({ text }, [
    { field: 'text', schema: REQUIRED_TEXT, userMessage: 'Write your note first.' },
    createLengthRule('text', MAX_QUICK_NOTE_LENGTH),
  ]);
}

export function findVenueNameErrors(name: string): FieldErrors<{ name: string }> {
  return findFieldErrors({ name }, [
    { field: 'name', schema: REQUIRED_TEXT, userMessage: 'Enter a name.' },
    createLengthRule('name', MAX_VENUE_NAME_LENGTH),
  ]);
}
