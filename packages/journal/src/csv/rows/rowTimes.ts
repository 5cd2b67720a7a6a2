import { RuleError } from '../../ruleError.ts';
import type { SessionValues } from '../../sessions/session.ts';
import {
  createDeviceStart,
  fromWallClockTime,
  toWallClockTime,
  type SessionStart,
} from '../../sessions/wallClock.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/duration.ts';
import {
  fromDeviceLocalTime,
  getDayStart,
  toLocalTime,
  type LocalTime,
} from '../../time/localTime.ts';
import { parseDuration } from '../cells/durations.ts';
import {
  parseRangeEnd,
  parseTimestamp,
  parseUtcOffset,
  type Timestamp,
} from '../cells/timestamps.ts';
import type { ImportField } from '../importFields.ts';
import { createCellError, type RowReader } from './rowReader.ts';

export interface RowStart extends SessionStart {
  hasStartTime: boolean;
  /** The start as the file writes it, which is the same in every device time zone. */
  writtenStart: LocalTime;
}

type PlayTime = Pick<SessionValues, 'endedAt' | 'statedMinutes' | 'breakMinutes'>;

/** From "7:00" to "1:00" can be 6 hours or 18. */
const TWELVE_HOUR_PATTERN = /^([1-9]|1[0-2])(:\d\d)?$/;
const MAX_STATED_DURATION_MS = 31 * DAY_MS;
/** Hours with one decimal are off by up to three minutes. */
const HOURS_TOLERANCE_MINUTES = 3;
const MINUTES_TOLERANCE_MINUTES = 0.5;

function readTimestamp(row: RowReader, field: ImportField): Timestamp | null {
  return row.readOptionalValue(field, (cell) => parseTimestamp(cell, row.format.dateOrder));
}

function readMinutes(row: RowReader, field: ImportField, unitMs: number): number {
  const durationMs = row.readOptionalValue(field, (cell) => {
    const value = parseDuration(cell, unitMs);
    return value !== null && value <= MAX_STATED_DURATION_MS ? value : null;
  });
  return Math.round((durationMs ?? 0) / MINUTE_MS);
}

/** A file can have whole hours in one column and the remaining minutes in another. */
function readStatedMinutes(row: RowReader): number {
  const { durationUnitMs } = row.format;
  const isWholeHours = durationUnitMs === HOUR_MS && /^\d*$/.test(row.getCell('duration'));
  const extraMinutes = isWholeHours ? readMinutes(row, 'extraMinutes', MINUTE_MS) : 0;
  return readMinutes(row, 'duration', durationUnitMs) + extraMinutes;
}

function toSessionStart(writtenTime: LocalTime, zone: Timestamp['zone']): SessionStart {
  if (zone === null) return createDeviceStart(fromDeviceLocalTime(writtenTime));
  if (zone === 'utc') return createDeviceStart(writtenTime);
  return { startedAt: toLocalTime(writtenTime, -zone), utcOffsetMinutes: zone };
}

export function readStart(row: RowReader): RowStart {
  const day = readTimestamp(row, 'date');
  const start = readTimestamp(row, 'start');
  const date = start?.date ?? day?.date ?? null;
  if (date === null) {
    const cell = row.getCell(row.format.columnIndexes.date ? 'date' : 'start');
    throw cell ? createCellError('date', cell) : new RuleError('date is blank', 'It has no date.');
  }
  const zone = start?.zone ?? day?.zone ?? row.readOptionalValue('utcOffset', parseUtcOffset);
  // A date column pads an unknown time to midnight. With an end, midnight is the real start.
  const isPadded = day?.timeOfDayMs === 0 && !row.getCell('end') && !row.getCell('endDate');
  const timeOfDayMs = start?.timeOfDayMs ?? (isPadded ? null : day?.timeOfDayMs) ?? null;
  const hasStartTime = timeOfDayMs !== null;
  const writtenStart = date + (timeOfDayMs ?? 0);
  // Converting a date without a time from UTC would move it to the previous day.
  const startZone = zone === 'utc' && !hasStartTime ? null : zone;
  return { ...toSessionStart(writtenStart, startZone), hasStartTime, writtenStart };
}

function readEnd(row: RowReader, start: RowStart): number | null {
  const day =
    readTimestamp(row, 'endDate') ?? parseRangeEnd(row.getCell('date'), row.format.dateOrder);
  const end = readTimestamp(row, 'end');
  const timeOfDayMs = end?.timeOfDayMs ?? day?.timeOfDayMs ?? null;
  if (timeOfDayMs === null || !start.hasStartTime) return null;

  const startDate = getDayStart(toWallClockTime(start, start.startedAt));
  const date = end?.date ?? day?.date ?? startDate;
  const zone = end?.zone ?? day?.zone ?? parseUtcOffset(row.getCell('utcOffset'));
  function toInstant(time: LocalTime): number {
    return zone === null ? fromWallClockTime(start, time) : toSessionStart(time, zone).startedAt;
  }
  const isOvernight = date === startDate && toInstant(date + timeOfDayMs) < start.startedAt;
  const timeCells = [row.getCell('start'), row.getCell('end')];
  if (isOvernight && timeCells.every((cell) => TWELVE_HOUR_PATTERN.test(cell))) {
    row.warnings.push('The start and end need AM or PM.');
    return null;
  }
  const endedAt = toInstant(date + timeOfDayMs + (isOvernight ? DAY_MS : 0));
  if (endedAt < start.startedAt) row.warnings.push('The end is before the start.');
  return endedAt > start.startedAt ? endedAt : null;
}

/** A stated duration is authoritative: the rest of the time from start to end is a break. */
export function readPlayTime(row: RowReader, start: RowStart): PlayTime {
  const { durationUnitMs, breakUnitMs } = row.format;
  const endedAt = readEnd(row, start);
  const statedMinutes = readStatedMinutes(row) || null;
  if (endedAt === null) return { endedAt, statedMinutes, breakMinutes: 0 };

  const elapsedMinutes = (endedAt - start.startedAt) / MINUTE_MS;
  const isRounded = durationUnitMs === HOUR_MS && /^\d+[.,]\d$/.test(row.getCell('duration'));
  const tolerance = isRounded ? HOURS_TOLERANCE_MINUTES : MINUTES_TOLERANCE_MINUTES;
  let breakMinutes = readMinutes(row, 'breaks', breakUnitMs);
  // A duration is consistent with the times either with or without the break.
  const isConsistent = [elapsedMinutes, elapsedMinutes - breakMinutes].some(
    (minutes) => Math.abs(minutes - (statedMinutes ?? 0)) <= tolerance,
  );
  if (statedMinutes && !isConsistent) {
    breakMinutes = Math.round(elapsedMinutes) - statedMinutes;
  }
  if (breakMinutes < 0) {
    row.warnings.push('The end time is too early for the time played.');
    return { endedAt: null, statedMinutes, breakMinutes: 0 };
  }
  if (breakMinutes >= elapsedMinutes) {
    row.warnings.push('The break is longer than the session.');
    breakMinutes = 0;
  }
  return { endedAt, statedMinutes: null, breakMinutes };
}
