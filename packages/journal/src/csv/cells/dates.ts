import { isExists } from 'date-fns/isExists';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { parse } from 'date-fns/parse';
import type { LocalTime } from '../../time/localTime.ts';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_LOCALES = [enUS, de, fr, es];
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

/** Caches findMonth, which costs more than the rest of a row. */
const monthsByWord = new Map<string, number | undefined>();

/** Returns 1 for January. */
function findMonth(word: string): number | undefined {
  if (!monthsByWord.has(word)) {
    const months = MONTH_LOCALES.flatMap((locale) =>
      [word, `${word}.`].map((name) => parse(name, 'MMMM', 0, { locale }).getMonth() + 1),
    );
    monthsByWord.set(word, months.find(Number.isInteger));
  }
  return monthsByWord.get(word);
}

function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (year + 1900 >= MIN_YEAR ? 1900 : 2000);
}

function createDate(writtenYear: number, month: number, day: number): LocalTime | null {
  const year = expandYear(writtenYear);
  const isValid = year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day);
  return isValid ? Date.UTC(year, month - 1, day) : null;
}

/** Returns the midnight of "2026-03-14", "14/03/26", "Sat, Mar 14th 2026" or "2026年3月14日". */
export function parseDate(text: string, dateOrder: DateOrder): LocalTime | null {
  const digitRuns = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = NaN, second = NaN, third = NaN] = digitRuns.map(Number);
  const isYearFirst = digitRuns[0]?.length === 4;

  if (digitRuns.length === 2) {
    // The last match, since a weekday comes first and "mar" is Tuesday in French and Spanish.
    const words = text.toLowerCase().match(/[a-zà-ÿ]{3,}/g) ?? [];
    const month = words.flatMap((word) => findMonth(word) ?? []).pop() ?? NaN;
    return isYearFirst ? createDate(first, month, second) : createDate(second, month, first);
  }
  if (digitRuns.length !== 3) return null;
  if (isYearFirst) return createDate(first, second, third);
  return dateOrder === 'dayFirst'
    ? createDate(third, second, first)
    : createDate(third, first, second);
}
