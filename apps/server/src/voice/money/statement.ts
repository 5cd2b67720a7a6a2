import { compilePhrases } from '../text/patterns.ts';
import type { Context } from '../text/phrases.ts';
import type { Token } from '../text/tokens.ts';

export type StatementKind =
  /** "Bought in for 500". */
  | 'buyIn'
  /** "In for 800": everything bought up to that point. */
  | 'runningTotal'
  /** "In for 800 in total". */
  | 'totalBuyIn'
  /** "Three bullets of 500": a count that includes the first buy-in. */
  | 'buyInCount'
  /** "Rebought twice". Without an amount, it repeats the first buy-in. */
  | 'rebuy'
  /** "Topped up a few times": chips bought for an amount that cannot be inferred. */
  | 'unknownRebuy'
  /** "500 each". */
  | 'unitAmount'
  | 'cashOut'
  /** "Got felted". */
  | 'stackLost'
  | 'win'
  | 'loss'
  | 'breakEven'
  /** "Gave it back": earlier results no longer hold. */
  | 'reversal'
  /** An amount that no other rule covers. */
  | 'otherAmount'
  /** Consumes a phrase that would otherwise match another rule: "stop loss of 500". */
  | 'ignored';

export interface StatementRule {
  kind: StatementKind;
  patterns: RegExp[];
  /** examples[i] is a phrase that patterns[i] matches, which a test verifies. */
  examples: string[];
  /** The count of a phrase that contains no COUNT token. */
  impliedCount?: number;
}

/** One thing that the speaker said about their own money in the reviewed session. */
export interface Statement {
  kind: StatementKind;
  /** In major units. */
  amount: number | null;
  /** A number of buy-ins or rebuys. */
  count: number | null;
  tokens: Token[];
  context: Context;
}

/** sourcesByExample maps an example phrase to the source of the pattern that matches it. */
export function defineRule(
  kind: StatementKind,
  sourcesByExample: Record<string, string>,
): StatementRule {
  return {
    kind,
    patterns: compilePhrases(...Object.values(sourcesByExample)),
    examples: Object.keys(sourcesByExample),
  };
}

export function isPurchase({ kind }: Statement): boolean {
  return [
    'buyIn',
    'runningTotal',
    'totalBuyIn',
    'buyInCount',
    'rebuy',
    'unknownRebuy',
    'unitAmount',
  ].includes(kind);
}

export function isResult({ kind }: Statement): boolean {
  return kind === 'win' || kind === 'loss' || kind === 'breakEven';
}
