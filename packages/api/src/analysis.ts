// Amounts are integer minor units. Shares and equities are fractions of 1.

import type { Currency } from '@poker-journal/journal/currency';
import { MAX_NOTES_LENGTH } from '@poker-journal/journal/limits';
import { TAGS } from '@poker-journal/journal/tags/catalogue';
import type { Move } from '@poker-journal/poker/betting/legalActions';
import {
  MAX_ACTION_COUNT,
  STREETS,
  type HandPlay,
  type Street,
} from '@poker-journal/poker/hand/hand';
import type { DecisionMetrics } from '@poker-journal/poker/hand/metrics';
import Joi from 'joi';
import {
  createListSchema,
  currencySchema,
  decisionScoreSchema,
  shareSchema,
  STRICT_PREFERENCES,
  tagIdSchema,
} from './commonSchemas.ts';
import { emptySchema, type Empty, type Endpoint } from './endpoint.ts';
import { decisionMetricsSchema, handPlaySchema } from './handSchema.ts';

export const PERSPECTIVES = ['coach', 'opponent', 'math'] as const;
export type Perspective = (typeof PERSPECTIVES)[number];

export const ANALYSIS_LENGTHS = ['brief', 'standard', 'deep'] as const;
export type AnalysisLength = (typeof ANALYSIS_LENGTHS)[number];

export const UNITS = ['money', 'bb'] as const;
export type Units = (typeof UNITS)[number];

/** From best to worst. */
export const RATINGS = ['good', 'marginal', 'mistake'] as const;
export type Rating = (typeof RATINGS)[number];

export const MAX_RECENT_TAG_COUNT = 10;
export const MAX_PROVIDER_NAME_LENGTH = 80;
const MAX_ENGINE_NAME_LENGTH = 40;
/** A street's text can cover 100 decisions. */
const MAX_TEXT_LENGTH = 200_000;

export interface AnalysisStyle {
  perspective: Perspective;
  length: AnalysisLength;
}

export interface TagSummary {
  /** The most frequent tags of the last 30 days. */
  recentTags: { tagId: number; count: number }[];
  /** The tags logged in the hand's session before the hand. */
  sessionTagIds: number[];
}

export interface AnalysisRequest extends AnalysisStyle {
  /** The outcome is never sent, so it cannot influence a rating. */
  hand: HandPlay;
  currency: Currency;
  /** How the text writes amounts. */
  units: Units;
  metrics: DecisionMetrics[];
  tagSummary: TagSummary;
  /** Read only by a language model. */
  notes: string;
  /** The name of the language model provider that the player agreed to, or null. */
  consentedProvider: string | null;
}

/** An action that hero took or could take. */
export interface Choice {
  move: Move;
  /** The chips that a call adds, raiseTo for a bet or raise, and otherwise 0. */
  amount: number;
  isAllIn: boolean;
}

export interface DecisionReview {
  /** Index of hero's action in HandPlay.actions. */
  actionIndex: number;
  street: Street;
  rating: Rating;
  /** Expected loss against recommendation. Null if rated good or if it cannot be estimated. */
  cost: number | null;
  recommendation: Choice;
  /** Against the opponents' estimated ranges. */
  rangeEquity: number;
  /** The opponents' estimated ranges, as text for the player. Set for every mistake. */
  assumedRange: string | null;
  /** text is for the player, and contains the tag's label. The street's text does not repeat it. */
  tagAdvice: { tagId: number; text: string } | null;
}

export type StreetTexts = Partial<Record<Street, string>>;

export interface AnalysisResponse {
  /** One text for each street on which hero made a decision. A blank line separates paragraphs. */
  streets: StreetTexts;
  decisions: DecisionReview[];
  /** From 1 to 5, or null if hero made no decision. */
  suggestedScore: number | null;
  /** What wrote the text of streets: 'range' or 'llm'. */
  engine: string;
}

const tagSummarySchema = Joi.object<TagSummary>({
  recentTags: createListSchema(
    Joi.object({ tagId: tagIdSchema, count: Joi.number().integer().min(1) }),
    MAX_RECENT_TAG_COUNT,
  ),
  sessionTagIds: createListSchema(tagIdSchema, TAGS.length),
});

const providerNameSchema = Joi.string().max(MAX_PROVIDER_NAME_LENGTH).allow(null);

const analysisRequestSchema = Joi.object<AnalysisRequest>({
  perspective: Joi.valid(...PERSPECTIVES),
  length: Joi.valid(...ANALYSIS_LENGTHS),
  hand: handPlaySchema,
  currency: currencySchema,
  units: Joi.valid(...UNITS),
  metrics: createListSchema(decisionMetricsSchema, MAX_ACTION_COUNT),
  tagSummary: tagSummarySchema,
  notes: Joi.string().allow('').max(MAX_NOTES_LENGTH),
  consentedProvider: providerNameSchema,
}).prefs(STRICT_PREFERENCES);

const textSchema = Joi.string().max(MAX_TEXT_LENGTH);

const decisionReviewSchema = Joi.object<DecisionReview>({
  actionIndex: Joi.number().integer().min(0).less(MAX_ACTION_COUNT),
  street: Joi.valid(...STREETS),
  rating: Joi.valid(...RATINGS),
  cost: Joi.number().integer().min(0).allow(null),
  recommendation: Joi.object<Choice>({
    move: Joi.valid('fold', 'check', 'call', 'bet', 'raise'),
    amount: Joi.number().integer().min(0),
    isAllIn: Joi.boolean(),
  }),
  rangeEquity: shareSchema,
  assumedRange: textSchema.allow(null),
  tagAdvice: Joi.object({ tagId: tagIdSchema, text: textSchema }).allow(null),
});

export const analysisResponseSchema = Joi.object<AnalysisResponse>({
  streets: Joi.object().pattern(Joi.valid(...STREETS), textSchema),
  decisions: createListSchema(decisionReviewSchema, MAX_ACTION_COUNT),
  suggestedScore: decisionScoreSchema.allow(null),
  engine: Joi.string().max(MAX_ENGINE_NAME_LENGTH),
}).prefs(STRICT_PREFERENCES);

export const ANALYZE_HAND: Endpoint<AnalysisRequest, AnalysisResponse> = {
  method: 'POST',
  path: '/v1/analyses',
  tokenKind: 'installation',
  isIdempotent: true,
  inputSchema: analysisRequestSchema,
  outputSchema: analysisResponseSchema,
};

/** Names the operator's language model provider, or null if none is configured. */
export const GET_ANALYSIS_PROVIDER: Endpoint<Empty, { providerName: string | null }> = {
  method: 'GET',
  path: '/v1/analyses/provider',
  tokenKind: null,
  isIdempotent: true,
  inputSchema: emptySchema,
  outputSchema: Joi.object({ providerName: providerNameSchema.required() }),
};
