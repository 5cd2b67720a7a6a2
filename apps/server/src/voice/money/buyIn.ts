import type { Statement } from './statement.ts';

/** The purchases stated so far. Amounts are in major units. */
interface Purchases {
  firstAmount: number | null;
  /** Sum of the later purchases that have an amount. */
  rebuyTotal: number;
  /** Number of later purchases, with or without an amount. */
  rebuyCount: number;
  /** Number of later purchases without an amount, each assumed to equal firstAmount. */
  unpricedCount: number;
  /** How many of those the next amount describes, as in "had to rebuy, another 300". */
  pendingCount: number;
  /** Whether the stack was lost since the last purchase, which makes a further buy-in a rebuy. */
  isStackLost: boolean;
  isTotalUnknown: boolean;
}

export interface BuyIn {
  firstAmount: number | null;
  totalAmount: number | null;
}

const NO_PURCHASES: Purchases = {
  firstAmount: null,
  rebuyTotal: 0,
  rebuyCount: 0,
  unpricedCount: 0,
  pendingCount: 0,
  isStackLost: false,
  isTotalUnknown: false,
};

function addRebuys(purchases: Purchases, count: number, amount: number | null): Purchases {
  const describedCount = Math.min(count, purchases.pendingCount);
  const addedCount = count - describedCount;
  const next = { ...purchases, rebuyCount: purchases.rebuyCount + addedCount, isStackLost: false };
  if (amount === null) {
    return {
      ...next,
      unpricedCount: next.unpricedCount + addedCount,
      pendingCount: next.pendingCount + addedCount,
    };
  }
  return {
    ...next,
    rebuyTotal: next.rebuyTotal + count * amount,
    unpricedCount: next.unpricedCount - describedCount,
    pendingCount: next.pendingCount - describedCount,
  };
}

function addBuyIn(purchases: Purchases, amount: number | null): Purchases {
  const { firstAmount, rebuyTotal, pendingCount, isStackLost } = purchases;
  if (firstAmount === null) return { ...purchases, firstAmount: amount, isStackLost: false };
  if (isStackLost || pendingCount > 0) return addRebuys(purchases, 1, amount);
  const isRestatement = amount === firstAmount || amount === firstAmount + rebuyTotal;
  return isRestatement ? purchases : { ...purchases, isTotalUnknown: true };
}

function setRunningTotal(purchases: Purchases, total: number): Purchases {
  const knownTotal = (purchases.firstAmount ?? 0) + purchases.rebuyTotal;
  if (total <= knownTotal) return addBuyIn(purchases, total);
  const firstAmount = purchases.firstAmount ?? total;
  return {
    ...NO_PURCHASES,
    firstAmount,
    rebuyTotal: total - firstAmount,
    rebuyCount: purchases.rebuyCount,
  };
}

function setBuyInCount(purchases: Purchases, count: number, amount: number | null): Purchases {
  const missingCount = Math.max(0, Math.ceil(count) - 1 - purchases.rebuyCount);
  const next = { ...purchases, firstAmount: purchases.firstAmount ?? amount };
  return addRebuys(next, missingCount + purchases.pendingCount, amount);
}

function applyStatement(purchases: Purchases, { kind, amount, count }: Statement): Purchases {
  switch (kind) {
    case 'buyIn':
      return addBuyIn(purchases, amount);
    case 'runningTotal':
      return setRunningTotal(purchases, amount ?? 0);
    case 'buyInCount':
      return setBuyInCount(purchases, count ?? 1, amount);
    case 'rebuy':
      return addRebuys(purchases, count ?? 1, amount);
    case 'unknownRebuy':
      return { ...purchases, isTotalUnknown: true };
    case 'unitAmount':
      return purchases.pendingCount > 0 ? setBuyInCount(purchases, 1, amount) : purchases;
    case 'loss':
      return count === null ? purchases : setBuyInCount(purchases, count, amount);
    case 'stackLost':
      return { ...purchases, isStackLost: purchases.firstAmount !== null, pendingCount: 0 };
    case 'cashOut':
      // Chips at the end of a session in which the stack was lost imply a rebuy that went unsaid.
      return purchases.isStackLost && amount ? { ...purchases, isTotalUnknown: true } : purchases;
    default:
      return purchases;
  }
}

/** Sums the purchases in statements. A stated total takes precedence over the sum. */
export function calculateBuyIn(statements: readonly Statement[]): BuyIn {
  const { firstAmount, rebuyTotal, unpricedCount, isTotalUnknown } = statements.reduce(
    applyStatement,
    NO_PURCHASES,
  );
  const statedTotal = statements.findLast(({ kind }) => kind === 'totalBuyIn');
  if (statedTotal) return { firstAmount, totalAmount: statedTotal.amount };
  if (firstAmount === null || isTotalUnknown) return { firstAmount, totalAmount: null };
  return { firstAmount, totalAmount: firstAmount * (1 + unpricedCount) + rebuyTotal };
}
