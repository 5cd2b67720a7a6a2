// Amounts are minor units. Shares, equities and percentiles are fractions of 1.

import type { Choice, Rating } from '@poker-journal/api/analysis';
import type { Card } from '@poker-journal/poker/cards';
import type { AssumedCard, OpponentType } from '@poker-journal/poker/hand/hand';
import type { BettingMetrics } from '@poker-journal/poker/hand/metrics';
import type { Position } from '@poker-journal/poker/hand/positions';
import type { HandClass } from '@poker-journal/poker/ranges/handClasses';
import type { Holding } from './board/holding.ts';
import type { BoardTexture } from './board/texture.ts';
import type { Situation } from './situation.ts';

export type PreflopReason =
  | 'open'
  | 'isolate'
  | 'shortStackShove'
  | 'valueReraise'
  | 'pressureReraise'
  | 'limp'
  | 'checkOption'
  | 'flatCall'
  | 'allInCall'
  | 'foldUnraised'
  | 'foldToRaise'
  | 'allInFold';

export type PostflopReason =
  | 'valueBet'
  | 'commit'
  | 'semiBluff'
  | 'continuationBet'
  | 'bluff'
  | 'checkToAggressor'
  | 'checkStrongHand'
  | 'checkShowdownValue'
  | 'checkDraw'
  | 'checkWeakHand'
  | 'valueCall'
  | 'drawCall'
  | 'potOddsCall'
  | 'foldToBet';

/** The case for a move with hero's hand, whether or not the move is right. */
export type Reason = PreflopReason | PostflopReason;

/** How a choice differs from the recommendation. It can differ and still be rated good. */
export type Deviation =
  | 'looseCall'
  | 'looseRaise'
  | 'openLimp'
  | 'tightFold'
  | 'freeFold'
  | 'missedValue'
  | 'missedBluff'
  | 'overplay'
  | 'overbluff'
  | 'oversized'
  | 'undersized';

export type BluffObstacle = 'allInOpponent' | 'multiway' | 'weakRange' | 'showdownValue';

export type HoldingGroup =
  | 'fullHouseOrBetter'
  | 'flush'
  | 'straight'
  | 'set'
  | 'trips'
  | 'twoPair'
  | 'overpair'
  | 'topPair'
  | 'weakPair'
  | 'flushDraw'
  | 'straightDraw'
  | 'aceHigh'
  | 'unpaired'
  | 'board';

export interface GroupShare {
  group: HoldingGroup;
  share: number;
  /** The likeliest hands of the group, such as 'KQ'. */
  examples: string[];
}

/** The estimated result of a postflop bet or raise, without any betting after a call. */
export interface BetOutcome {
  /** The chips that hero adds and that can be called. */
  risk: number;
  /** The pot, less the mean amount that all-in opponents win from it. */
  foldPot: number;
  /** foldPot with hero's bet and the mean amount of the calls, when at least one opponent calls. */
  calledPot: number;
  /** The probability that every opponent who is not all-in folds. */
  foldShare: number;
  /** The foldShare at which a bluff without equity breaks even. */
  breakEvenFoldShare: number;
  equityWhenCalled: number;
  /** The equityWhenCalled at which the called chips break even: 0.5 against one caller. */
  breakEvenEquity: number;
  /** Relative to folding. */
  ev: number;
  /** Shares of the hands that continue. */
  worseCallingHands: GroupShare[];
}

export interface RatedChoice extends Choice {
  rating: Rating;
  /** Expected loss against the recommendation. Null if rated good or if it cannot be estimated. */
  cost: number | null;
  reason: Reason;
  deviation: Deviation | null;
  betOutcome: BetOutcome | null;
}

export interface PreflopRange {
  /** Of all starting hands. */
  share: number;
  notation: string;
}

export interface OpponentSummary<RangeSummary> {
  position: Position;
  type: OpponentType | null;
  range: RangeSummary;
}

interface RangeFacts<RangeSummary> {
  /** Hero's share of the pot at showdown against the ranges of opponents. */
  equity: number;
  /** The contenders of the Situation, the latest aggressor first. */
  opponents: OpponentSummary<RangeSummary>[];
  /** Hero's range as opponents see it after the action, or before it if hero folded. */
  representedRange: RangeSummary;
}

/** The best `share` of starting hands make a move. `percentile` of them rank above hero's for it. */
export interface CutoffRank {
  share: number;
  percentile: number;
}

export interface PreflopFacts extends RangeFacts<PreflopRange> {
  kind: 'preflop';
  handClass: HandClass;
  ranks: { raising: CutoffRank; continuing: CutoffRank };
  /** The hands with which the engine would raise. */
  raisingRange: PreflopRange;
  /** Whether a call commits the stack, so that equity decides and ranks do not. */
  isCommitting: boolean;
  /** The equity at which playing for stacks breaks even. */
  breakEvenEquity: number;
}

export interface PostflopFacts extends RangeFacts<GroupShare[]> {
  kind: 'postflop';
  board: Card[];
  texture: BoardTexture;
  /** Before the last card. Null on the flop. */
  previousTexture: BoardTexture | null;
  holding: Holding;
  /** Whether the turn or river card improved hero's hand. */
  hasImproved: boolean;
  /** Whether no holding beats hero's on this board. */
  hasNuts: boolean;
  /** Equity adjusted for position, implied odds and later betting. */
  realizedEquity: number;
  /** Shares of an average opponent's range that hero beats, and that beat hero, on this board. */
  worseHands: GroupShare[];
  betterHands: GroupShare[];
  /** The betterHands that were behind before the last card. */
  overtakingHands: GroupShare[];
  /** On the river, hero's cards in the suit of a flush draw that missed. */
  missedDrawBlockers: Card[];
  /** The share of representedRange that has more equity than hero's hand. */
  rangePercentile: number;
  /** Null if the hand suits a bluff, provided that opponents fold often enough. */
  bluffObstacle: BluffObstacle | null;
}

export interface TagAdvice {
  tagId: number;
  /** 0 if the tag is not among recentTags. */
  recentCount: number;
  isFromSession: boolean;
  /** The error that the tag's bias leads to in this decision. */
  deviation: Deviation;
  /** Whether the decision was close and hero went against the bias. */
  isAvoided: boolean;
}

export interface DecisionAnalysis<Facts = PreflopFacts | PostflopFacts> extends BettingMetrics {
  situation: Situation;
  facts: Facts;
  action: RatedChoice;
  recommendation: RatedChoice;
  /** The legal moves other than those of action and recommendation. */
  alternatives: RatedChoice[];
  /** Whether the decision was close and was settled against the bias of one of the player's tags. */
  isTieBreak: boolean;
  /** The assumed cards that first affect this decision. */
  assumedCards: AssumedCard[];
  tagAdvice: TagAdvice | null;
}

export interface HandAnalysis {
  decisions: DecisionAnalysis[];
  /** From 1 to 5, or null if hero made no decision. */
  suggestedScore: number | null;
}
