import {
  getMonthRange,
  toDeviceLocalTime,
  toLocalDate,
} from '@poker-journal/journal/time/localTime';
import {
  formatPeriod,
  getPeriodDateRange,
  PERIOD_PRESETS,
  type Period,
} from '@poker-journal/journal/time/period';
import { listSessionYears } from '@poker-journal/storage/sessions/sessionYears';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { useStoreQuery } from '../../data/queries.ts';
import { useServices } from '../../services/services.ts';
import { Chip, ChipGroup } from '../../ui/controls/Chip.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { Sheet, SheetRows } from '../../ui/sheets/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { DateRangeSheet } from './DateRangeSheet.tsx';

interface PeriodSheetProps {
  period: Period;
  onSelect: (period: Period) => void;
}

interface PeriodChipsProps extends PeriodSheetProps {
  options: readonly Period[];
}

function PeriodChips({ options, period, onSelect }: PeriodChipsProps): ReactNode {
  return (
    <ChipGroup>
      {options.map((option) => {
        const label = formatPeriod(option);
        return (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={label === formatPeriod(period)}
            onPress={() => onSelect(option)}
          />
        );
      })}
    </ChipGroup>
  );
}

/** Picks a preset, a calendar year or custom dates. The sheet closes, then calls onSelect. */
export function PeriodSheet({ period, onSelect }: PeriodSheetProps): ReactNode {
  const closeSheet = useClose();
  const localNow = toDeviceLocalTime(useServices().getNow());
  const [isEditingDates, setIsEditingDates] = useState(false);
  const sessionYears = useStoreQuery({
    key: ['sessionYears'],
    tables: ['sessions'],
    readData: listSessionYears,
  });
  const years = new Set([new Date(localNow).getUTCFullYear(), ...(sessionYears ?? [])]);

  function handleSelect(selectedPeriod: Period): void {
    closeSheet();
    onSelect(selectedPeriod);
  }

  if (isEditingDates) {
    const monthToDate = { from: getMonthRange(localNow).from, to: toLocalDate(localNow) };
    return (
      <DateRangeSheet
        initialRange={{ ...monthToDate, ...getPeriodDateRange(period, localNow) }}
        onBack={() => setIsEditingDates(false)}
        onSubmit={(dateRange) => handleSelect({ kind: 'custom', dateRange })}
      />
    );
  }
  return (
    <Sheet title="Period">
      <PeriodChips options={PERIOD_PRESETS} period={period} onSelect={handleSelect} />
      <Text variant="caption" color="textSecondary">
        Calendar year
      </Text>
      <PeriodChips
        options={[...years].map((year) => ({ kind: 'calendarYear', year }))}
        period={period}
        onSelect={handleSelect}
      />
      <SheetRows>
        <ListRow
          icon={CalendarRange}
          iconColor="accentText"
          title="Custom dates"
          subtitle={period.kind === 'custom' ? formatPeriod(period) : undefined}
          onPress={() => setIsEditingDates(true)}
        />
      </SheetRows>
    </Sheet>
  );
}
