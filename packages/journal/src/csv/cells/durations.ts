import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/duration.ts';

const UNIT_PATTERNS: [unitMs: number, pattern: RegExp][] = [
  [DAY_MS, /^(d|days?)$/],
  [HOUR_MS, /^(h|hrs?|hours?|std|stunden?|heures?|horas?|ore|uur|小時|小时|時間|시간)$/],
  [MINUTE_MS, /^(m|mn|mins?|minut[a-z]+|分|分鐘|分钟|분)$/],
  [SECOND_MS, /^(s|secs?|seconds?|秒|초)$/],
  [1, /^(ms|millis|milliseconds)$/],
];
const MAX_DURATION_LENGTH = 40;

/** Returns the milliseconds in the unit that a lowercase word names. */
export function findDurationUnit(word: string): number | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

function parseDecimal(text: string): number {
  return /^[\d.,]+(e[+-]?\d+)?$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Parses "5h 30m", "5h30", "2.5 hours" or "PT5H30M". Returns NaN for other text. */
function parseUnitDuration(text: string): number {
  const parts = text
    .toLowerCase()
    .replace(/^pt|\band\b|, /g, ' ')
    .trim()
    .split(/(\d+(?:[.,]\d+)?)/);
  if (parts[0] !== '' || parts.length === 1) return NaN;
  let durationMs = 0;
  let unitMs = NaN;
  for (let index = 1; index < parts.length; index += 2) {
    const unitName = parts[index + 1]?.replace(/[\s.]|\b:/g, '') ?? '';
    unitMs = unitName === '' ? unitMs / 60 : (findDurationUnit(unitName) ?? NaN);
    durationMs += parseDecimal(parts[index] ?? '') * unitMs;
  }
  return durationMs;
}

/** Returns milliseconds. defaultUnitMs is the unit of a bare number. */
export function parseDuration(text: string, defaultUnitMs: number): number | null {
  if (text.length > MAX_DURATION_LENGTH) return null;
  const clockMatch = /^(\d+):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?(?:h|hrs?|std)?$/i.exec(text);
  if (clockMatch) {
    const [, hours, minutes, seconds = 0] = clockMatch;
    return Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
  }
  const value = parseDecimal(text);
  const durationMs = Number.isNaN(value) ? parseUnitDuration(text) : value * defaultUnitMs;
  return Number.isFinite(durationMs) ? durationMs : null;
}

/** Returns the largest unit in which the median bare number of cells is at most maxMedianMs. */
export function inferDurationUnit(cells: readonly string[], maxMedianMs: number): number {
  const values = cells.map(parseDecimal).filter((value) => value > 0);
  // A spreadsheet's difference of two times is a fraction of a day, such as 0.1875.
  const hasLongFraction = cells.some((cell) => /^0[.,]\d\d0*[1-9]/.test(cell));
  if (hasLongFraction && values.every((value) => value * DAY_MS < maxMedianMs)) return DAY_MS;
  const median = values.sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;
  return [HOUR_MS, MINUTE_MS, SECOND_MS].find((unitMs) => median * unitMs <= maxMedianMs) ?? 1;
}
