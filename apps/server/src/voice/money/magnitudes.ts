import { hasMonetaryUnit } from '../text/tokens.ts';
import { isPurchase, isResult, type Statement } from './statement.ts';

/** A unitless number up to this is a count, a clock time or an abbreviated amount. */
const MAX_AMBIGUOUS_AMOUNT = 12;
const MAX_AMBIGUOUS_BIG_BLINDS = 3;
/** Once a speaker abbreviates the buy-in, their unitless amounts up to this are abbreviated too. */
const MAX_ABBREVIATED_AMOUNT = 30;
const TYPICAL_BUY_IN_BIG_BLINDS = 100;
const MAX_TYPICAL_BUY_IN_COUNT = 4;
const MAX_PLAUSIBLE_BUY_IN_COUNT = 12;
const OMITTED_SCALES = [1, 100, 1000, 1_000_000];

function isUnitlessUpTo({ amount, tokens }: Statement, maxAmount: number): boolean {
  return amount !== null && amount > 0 && amount <= maxAmount && !tokens.some(hasMonetaryUnit);
}

/** Returns amount at the scale that brings it closest to typicalBuyIn, by ratio. */
function restoreScale(amount: number, typicalBuyIn: number): number {
  const getDistance = (scale: number): number =>
    Math.abs(Math.log((amount * scale) / typicalBuyIn));
  const [scale = 1] = OMITTED_SCALES.toSorted(
    (first, second) => getDistance(first) - getDistance(second),
  );
  return amount * scale;
}

/**
 * "Two seventy-five" is 275 or 2.75, and a recognizer may write either. Selects the one that fits
 * the size of the game.
 */
function resolveDecimalPoint(statement: Statement, typicalBuyIn: number): Statement {
  const amount = statement.amount ?? 0;
  const isTooSmall = typicalBuyIn > 100 && amount * 100 < typicalBuyIn * MAX_TYPICAL_BUY_IN_COUNT;
  if (isTooSmall && !Number.isInteger(amount))
    return { ...statement, amount: Math.round(amount * 100) };

  const isTooLarge = typicalBuyIn <= 100 && amount > typicalBuyIn * MAX_PLAUSIBLE_BUY_IN_COUNT;
  const hasCents = isTooLarge && statement.tokens.some((token) => token.isDigitGroup);
  return hasCents ? { ...statement, amount: amount / 100 } : statement;
}

/**
 * Resolves amounts whose magnitude only the size of the game gives: "in for five, out for twelve"
 * means hundreds at 2/5. Removes those that stay ambiguous, such as "lost one".
 */
export function resolveMagnitudes(
  statements: readonly Statement[],
  bigBlind: number | null,
): Statement[] {
  const isAmbiguous = (statement: Statement): boolean =>
    isUnitlessUpTo(
      statement,
      Math.max(MAX_AMBIGUOUS_AMOUNT, (bigBlind ?? 0) * MAX_AMBIGUOUS_BIG_BLINDS),
    );
  const purchases = statements.filter(
    (statement) => isPurchase(statement) && statement.amount !== null,
  );
  const statedBuyIn = purchases.find((purchase) => !isAmbiguous(purchase))?.amount;
  const typicalBuyIn = statedBuyIn ?? (bigBlind ?? 0) * TYPICAL_BUY_IN_BIG_BLINDS;
  if (typicalBuyIn === 0) return statements.filter((statement) => !isAmbiguous(statement));

  const abbreviatesBuyIn = purchases.length > 0 && statedBuyIn === undefined;
  return statements.flatMap((statement) => {
    const isAbbreviated =
      isAmbiguous(statement) ||
      (abbreviatesBuyIn && isUnitlessUpTo(statement, MAX_ABBREVIATED_AMOUNT));
    if (!isAbbreviated) return [resolveDecimalPoint(statement, typicalBuyIn)];
    const amount = restoreScale(statement.amount ?? 0, typicalBuyIn);
    const isUnresolved = isResult(statement) && !abbreviatesBuyIn && amount !== statement.amount;
    return isUnresolved ? [] : [{ ...statement, amount }];
  });
}
