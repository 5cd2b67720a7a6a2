import { formatClockTime, formatDate } from '@poker-journal/journal/time/format';
import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../services/dateTimePicker.ts';
import { useServices } from '../services/services.ts';
import { FieldRow } from '../ui/lists/FieldRow.tsx';
import { ListPanel } from '../ui/lists/ListPanel.tsx';
import { SheetRows } from '../ui/sheets/Sheet.tsx';
import { useTheme } from '../ui/theme.ts';

/** A LocalTime read in UTC gives its own calendar fields. */
const TIME_ZONE_NAME = 'UTC';

function IosDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      themeVariant={scheme}
      timeZoneName={TIME_ZONE_NAME}
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={styles.spinner}
    />
  );
}

/** Android has one dialog for the date and another for the time. */
function AndroidDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  const { uses24HourClock } = useServices();

  function openDialog(dialogMode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      is24Hour: uses24HourClock,
      timeZoneName: TIME_ZONE_NAME,
      value: new Date(value),
      onValueChange: (_event, date) => onChange(date.getTime()),
    });
  }

  return (
    <SheetRows>
      <ListPanel>
        <FieldRow label="Date" value={formatDate(value)} onPress={() => openDialog('date')} />
        {mode === 'datetime' && (
          <FieldRow
            label="Time"
            value={formatClockTime(value, uses24HourClock)}
            onPress={() => openDialog('time')}
          />
        )}
      </ListPanel>
    </SheetRows>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
