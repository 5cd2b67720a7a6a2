import { findCurrencyCode } from './cells/currencyCode.ts';
import type { DateOrder } from './cells/dates.ts';
import { findDurationUnit } from './cells/durations.ts';
import { HEADER_SYNONYMS } from './headerSynonyms.ts';
import { IMPORT_FIELDS, type ImportField } from './importFields.ts';

const BRACKETS_PATTERN = /[([][^)\]]*[)\]]/g;
/** Marks a column such as "Profit (bb)" or "$/hr", which is derived from the one that it names. */
const DERIVED_PATTERN = /%|\/ ?(h|hr|hour)\b|\bper\b|[([].*\b(bbs?|big blinds|cum\w*|running)\b/i;
/** In a header these are English words, not currencies. */
const NON_CURRENCY_WORDS = ['all', 'top', 'won', 'p'];
const FILLER_WORDS = ['session', 'poker', 'amount', 'amt', 'my', 'of', 'the', 'local', 'cents'];
const SCALE_PATTERNS: [scale: number, pattern: RegExp][] = [
  [0.01, /cents\)?$/i],
  [1000, /[([]\W*k\W*[)\]]|\D000s?[)\]]|thousands|[([][千천]/i],
  [10_000, /[([][万萬만]/],
];
const MAX_HEADER_LENGTH = 80;

export function listSynonyms(field: ImportField): string[] {
  return HEADER_SYNONYMS[field].split(/\s+/);
}

const KNOWN_NAMES = new Set(IMPORT_FIELDS.flatMap(listSynonyms));

/** Returns lowercase words without accents. A currency symbol is a word. */
function splitWords(header: string): string[] {
  return header
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\+ ?\/? ?[-−]|±/, ' plusminus ')
    .replace(/#\d|\d(st|nd|rd|th)\b/, ' ')
    .replace('#', ' count ')
    .replace(/(\b(nt|hk|mop|us|ca?|au?|nz|s|r))?[$€£¥₩₱]/g, ' $& ')
    .split(/[\s\d_\-–/\\.,:;&+*?'()[\]]+/)
    .filter((word) => word !== '');
}

function findWordCurrency(word: string): string | undefined {
  return NON_CURRENCY_WORDS.includes(word) ? undefined : findCurrencyCode(word);
}

/** Returns the synonym that header spells, without its unit, or an empty string if it has none. */
export function normalizeHeader(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return '';
  const text = header.normalize('NFKC');
  if (DERIVED_PATTERN.test(text)) return '';
  const words = splitWords(text).filter((word) => !findWordCurrency(word));
  const wordsWithoutUnit = words.filter((word) => !findDurationUnit(word) && word !== 'in');
  const isTimeSpan = /duration|length|time|break|pause|dauer/.test(words.join(''));
  const candidates = [
    words,
    splitWords(text.replace(BRACKETS_PATTERN, '')),
    // "Profit in EUR", and "Duration in minutes".
    words.at(-1) === 'in' ? words.slice(0, -1) : [],
    words.filter((word) => !FILLER_WORDS.includes(word)),
    isTimeSpan ? wordsWithoutUnit.filter((word) => !FILLER_WORDS.includes(word)) : [],
  ];
  return candidates.map((parts) => parts.join('')).find((name) => KNOWN_NAMES.has(name)) ?? '';
}

/** Returns the currency code in a header such as "Profit (€)". */
export function findHeaderCurrency(header: string): string | undefined {
  return splitWords(header).map(findWordCurrency).find(Boolean);
}

/** Returns the major units in one unit of a header such as "Profit (k)" or "buy_in_cents". */
export function getHeaderScale(header: string): number {
  const text = header.normalize('NFKC');
  return SCALE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 1;
}

/** Returns the milliseconds in the unit of a header such as "Duration (min)" or "breakminutes". */
export function findHeaderDurationUnit(header: string): number | undefined {
  // 時間 and 시간 mean both "time" and "hours".
  const text = header.replace(/minutes|hours/i, ' $& ').replace(/時間|시간/, '');
  return splitWords(text).map(findDurationUnit).find(Boolean);
}

/** Returns the order in a header such as "Date (dd/mm/yyyy)". */
export function findHeaderDateOrder(header: string): DateOrder | undefined {
  if (/\bdd?\W?mm?\W?yy/i.test(header)) return 'dayFirst';
  return /\bmm?\W?dd?\W?yy/i.test(header) ? 'monthFirst' : undefined;
}
