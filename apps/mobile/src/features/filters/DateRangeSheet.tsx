import { formatDate } from '@poker-journal/journal/time/format';
import {
  parseLocalDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@poker-journal/journal/time/localTime';
import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '../../ui/controls/Button.tsx';
import { FieldRow } from '../../ui/lists/FieldRow.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { DateTimeSheet } from '../../ui/sheets/DateTimeSheet.tsx';
import { Sheet, SheetRows } from '../../ui/sheets/Sheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';

interface DateFieldProps {
  label: string;
  date: LocalDate;
  error?: string;
  onChange: (date: LocalDate) => void;
}

function DateField({ label, date, error, onChange }: DateFieldProps): ReactNode {
  const openSheet = useOpenSheet();
  const localTime = parseLocalDate(date);
  return (
    <FieldRow
      label={label}
      value={formatDate(localTime)}
      error={error}
      onPress={() =>
        openSheet(
          <DateTimeSheet
            title={label}
            mode="date"
            initialValue={localTime}
            onSubmit={(value) => onChange(toLocalDate(value))}
          />,
        )
      }
    />
  );
}

interface DateRangeSheetProps {
  initialRange: DateRange;
  onBack: () => void;
  onSubmit: (dateRange: DateRange) => void;
}

export function DateRangeSheet({ initialRange, onBack, onSubmit }: DateRangeSheetProps): ReactNode {
  const [from, setFrom] = useState(initialRange.from);
  const [to, setTo] = useState(initialRange.to);
  const isReversed = to < from;
  return (
    <Sheet
      title="Custom dates"
      trailing={<TextButton label="Back" onPress={onBack} />}
      footer={
        <Button
          label="Use these dates"
          isDisabled={isReversed}
          onPress={() => onSubmit({ from, to })}
        />
      }
    >
      <SheetRows>
        <ListPanel>
          <DateField label="First day" date={from} onChange={setFrom} />
          <DateField
            label="Last day"
            date={to}
            error={isReversed ? 'Pick a last day on or after the first day.' : undefined}
            onChange={setTo}
          />
        </ListPanel>
      </SheetRows>
    </Sheet>
  );
}
