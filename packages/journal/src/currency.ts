import { EUR, HKD, JPY, KRW, MOP, MYR, PHP, TWD, USD } from 'dinero.js/currencies';

export const CURRENCIES = ['USD', 'EUR', 'TWD', 'HKD', 'MOP', 'JPY', 'KRW', 'PHP', 'MYR'] as const;

export type Currency = (typeof CURRENCIES)[number];

interface CurrencyDefinition {
  name: string;
  /** Fixed per currency: locale data would render USD, TWD, HKD and MOP all as "$". */
  symbol: string;
  iso: { code: string; base: number | readonly number[]; exponent: number };
}

export const CURRENCY_DEFINITIONS: Record<Currency, CurrencyDefinition> = {
  USD: { name: 'US dollar', symbol: '$', iso: USD },
  EUR: { name: 'Euro', symbol: '€', iso: EUR },
  TWD: { name: 'New Taiwan dollar', symbol: 'NT$', iso: TWD },
  HKD: { name: 'Hong Kong dollar', symbol: 'HK$', iso: HKD },
  MOP: { name: 'Macanese pataca', symbol: 'MOP$', iso: MOP },
  JPY: { name: 'Japanese yen', symbol: '¥', iso: JPY },
  KRW: { name: 'South Korean won', symbol: '₩', iso: KRW },
  PHP: { name: 'Philippine peso', symbol: '₱', iso: PHP },
  MYR: { name: 'Malaysian ringgit', symbol: 'RM', iso: MYR },
};

export function isCurrency(value: string): value is Currency {
  return CURRENCIES.some((currency) => currency === value);
}

export function getDecimalCount(currency: Currency): number {
  return CURRENCY_DEFINITIONS[currency].iso.exponent;
}

/** Returns the number of minor units in one major unit: 100 for USD, 1 for JPY. */
export function getMinorUnitScale(currency: Currency): number {
  return 10 ** getDecimalCount(currency);
}
