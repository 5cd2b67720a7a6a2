import { getMinorUnitScale, type Currency } from '../../currency.ts';
import { MAX_AMOUNT } from '../../limits.ts';
import { formatMoney } from '../../money.ts';
import { RuleError } from '../../ruleError.ts';
import { calculateProfit } from '../../sessions/profit.ts';
import type { SessionValues } from '../../sessions/session.ts';
import { FALSE_PATTERN, LOSS_PATTERN } from '../cells/keywords.ts';
import { parseNumber } from '../cells/numbers.ts';
import type { ImportField } from '../importFields.ts';
import { createCellError, type RowReader } from './rowReader.ts';

export interface RowAmounts extends Pick<SessionValues, 'buyIn' | 'cashOut' | 'importedProfit'> {
  rebuyAmounts: number[];
  profit: number;
}

/** A row's amounts as the file states them, in minor units. */
interface StatedAmounts {
  buyIn: number | null;
  totalBuyIn: number | null;
  rebuyCount: number;
  rebuyTotal: number;
  fee: number;
  cashOut: number | null;
  bounties: number;
  profit: number | null;
}

type Investment = Pick<StatedAmounts, 'buyIn' | 'rebuyTotal'>;

const MAX_REBUY_COUNT = 100;

/** Rounds to minor units. Throws a RuleError beyond MAX_AMOUNT. */
export function toMinorUnits(value: number, currency: Currency): number {
  const magnitude = Math.round(Math.abs(value) * getMinorUnitScale(currency));
  assertAmountInRange(magnitude, currency);
  return value < 0 ? 0 - magnitude : magnitude;
}

function assertAmountInRange(amount: number, currency: Currency): void {
  if (Math.abs(amount) <= MAX_AMOUNT) return;
  throw new RuleError(
    `amount (${amount}) exceeds MAX_AMOUNT`,
    `Amounts go up to ${formatMoney(MAX_AMOUNT, currency)}.`,
  );
}

function parseCount(cell: string): number | null {
  if (FALSE_PATTERN.test(cell)) return 0;
  const count = parseNumber(cell)?.value ?? NaN;
  return Number.isInteger(count) && count >= 0 && count <= MAX_REBUY_COUNT ? count : null;
}

function readStatedAmounts(row: RowReader, currency: Currency): StatedAmounts {
  const { decimalSeparator, amountScales } = row.format;
  function parseAmount(cell: string, field: ImportField): number | null {
    const number = parseNumber(cell, decimalSeparator, amountScales.get(field));
    return number && toMinorUnits(number.value, currency);
  }
  /** A ledger writes money paid as a negative amount. */
  function parseCost(cell: string, field: ImportField): number | null {
    const amount = parseAmount(cell, field);
    return amount && Math.abs(amount);
  }
  function parseCashOut(cell: string, field: ImportField): number | null {
    const amount = parseAmount(cell, field);
    return amount !== null && amount >= 0 ? amount : null;
  }

  let profit = row.readValue('profit', parseAmount);
  const loss = row.readValue('loss', parseCost);
  // A negative profit is already net of the loss.
  if (loss !== null && (profit ?? 0) >= 0) profit = (profit ?? 0) - loss;
  if (profit && LOSS_PATTERN.test(row.getCell('outcome'))) profit = -Math.abs(profit);

  /** Without a stated profit, an invalid operand would make the derived profit wrong. */
  function readOperand(field: ImportField, parseCell: typeof parseAmount): number | null {
    return profit === null
      ? row.readValue(field, parseCell)
      : row.readOptionalValue(field, parseCell);
  }
  const rebuyTotal = row.listCells('rebuyTotal').reduce((total, cell) => {
    const amount = parseCost(cell, 'rebuyTotal');
    if (amount === null) throw createCellError('rebuyTotal', cell);
    return total + amount;
  }, 0);
  const buyInCount = readOperand('buyInCount', parseCount) || 1;
  const cashOut = readOperand('cashOut', parseCashOut);
  return {
    buyIn: readOperand('buyIn', parseCost),
    totalBuyIn: readOperand('totalBuyIn', parseCost),
    rebuyCount: readOperand('rebuyCount', parseCount) ?? buyInCount - 1,
    rebuyTotal,
    fee: readOperand('fee', parseCost) ?? 0,
    cashOut: cashOut || (readOperand('prize', parseCashOut) ?? cashOut),
    bounties: readOperand('bounties', parseCashOut) ?? 0,
    profit,
  };
}

/** Completes the operands of a row that states no profit. */
function completeOperands(stated: StatedAmounts, isBlankCashOutZero: boolean): StatedAmounts {
  const { buyIn, fee, bounties } = stated;
  const cashOut = stated.cashOut ?? (isBlankCashOutZero ? 0 : null);
  return {
    ...stated,
    // Some trackers repeat the whole buy-in as the entry fee.
    buyIn: buyIn !== null && fee < buyIn / 2 ? buyIn + fee : buyIn,
    cashOut: cashOut === null ? null : cashOut + bounties,
  };
}

/** Separates the first buy-in from the rebuys, which some trackers include in the buy-in. */
function resolveInvestment(stated: StatedAmounts, isTournament: boolean): Investment {
  const { buyIn, totalBuyIn, rebuyCount, rebuyTotal, cashOut, profit } = stated;
  if (totalBuyIn !== null) {
    const firstBuyIn = Math.min(buyIn ?? Math.max(totalBuyIn - rebuyTotal, 0), totalBuyIn);
    return { buyIn: firstBuyIn, rebuyTotal: totalBuyIn - firstBuyIn };
  }
  if (buyIn === null) return { buyIn, rebuyTotal };

  const impliedTotal = profit === null || cashOut === null ? null : cashOut - profit;
  if (impliedTotal === buyIn && rebuyTotal < buyIn)
    return { buyIn: buyIn - rebuyTotal, rebuyTotal };
  if (rebuyTotal > 0 || rebuyCount === 0) return { buyIn, rebuyTotal };
  if (isTournament || impliedTotal === buyIn * (1 + rebuyCount)) {
    return { buyIn, rebuyTotal: buyIn * rebuyCount };
  }
  if (profit !== null) return { buyIn, rebuyTotal };
  throw new RuleError(
    `rebuyCount (${rebuyCount}) has no rebuy amount`,
    'It counts rebuys but gives no amount for them. If the buy-in includes them, leave that column out.',
  );
}

/** Returns equal parts of total. The first parts take one minor unit each of the remainder. */
function splitRebuys(total: number, rebuyCount: number): number[] {
  const length = Math.min(Math.max(rebuyCount, 1), total);
  return Array.from({ length }, (_, index) => Math.ceil((total - index) / length));
}

export function readAmounts(row: RowReader, currency: Currency, isTournament: boolean): RowAmounts {
  const { mapping } = row.format;
  // A tournament log leaves the prize blank when there was none.
  const isBlankCashOutZero = mapping.includes('cashOut') ? isTournament : mapping.includes('prize');
  const amounts = readStatedAmounts(row, currency);
  const stated = amounts.profit === null ? completeOperands(amounts, isBlankCashOutZero) : amounts;
  const { cashOut } = stated;
  const { buyIn, rebuyTotal } = resolveInvestment(stated, isTournament);
  assertAmountInRange(rebuyTotal, currency);
  const derivedProfit = calculateProfit({ buyIn, cashOut, importedProfit: null }, rebuyTotal);
  const profit = stated.profit ?? derivedProfit;
  if (profit === null) {
    throw new RuleError(
      'profit is blank and cannot be derived',
      'It needs a profit, or both a buy-in and a cash-out.',
    );
  }
  return {
    buyIn,
    cashOut,
    importedProfit: profit === derivedProfit ? null : profit,
    rebuyAmounts: splitRebuys(rebuyTotal, stated.rebuyCount),
    profit,
  };
}
