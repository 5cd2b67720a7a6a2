import type { DateTimePickerProps } from '@poker-journal/mobile/services/dateTimePicker.ts';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

const TEXT_LENGTHS = { date: 'YYYY-MM-DD'.length, datetime: 'YYYY-MM-DDTHH:mm'.length };

/** Returns "2027-01-22" or "2027-01-22T19:42". */
export function formatPickerText({ mode, value }: DateTimePickerProps): string {
  return new Date(value).toISOString().slice(0, TEXT_LENGTHS[mode]);
}

/** Calls onChange if text is complete. Mode "date" keeps the time of day, as native pickers do. */
export function applyPickerText(
  { mode, value, onChange }: DateTimePickerProps,
  text: string,
): void {
  const suffix = mode === 'date' ? new Date(value).toISOString().slice(TEXT_LENGTHS.date) : 'Z';
  const localTime = Date.parse(text + suffix);
  if (text.length === TEXT_LENGTHS[mode] && !Number.isNaN(localTime)) onChange(localTime);
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <TextInput
      aria-label={props.label}
      defaultValue={formatPickerText(props)}
      onChangeText={(text) => applyPickerText(props, text)}
    />
  );
}
