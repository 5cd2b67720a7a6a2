import type { LocalTime } from '@poker-journal/journal/time/localTime';

/** The picker edits a wall-clock reading, so the device's time zone has no effect on it. */
export interface DateTimePickerProps {
  /** The accessibility label. */
  label: string;
  mode: 'date' | 'datetime';
  value: LocalTime;
  onChange: (value: LocalTime) => void;
}
