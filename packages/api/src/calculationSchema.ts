import { createMatchup, type Calculation } from '@poker-journal/poker/equity/calculation';
import type { EquityResult } from '@poker-journal/poker/equity/result';
import { createScenario, MAX_OPPONENT_COUNT } from '@poker-journal/poker/equity/scenario';
import { BOARD_CARD_COUNTS } from '@poker-journal/poker/hand/hand';
import { MAX_NOTATION_LENGTH } from '@poker-journal/poker/ranges/notation';
import Joi from 'joi';
import {
  amountSchema,
  createListSchema,
  shareSchema,
  STRICT_PREFERENCES,
} from './commonSchemas.ts';
import { cardSchema, holeCardsSchema } from './handSchema.ts';

export const calculationSchema = Joi.object<Calculation>({
  heroCards: holeCardsSchema,
  board: createListSchema(cardSchema, BOARD_CARD_COUNTS.river),
  opponentNotations: createListSchema(Joi.string().max(MAX_NOTATION_LENGTH), MAX_OPPONENT_COUNT),
  potBeforeCall: amountSchema.allow(null),
  callAmount: amountSchema.allow(null),
  result: Joi.object<EquityResult>({
    equity: shareSchema,
    tieProbability: shareSchema,
    standardError: shareSchema,
    tieStandardError: shareSchema,
    dealCount: Joi.number().integer().min(1),
    isExact: Joi.boolean(),
  }),
})
  .custom((calculation: Calculation) => {
    // Throws for invalid notation, a repeated card or an incomplete flop.
    createScenario(createMatchup(calculation));
    return calculation;
  })
  .prefs(STRICT_PREFERENCES);
