import { getLocalStartTime } from '@poker-journal/journal/sessions/session';
import { fromWallClockTime, moveSessionStart } from '@poker-journal/journal/sessions/wallClock';
import { formatDuration, MINUTE_MS } from '@poker-journal/journal/time/duration';
import { formatDate } from '@poker-journal/journal/time/format';
import type { LocalTime } from '@poker-journal/journal/time/localTime';
import type { ReactNode } from 'react';
import { FieldRow } from '../../ui/lists/FieldRow.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { DateTimeSheet } from '../../ui/sheets/DateTimeSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { SessionTimeRow } from '../sessions/SessionTimeRow.tsx';
import { DurationSheet } from './DurationSheet.tsx';
import type { SessionFormProps } from './useSessionForm.ts';

/** Where the duration sheet and the end time picker open without a value. */
const TYPICAL_SESSION_MINUTES = 240;

function DateField({ form: { input, updateInput, getError } }: SessionFormProps): ReactNode {
  const openSheet = useOpenSheet();
  const localStartTime = getLocalStartTime(input);

  function moveSession(localTime: LocalTime): void {
    const start = moveSessionStart(input, fromWallClockTime(input, localTime));
    const shiftMs = start.startedAt - input.startedAt;
    updateInput({ ...start, endedAt: input.endedAt === null ? null : input.endedAt + shiftMs });
  }

  const sheet = (
    <DateTimeSheet title="Date" mode="date" initialValue={localStartTime} onSubmit={moveSession} />
  );
  return (
    <FieldRow
      label="Date"
      value={formatDate(localStartTime)}
      error={getError('startedAt')}
      onPress={() => openSheet(sheet)}
    />
  );
}

interface DurationFieldProps {
  label: string;
  minutes: number | null;
  defaultMinutes?: number;
  error?: string;
  onChange: (minutes: number) => void;
}

function DurationField({
  label,
  minutes,
  defaultMinutes = 0,
  error,
  onChange,
}: DurationFieldProps): ReactNode {
  const openSheet = useOpenSheet();
  const sheet = (
    <DurationSheet title={label} initialMinutes={minutes ?? defaultMinutes} onSubmit={onChange} />
  );
  return (
    <FieldRow
      label={label}
      value={minutes ? formatDuration(minutes * MINUTE_MS) : null}
      error={error}
      onPress={() => openSheet(sheet)}
    />
  );
}

/** The date of an ended session, and either its clock times or only its duration. */
export function EndedTimeFields({ form }: SessionFormProps): ReactNode {
  const { input, updateInput, getError } = form;
  const { startedAt, hasStartTime, endedAt, statedMinutes } = input;

  return (
    <ListPanel>
      <DateField form={form} />
      <SessionTimeRow
        label="Started"
        session={input}
        instant={hasStartTime ? startedAt : null}
        defaultInstant={startedAt}
        onChange={(at) => updateInput({ ...moveSessionStart(input, at), hasStartTime: true })}
        onClear={() => updateInput({ hasStartTime: false, endedAt: null })}
      />
      {(hasStartTime || endedAt !== null) && (
        <SessionTimeRow
          label="Ended"
          session={input}
          instant={endedAt}
          defaultInstant={startedAt + (statedMinutes ?? TYPICAL_SESSION_MINUTES) * MINUTE_MS}
          error={getError('endedAt')}
          onChange={(at) => updateInput({ endedAt: at })}
          onClear={() => updateInput({ endedAt: null })}
        />
      )}
      {hasStartTime && endedAt !== null ? (
        <DurationField
          label="Untimed breaks"
          minutes={input.breakMinutes}
          error={getError('breakMinutes')}
          onChange={(breakMinutes) => updateInput({ breakMinutes })}
        />
      ) : (
        <DurationField
          label="Time played"
          minutes={statedMinutes}
          defaultMinutes={TYPICAL_SESSION_MINUTES}
          onChange={(minutes) => updateInput({ statedMinutes: minutes || null })}
        />
      )}
    </ListPanel>
  );
}

/** The start of a live session. isNow shows "Now" for a start that is set on submit. */
export function LiveStartField({
  form: { input, updateInput, getError },
  isNow = false,
}: SessionFormProps & { isNow?: boolean }): ReactNode {
  return (
    <SessionTimeRow
      label="Started"
      session={input}
      instant={isNow ? null : input.startedAt}
      placeholder="Now"
      error={getError('startedAt')}
      onChange={(at) => updateInput(moveSessionStart(input, at))}
    />
  );
}
