import { calculateStackBefore } from './profit.ts';
import type { Session } from './session.ts';

export interface StackPoint {
  at: number;
  stack: number;
  /** The stack less everything bought so far, so a rebuy leaves it unchanged. */
  profit: number;
  isRebuy: boolean;
}

type StackHistory = Pick<
  Session,
  'startedAt' | 'hasStartTime' | 'endedAt' | 'buyIn' | 'cashOut' | 'rebuys' | 'stackUpdates'
>;

interface StackEvent {
  at: number;
  addedAmount: number;
  stack: number | null;
}

/** A rebuy without a time counts from the start, and its stack gives no point. */
function listStackEvents({ startedAt, rebuys, stackUpdates }: StackHistory): StackEvent[] {
  return [
    ...rebuys.map(({ at, amount, stackAfter }) => ({
      at: at ?? startedAt,
      addedAmount: amount,
      stack: at === null ? null : stackAfter,
    })),
    ...stackUpdates.map(({ at, stack }) => ({ at, addedAmount: 0, stack })),
  ].sort((a, b) => a.at - b.at);
}

/** Returns every known stack in time order. A rebuy gives two points: before and after. */
export function buildStackSeries(session: StackHistory): StackPoint[] {
  const { startedAt, endedAt, buyIn, cashOut } = session;
  if (!session.hasStartTime || buyIn === null) return [];

  const points: StackPoint[] = [{ at: startedAt, stack: buyIn, profit: 0, isRebuy: false }];
  let totalBuyIn = buyIn;
  for (const { at: eventTime, addedAmount, stack } of listStackEvents(session)) {
    totalBuyIn += addedAmount;
    if (stack === null) continue;
    // Editing the start or the end can leave an entry outside the session.
    const at = Math.min(Math.max(eventTime, startedAt), endedAt ?? Infinity);
    const profit = stack - totalBuyIn;
    const isRebuy = addedAmount > 0;
    if (isRebuy) {
      points.push({ at, stack: calculateStackBefore(addedAmount, stack), profit, isRebuy: false });
    }
    points.push({ at, stack, profit, isRebuy });
  }
  if (endedAt !== null && cashOut !== null) {
    points.push({ at: endedAt, stack: cashOut, profit: cashOut - totalBuyIn, isRebuy: false });
  }
  return points;
}

/** Returns the profit of holding stack at the instant at, which defaults to after every rebuy. */
export function calculateRunningProfit(
  session: StackHistory,
  stack: number,
  at = Infinity,
): number {
  const earlierRebuys = session.rebuys.filter((rebuy) => rebuy.at === null || rebuy.at <= at);
  return earlierRebuys.reduce(
    (profit, { amount }) => profit - amount,
    stack - (session.buyIn ?? 0),
  );
}
