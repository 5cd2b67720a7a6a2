import type { Finding, Token } from '../text/tokens.ts';
import { calculateBuyIn } from './buyIn.ts';
import { findStatements } from './findStatements.ts';
import { inferLostStacks } from './impliedLostStacks.ts';
import { inferPurchases } from './impliedPurchases.ts';
import { resolveMagnitudes } from './magnitudes.ts';
import { calculateProfit, createFinding } from './profit.ts';
import { classifyQuantities } from './quantities.ts';
import { isPurchase } from './statement.ts';

/** In major units. */
export interface MoneyResult {
  /** Includes rebuys. */
  buyIn: Finding<number> | null;
  profit: Finding<number> | null;
}

export function extractMoney(tokens: readonly Token[], bigBlind: number | null): MoneyResult {
  const matchedStatements = findStatements(classifyQuantities(tokens, bigBlind));
  const inferredStatements = inferPurchases(inferLostStacks(matchedStatements), bigBlind);
  const statements = resolveMagnitudes(inferredStatements, bigBlind);
  const buyIn = calculateBuyIn(statements);
  const profit = calculateProfit(statements, buyIn);

  // A loss above the buy-in implies rebuys that the speaker left out.
  if (!buyIn.totalAmount || (profit && -profit.value > buyIn.totalAmount))
    return { buyIn: null, profit };
  return { buyIn: createFinding(buyIn.totalAmount, ...statements.filter(isPurchase)), profit };
}
