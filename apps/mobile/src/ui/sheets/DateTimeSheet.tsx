import { MINUTE_MS } from '@poker-journal/journal/time/duration';
import type { LocalTime } from '@poker-journal/journal/time/localTime';
import { useState, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../../services/dateTimePicker.ts';
import { useServices } from '../../services/services.ts';
import { Button, TextButton } from '../controls/Button.tsx';
import { ErrorMessage } from '../ErrorMessage.tsx';
import { useClose } from '../layout/useClose.ts';
import { Sheet } from './Sheet.tsx';

interface DateTimeSheetProps extends Pick<DateTimePickerProps, 'mode'> {
  title: string;
  initialValue: LocalTime;
  /** Returns the message for an invalid value, which blocks submitting. */
  findError?: (value: LocalTime) => string | undefined;
  onSubmit: (value: LocalTime) => void;
  /** Adds a Clear button, for an optional value. */
  onClear?: () => void;
}

export function DateTimeSheet({
  title,
  mode,
  initialValue,
  findError,
  onSubmit,
  onClear,
}: DateTimeSheetProps): ReactNode {
  const { DateTimePicker } = useServices();
  const closeSheet = useClose();
  const [value, setValue] = useState(initialValue);
  const error = findError?.(value);

  function handleSubmit(): void {
    closeSheet();
    // The picker does not show the seconds of initialValue, which would turn 4h into 3h 59m.
    onSubmit(Math.floor(value / MINUTE_MS) * MINUTE_MS);
  }

  function handleClear(): void {
    closeSheet();
    onClear?.();
  }

  return (
    <Sheet
      title={title}
      trailing={onClear && <TextButton label="Clear" onPress={handleClear} />}
      footer={<Button label="Done" isDisabled={error !== undefined} onPress={handleSubmit} />}
    >
      <DateTimePicker label={title} mode={mode} value={value} onChange={setValue} />
      <ErrorMessage message={error} />
    </Sheet>
  );
}
