import * as isoCurrencies from 'dinero.js/currencies';
import { CURRENCIES, CURRENCY_DEFINITIONS } from '../../currency.ts';

/** The result for a symbol or name that several currencies share. */
export const ANY_DOLLAR = '$';

/** Unsupported currencies are listed too, so that their rows are skipped by name. */
const ALIASES_BY_CODE = {
  [ANY_DOLLAR]: '$ dollar dollars 元',
  USD: 'us$ $us usdollars unitedstatesdollar 美元 美金',
  EUR: 'euros',
  TWD: 'nt ntd taiwandollar 台幣 新台幣',
  HKD: 'hk 港幣 港币 港元',
  MOP: 'pataca patacas 澳門元',
  JPY: 'jp¥ yen 円 千円 万円',
  KRW: 'won koreanwon 원 천원 만원',
  PHP: 'p',
  MYR: 'ringgit',
  GBP: '£',
  CAD: 'c$ ca$',
  AUD: 'a$ au$',
  NZD: 'nz$',
  SGD: 's$',
  BRL: 'r$',
  MXN: 'mx$',
  CNY: 'cn¥ rmb 人民币',
  INR: '₹',
  THB: '฿',
  VND: '₫',
  RUB: '₽',
  ILS: '₪',
  CZK: 'kč',
  PLN: 'zł',
};

function normalizeAlias(alias: string): string {
  return alias.toLowerCase().replace(/[\s.()]/g, '');
}

function indexCodesByAlias(): Map<string, string> {
  const codes = new Map(Object.keys(isoCurrencies).map((code) => [code.toLowerCase(), code]));
  for (const code of CURRENCIES) {
    const { name, symbol } = CURRENCY_DEFINITIONS[code];
    codes.set(normalizeAlias(name), code).set(normalizeAlias(symbol), code);
  }
  for (const [code, aliases] of Object.entries(ALIASES_BY_CODE)) {
    for (const alias of aliases.split(' ')) codes.set(alias, code);
  }
  return codes;
}

const CODES_BY_ALIAS = indexCodesByAlias();

/** Returns the ISO 4217 code or ANY_DOLLAR for "eur", "Euro", "€" or "EUR (€)". */
export function findCurrencyCode(text: string): string | undefined {
  const alias = normalizeAlias(text);
  const isoCode = /\b[a-z]{3}\b/i.exec(text)?.[0].toLowerCase() ?? '';
  const hasSymbolAndCode =
    isoCode.toUpperCase() in isoCurrencies &&
    CODES_BY_ALIAS.has(alias.replace(isoCode, '').replace('-', ''));
  return CODES_BY_ALIAS.get(alias) ?? (hasSymbolAndCode ? CODES_BY_ALIAS.get(isoCode) : undefined);
}
