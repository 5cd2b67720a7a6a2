import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/duration.ts';
import type { LocalTime } from '../../time/localTime.ts';
import { DATE_ORDERS, parseDate, type DateOrder } from './dates.ts';

/** A date, a time of day or both, as a cell states them. */
export interface Timestamp {
  /** The midnight that starts the day. */
  date: LocalTime | null;
  timeOfDayMs: number | null;
  /** Minutes ahead of UTC. 'utc' fixes the instant but not where the session was played. */
  zone: number | 'utc' | null;
}

export type CellPair = readonly [startCell: string, endCell: string];

/** Day 0 of spreadsheet serial dates. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const MAX_TIMESTAMP_LENGTH = 80;
const RANGE_SEPARATOR = ' → ';
/** Groups: text before the time, hours, minutes, seconds, "a" or "p", text after the time. */
const TIME_PATTERN = /^(|.*?[\st,@_])(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])m?\b)?(.*)$/;

/** Parses "+08:00", "-0500" or "UTC+8" into minutes ahead of UTC. */
export function parseUtcOffset(text: string): number | null {
  const match = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4]):?([0-5]\d)?(?: ?[([].*)?$/i.exec(text);
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
  return match[1] === '-' ? 0 - minutes : minutes;
}

/** Rewrites "7 p.m.", "7.15pm", "19h30", "1930" and "下午7:30" to match TIME_PATTERN. */
function normalizeTime(text: string): string {
  return text
    .toLowerCase()
    .replace(/([ap])\. ?m\.?/, '$1m')
    .replace(/ ?uhr$/, '')
    .replace(/(\d)[時时点點시] ?(\d\d)?[分분]?/, '$1h$2')
    .replace(/(^|\s)(\d\d?)[.h](\d\d)(?= ?[ap]m$|$)/, '$1$2:$3')
    .replace(/^(\d\d?)(\d\d)(?= ?[ap]m$|$)/, '$1:$2')
    .replace(/(^|[^\d:])(\d\d?)(?:h$|(?= ?[ap]m?$))/, '$1$2:00')
    .replace(/^\d\d?$/, '$&:00')
    .replace(/(?:上午|凌晨|午前|오전) ?([\d:]+)/, ' $1am')
    .replace(/(?:下午|晚上|午後|오후) ?([\d:]+)/, ' $1pm')
    .replace('noon', '12:00')
    .replace('midnight', '0:00');
}

function splitTime(time: number, zone: Timestamp['zone']): Timestamp {
  const roundedTime = Math.round(time / SECOND_MS) * SECOND_MS;
  const timeOfDayMs = roundedTime % DAY_MS;
  return { date: roundedTime - timeOfDayMs, timeOfDayMs, zone };
}

/** Parses a spreadsheet's serial date or fraction of a day, or a Unix time. */
function parseNumericTimestamp(text: string): Timestamp | null {
  const value = Number(text.replace(',', '.'));
  if (Number.isNaN(value)) return null;
  const serialTimestamp = splitTime(SERIAL_EPOCH + value * DAY_MS, null);
  if (/^[3-6]\d{4}([.,]0+)?$/.test(text)) return { ...serialTimestamp, timeOfDayMs: null };
  if (/^[3-6]\d{4}[.,]\d+$/.test(text)) return serialTimestamp;
  // "0.30" is half past midnight, whereas "0.75" and "0.8125" are fractions.
  if (/^0[.,](\d|25|75|\d{3,})$/.test(text)) {
    return { ...splitTime(value * DAY_MS, null), date: null };
  }
  if (/^[12]\d{9}(\.\d+)?$/.test(text)) return splitTime(value * SECOND_MS, 'utc');
  return /^[12]\d{12}$/.test(text) ? splitTime(value, 'utc') : null;
}

function parseTextTimestamp(text: string, dateOrder: DateOrder): Timestamp | null {
  const match = TIME_PATTERN.exec(normalizeTime(text));
  if (!match) {
    const date = parseDate(text, dateOrder);
    return date === null ? null : { date, timeOfDayMs: null, zone: null };
  }

  const [, prefix = '', hourText, minutes, seconds = 0, meridiem, suffix = ''] = match;
  let hours = Number(hourText);
  if (hours > 24 || Number(minutes) > 59 || Number(seconds) > 59) return null;
  if (meridiem && hours <= 12) hours = (hours % 12) + (meridiem === 'p' ? 12 : 0);
  const timeOfDayMs = hours * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;

  const zone = /^ ?(z|utc|gmt)$/.test(suffix) ? 'utc' : parseUtcOffset(suffix.trim());
  const dateText = zone === null ? `${prefix} ${suffix}` : prefix;
  if (!/\d/.test(dateText)) return { date: null, timeOfDayMs, zone };
  const date = parseDate(dateText.trim(), dateOrder);
  return date === null ? null : { date, timeOfDayMs, zone };
}

/** Returns the start if cell is a range. */
export function parseTimestamp(cell: string, dateOrder: DateOrder): Timestamp | null {
  const [text = ''] = cell.split(RANGE_SEPARATOR);
  if (text.length > MAX_TIMESTAMP_LENGTH) return null;
  return parseNumericTimestamp(text) ?? parseTextTimestamp(text, dateOrder);
}

/** Returns the end of "Mar 14, 2026 7:00 PM → 11:00 PM", or null if cell is not a range. */
export function parseRangeEnd(cell: string, dateOrder: DateOrder): Timestamp | null {
  const [, text] = cell.split(RANGE_SEPARATOR);
  return text ? parseTimestamp(text, dateOrder) : null;
}

/** Returns the order in which endCell is the day after startCell. In the other, a month passes. */
function findOvernightOrder([startCell, endCell]: CellPair): DateOrder | undefined {
  const orders = DATE_ORDERS.filter((order) => {
    const startDate = parseTimestamp(startCell, order)?.date ?? NaN;
    return parseTimestamp(endCell, order)?.date === startDate + DAY_MS;
  });
  return orders.length === 1 ? orders[0] : undefined;
}

export interface DateOrderDetection {
  /** Null if the cells fit both orders with different results, or contradict each other. */
  dateOrder: DateOrder | null;
  /** A cell whose date depends on the order, or an empty string. */
  exampleCell: string;
}

/** An order is proven by a day above 12 in cells or, failing that, by an overnight session. */
export function detectDateOrder(
  cells: readonly string[],
  sessionSpans: readonly CellPair[] = [],
): DateOrderDetection {
  const detectedOrders = new Set<DateOrder>();
  let exampleCell = '';
  for (const cell of new Set(cells)) {
    if (/^\d{4}|^[\d:]+$/.test(cell)) continue;
    const dayFirstDate = parseTimestamp(cell, 'dayFirst')?.date;
    const monthFirstDate = parseTimestamp(cell, 'monthFirst')?.date;
    if (dayFirstDate === monthFirstDate) continue;
    exampleCell ||= cell;
    if (monthFirstDate === undefined) detectedOrders.add('dayFirst');
    if (dayFirstDate === undefined) detectedOrders.add('monthFirst');
  }
  if (exampleCell !== '' && detectedOrders.size === 0) {
    for (const order of sessionSpans.map(findOvernightOrder)) if (order) detectedOrders.add(order);
  }
  const [dateOrder = 'dayFirst'] = detectedOrders;
  const isAmbiguous = exampleCell !== '' && detectedOrders.size !== 1;
  return { dateOrder: isAmbiguous ? null : dateOrder, exampleCell };
}
