import { CURRENCY_DEFINITIONS, isCurrency, type Currency } from '../../currency.ts';
import { RuleError } from '../../ruleError.ts';
import { ANY_DOLLAR, findCurrencyCode } from '../cells/currencyCode.ts';
import { parseNumber } from '../cells/numbers.ts';
import type { Stakes } from '../cells/stakes.ts';
import { RESULT_FIELDS } from '../importFields.ts';
import type { RowReader } from './rowReader.ts';

interface RowCurrency {
  currency: Currency;
  /** True if the row names no currency, or only "$". */
  isCurrencyAssumed: boolean;
}

function isDollar(currency: Currency): boolean {
  return CURRENCY_DEFINITIONS[currency].symbol.endsWith('$');
}

/** The stakes count only if neither the currency column nor an amount names a currency. */
function listCurrencyCodes(row: RowReader, stakes: Stakes | null): string[] {
  const { columnIndexes, headerCurrencyCodes } = row.format;
  const codes: (string | null | undefined)[] = [
    row.readValue('currency', (cell) => findCurrencyCode(cell) ?? null),
  ];
  for (const field of RESULT_FIELDS) {
    for (const index of columnIndexes[field] ?? []) {
      const cell = row.cells[index];
      if (cell) codes.push(parseNumber(cell)?.currencyCode, headerCurrencyCodes[index]);
    }
  }
  if (codes.every((code) => !code || code === ANY_DOLLAR)) {
    codes.push(stakes?.smallBlind?.currencyCode, stakes?.bigBlind.currencyCode);
  }
  return codes.filter((code) => typeof code === 'string');
}

export function readCurrency(row: RowReader, stakes: Stakes | null): RowCurrency {
  const codes = new Set(listCurrencyCodes(row, stakes));
  const hasDollarSign = codes.delete(ANY_DOLLAR);
  const [code, otherCode] = codes;
  if (code === undefined) {
    const { currency } = row.format;
    const isOverridden = hasDollarSign && !isDollar(currency);
    return { currency: isOverridden ? 'USD' : currency, isCurrencyAssumed: true };
  }
  if (!isCurrency(code)) {
    throw new RuleError(`currency (${code}) is unsupported`, `${code} isn’t a supported currency.`);
  }
  if (otherCode !== undefined || (hasDollarSign && !isDollar(code))) {
    const names = `${code} and ${otherCode ?? ANY_DOLLAR}`;
    throw new RuleError(`row has two currencies (${names})`, `It mixes ${names}.`);
  }
  return { currency: code, isCurrencyAssumed: false };
}
