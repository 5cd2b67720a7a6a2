import { compilePrefix, compileSuffix, skipWords } from '../text/patterns.ts';
import { PERSON, PRONOUN } from '../text/relevance.ts';
import { HAND_WORD } from './ruleFragments.ts';
import { isPurchase, type Statement } from './statement.ts';

const MIN_BUY_IN_BIG_BLINDS = 30;
const MAX_BUY_IN_BIG_BLINDS = 500;

const OTHER_MEANING_BEFORE = compileSuffix(
  'to|at|as|than|under|over|between|from|by|had|has|have|was|is|hit|reached|brought|bring|worth',
  `(${HAND_WORD}|bets?|raised?|raises|call|called|calls|jams|paid|cost|spent|tipped|owes?|owed|lent|borrowed|budget|bankroll|limit|max|cap|rule|goal)${skipWords(3)}`,
  `(${PERSON}|${PRONOUN})(?!.* i\\b)${skipWords(7)}`,
);
const OTHER_MEANING_AFTER = compilePrefix(
  `(\\S+ ){0,2}${HAND_WORD}`,
  'COUNT|or|an hour|per|left|behind|max|cap|minimum|effective|stop|in front|away|back',
);

function isRoundAmount(amount: number): boolean {
  return /^(\d5?|12)0+$/.test(String(amount));
}

function isPlausiblePurchase({ kind, amount, context }: Statement, bigBlind: number): boolean {
  return (
    kind === 'otherAmount' &&
    amount !== null &&
    isRoundAmount(amount) &&
    `${context.before}${context.after}` !== '' &&
    amount >= bigBlind * MIN_BUY_IN_BIG_BLINDS &&
    amount <= bigBlind * MAX_BUY_IN_BIG_BLINDS &&
    !OTHER_MEANING_BEFORE.test(context.before) &&
    !OTHER_MEANING_AFTER.test(context.after)
  );
}

function continuesPurchases(previous: Statement | undefined, { context }: Statement): boolean {
  return (
    previous?.kind === 'stackLost' ||
    (previous?.kind === 'rebuy' && /\b(and|then)$/.test(context.before))
  );
}

/**
 * Finds purchases that were phrased in a way that no rule covers. A round amount of buy-in size is
 * a rebuy if it follows a lost stack or a rebuy, and the buy-in if it is the only candidate for it.
 * Removes every other statement of kind otherAmount.
 */
export function inferPurchases(
  statements: readonly Statement[],
  bigBlind: number | null,
): Statement[] {
  const candidates = new Set(
    statements.filter((statement) => bigBlind !== null && isPlausiblePurchase(statement, bigBlind)),
  );
  const hasBuyIn = statements.some(
    (statement) => isPurchase(statement) && statement.kind !== 'rebuy' && statement.amount !== null,
  );

  return statements.flatMap((statement, index): Statement[] => {
    const previous = statements[index - 1];
    // "Lost 500, which was my whole buy-in".
    if (statement.kind === 'buyIn' && statement.amount === null)
      return previous?.kind === 'loss' && !hasBuyIn
        ? [{ ...statement, amount: previous.amount }]
        : [];
    if (statement.kind !== 'otherAmount') return [statement];
    if (!candidates.has(statement)) return [];
    if (!hasBuyIn) return candidates.size === 1 ? [{ ...statement, kind: 'buyIn' }] : [];
    return continuesPurchases(previous, statement) ? [{ ...statement, kind: 'rebuy' }] : [];
  });
}
