import type { Finding } from '../text/tokens.ts';
import type { BuyIn } from './buyIn.ts';
import { getResultScope } from './resultScope.ts';
import { isPurchase, isResult, type Statement } from './statement.ts';

function getSignedAmount({ kind, amount, count }: Statement, buyIn: BuyIn): number | null {
  if (kind === 'breakEven') return 0;
  const unitAmount = amount ?? buyIn.firstAmount;
  if (unitAmount === null) return null;
  return (kind === 'loss' ? -1 : 1) * (count ?? 1) * unitAmount;
}

/** Returns the statements after the last one that shows that play continued. */
function getFinalStatements(statements: readonly Statement[]): Statement[] {
  const firstPurchaseIndex = statements.findIndex(isPurchase);
  const continuationIndex = statements.findLastIndex(
    ({ kind }, index) =>
      ['rebuy', 'unknownRebuy', 'reversal'].includes(kind) ||
      (kind === 'buyIn' && index > firstPurchaseIndex),
  );
  return statements.slice(continuationIndex + 1);
}

function isInMainClause({ context }: Statement): boolean {
  return !/\b(that|which|who|when|where|because)( \S+)?$/.test(context.before);
}

/** Returns the statement of the whole session's result, if exactly one can be identified. */
function findStatedResult(statements: readonly Statement[]): Statement | undefined {
  const sessionResult = statements
    .filter(isResult)
    .findLast((result) => getResultScope(result) === 'session');
  if (sessionResult) return sessionResult;

  // A summary opens or closes a review. A result between the buy-in and the cash-out is narrative.
  const finalStatements = getFinalStatements(statements);
  const endIndex = finalStatements.findLastIndex(
    ({ kind }) => kind === 'cashOut' || kind === 'stackLost',
  );
  const closingStatements = finalStatements.slice(endIndex + 1);
  const openingStatements = getFinalStatements(
    statements.slice(0, Math.max(0, statements.findIndex(isPurchase))),
  );
  const results = [...openingStatements.filter(isInMainClause), ...closingStatements]
    .filter(isResult)
    .filter((result) => getResultScope(result) === 'unspecified');

  const currentResults = results.filter(({ context }) => !/\b(was|were)$/.test(context.before));
  const candidates = currentResults.length > 0 || endIndex >= 0 ? currentResults : results;
  const distinctResults = new Set(candidates.map(({ kind, amount }) => `${kind} ${amount}`));
  return distinctResults.size === 1 ? candidates.at(-1) : undefined;
}

/** Rounds value to cents, which removes floating-point error. */
export function createFinding(value: number, ...statements: Statement[]): Finding<number> {
  return { value: Math.round(value * 100) / 100, sources: statements.map(({ tokens }) => tokens) };
}

/** Returns the profit in major units, or null if it is unstated or contradicts the amounts. */
export function calculateProfit(
  statements: readonly Statement[],
  buyIn: BuyIn,
): Finding<number> | null {
  const result = findStatedResult(statements);
  const statedProfit = result ? getSignedAmount(result, buyIn) : null;
  const cashOut = statements.findLast(({ kind }) => kind === 'cashOut');

  if (cashOut && buyIn.totalAmount !== null) {
    const derivedProfit = (cashOut.amount ?? 0) - buyIn.totalAmount;
    if (!result || statedProfit === null) return createFinding(derivedProfit, cashOut);
    const isConsistent = Math.abs(statedProfit - derivedProfit) < 0.005;
    // "Basically broke even" and "up two buy-ins" are approximate, so they contradict nothing.
    if (!isConsistent && result.amount === null) return createFinding(derivedProfit, cashOut);
    return isConsistent ? createFinding(derivedProfit, cashOut, result) : null;
  }
  if (result && statedProfit !== null) return createFinding(statedProfit, result);

  const stackLost = getFinalStatements(statements).findLast(({ kind }) => kind === 'stackLost');
  return stackLost && buyIn.totalAmount !== null
    ? createFinding(-buyIn.totalAmount, stackLost)
    : null;
}
