import { MAX_AMOUNT } from '@poker-journal/journal/limits';
import { DECK } from '@poker-journal/poker/cards';
import {
  ACTION_TYPES,
  BOARD_CARD_COUNTS,
  MAX_ACTION_COUNT,
  MAX_SEAT_COUNT,
  MIN_SEAT_COUNT,
  OPPONENT_TYPES,
  STREETS,
  type Hand,
  type HandOutcome,
  type HandPlay,
  type HandSetup,
} from '@poker-journal/poker/hand/hand';
import type { DecisionMetrics } from '@poker-journal/poker/hand/metrics';
import { findOutcomeError, findPlayError } from '@poker-journal/poker/hand/validation';
import Joi from 'joi';
import {
  amountSchema,
  createListSchema,
  shareSchema,
  STRICT_PREFERENCES,
} from './commonSchemas.ts';

const MAX_RESULT = MAX_AMOUNT * MAX_SEAT_COUNT;

const seatIndexSchema = Joi.number().integer().min(0).less(MAX_SEAT_COUNT);
const streetSchema = Joi.valid(...STREETS);
export const cardSchema = Joi.valid(...DECK);
export const holeCardsSchema = createListSchema(cardSchema, 2).length(2);
const forcedBetSchema = Joi.object({ seatIndex: seatIndexSchema, amount: amountSchema.min(1) });

/** Turns a function that returns an error message, or null, into a joi rule. */
function createRule<Value>(findError: (value: Value) => string | null): Joi.CustomValidator<Value> {
  return (value, helpers) => {
    const reason = findError(value);
    return reason === null ? value : helpers.message({ custom: '{#reason}' }, { reason });
  };
}

const setupSchema = Joi.object<HandSetup>({
  stacks: createListSchema(amountSchema.min(1), MAX_SEAT_COUNT).min(MIN_SEAT_COUNT),
  heroSeatIndex: seatIndexSchema,
  smallBlind: amountSchema,
  bigBlind: amountSchema.min(1),
  ante: amountSchema,
  bigBlindAnte: amountSchema,
  straddles: createListSchema(forcedBetSchema, MAX_SEAT_COUNT),
  posts: createListSchema(forcedBetSchema, MAX_SEAT_COUNT),
  isBombPot: Joi.boolean(),
});

/** Replays the actions, and names the first illegal one in its error. */
export const handPlaySchema = Joi.object<HandPlay>({
  setup: setupSchema,
  heroCards: holeCardsSchema,
  board: createListSchema(cardSchema, BOARD_CARD_COUNTS.river),
  assumedCards: createListSchema(
    Joi.object({ card: cardSchema, part: Joi.valid('suit', 'card') }),
    DECK.length,
  ),
  opponentTypes: createListSchema(Joi.valid(null, ...OPPONENT_TYPES), MAX_SEAT_COUNT),
  actions: createListSchema(
    Joi.object({
      street: streetSchema,
      seatIndex: seatIndexSchema,
      type: Joi.valid(...ACTION_TYPES),
      amount: amountSchema,
    }),
    MAX_ACTION_COUNT,
  ),
})
  .custom(createRule(findPlayError))
  .prefs(STRICT_PREFERENCES);

const outcomeSchema = Joi.object<HandOutcome>({
  shownCards: createListSchema(
    Joi.object({ seatIndex: seatIndexSchema, cards: holeCardsSchema }),
    MAX_SEAT_COUNT,
  ),
  pickedWinners: createListSchema(
    createListSchema(seatIndexSchema, MAX_SEAT_COUNT),
    MAX_SEAT_COUNT,
  ),
  rake: amountSchema,
  result: Joi.number().integer().min(-MAX_RESULT).max(MAX_RESULT),
  isResultTyped: Joi.boolean(),
});

export const handSchema = Joi.object<Hand>({ play: handPlaySchema, outcome: outcomeSchema })
  .custom(createRule(findOutcomeError))
  .prefs(STRICT_PREFERENCES);

/** The metrics of one hero decision. */
export const decisionMetricsSchema = Joi.object<DecisionMetrics>({
  actionIndex: Joi.number().integer().min(0).less(MAX_ACTION_COUNT),
  street: streetSchema,
  potOdds: shareSchema.allow(null),
  spr: Joi.number().min(0).allow(null),
  mdf: shareSchema.allow(null),
  equity: shareSchema,
}).prefs(STRICT_PREFERENCES);
