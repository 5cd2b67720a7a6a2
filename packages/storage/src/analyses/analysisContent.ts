import {
  analysisResponseSchema,
  UNITS,
  type AnalysisResponse,
  type Units,
} from '@poker-journal/api/analysis';
import {
  createListSchema,
  currencySchema,
  STRICT_PREFERENCES,
} from '@poker-journal/api/commonSchemas';
import { decisionMetricsSchema, handPlaySchema } from '@poker-journal/api/handSchema';
import type { Currency } from '@poker-journal/journal/currency';
import { MAX_ACTION_COUNT, type HandPlay } from '@poker-journal/poker/hand/hand';
import type { DecisionMetrics } from '@poker-journal/poker/hand/metrics';
import Joi from 'joi';

/** The hand as it was submitted, so that an analysis stays readable after the hand is edited. */
export interface HandSnapshot {
  hand: HandPlay;
  currency: Currency;
  /** The hand history setting at that time, which the response's text is written in. */
  units: Units;
  metrics: DecisionMetrics[];
}

/** The value of analyses.analysis_json. */
export interface AnalysisContent {
  snapshot: HandSnapshot;
  response: AnalysisResponse;
}

export const analysisContentSchema = Joi.object<AnalysisContent>({
  snapshot: Joi.object<HandSnapshot>({
    hand: handPlaySchema,
    currency: currencySchema,
    units: Joi.valid(...UNITS),
    metrics: createListSchema(decisionMetricsSchema, MAX_ACTION_COUNT),
  }),
  response: analysisResponseSchema,
}).prefs(STRICT_PREFERENCES);
