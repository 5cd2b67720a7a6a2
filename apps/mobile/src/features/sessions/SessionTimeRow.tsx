import { findFutureTimeError } from '@poker-journal/journal/sessions/validation';
import {
  fromWallClockTime,
  toWallClockTime,
  type SessionStart,
} from '@poker-journal/journal/sessions/wallClock';
import {
  formatClockTime,
  formatMonthAndDay,
  formatShortWeekday,
} from '@poker-journal/journal/time/format';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { FieldRow } from '../../ui/lists/FieldRow.tsx';
import { DateTimeSheet } from '../../ui/sheets/DateTimeSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { joinParts } from './sessionText.ts';

interface SessionTimeSheetProps {
  title: string;
  session: SessionStart;
  initialInstant: number;
  onChange: (instant: number) => void;
  onClear?: () => void;
}

/** Picks an instant by the wall clock of session. */
export function SessionTimeSheet({
  session,
  initialInstant,
  onChange,
  ...sheetProps
}: SessionTimeSheetProps): ReactNode {
  const { getNow } = useServices();
  return (
    <DateTimeSheet
      {...sheetProps}
      mode="datetime"
      initialValue={toWallClockTime(session, initialInstant)}
      findError={(localTime) =>
        findFutureTimeError(fromWallClockTime(session, localTime), getNow())?.userMessage
      }
      onSubmit={(localTime) => onChange(fromWallClockTime(session, localTime))}
    />
  );
}

interface SessionTimeRowProps extends Omit<SessionTimeSheetProps, 'title' | 'initialInstant'> {
  label: string;
  instant: number | null;
  /** Where the picker opens while instant is null. Defaults to the current time. */
  defaultInstant?: number;
  placeholder?: string;
  error?: string;
}

export function SessionTimeRow({
  label,
  instant,
  defaultInstant,
  placeholder,
  error,
  ...sheetProps
}: SessionTimeRowProps): ReactNode {
  const { getNow, uses24HourClock } = useServices();
  const openSheet = useOpenSheet();

  function formatInstant(value: number): string {
    const localTime = toWallClockTime(sheetProps.session, value);
    return joinParts(
      `${formatShortWeekday(localTime)}, ${formatMonthAndDay(localTime)}`,
      formatClockTime(localTime, uses24HourClock),
    );
  }

  function openPicker(): void {
    const initialInstant = instant ?? defaultInstant ?? getNow();
    openSheet(<SessionTimeSheet {...sheetProps} title={label} initialInstant={initialInstant} />);
  }

  return (
    <FieldRow
      label={label}
      value={instant === null ? null : formatInstant(instant)}
      placeholder={placeholder}
      error={error}
      onPress={openPicker}
    />
  );
}
