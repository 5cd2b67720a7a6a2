import type { Currency } from '@poker-journal/journal/currency';
import { ALL_TIME, formatPeriod, type Period } from '@poker-journal/journal/time/period';
import type { Venue } from '@poker-journal/journal/venue';
import type { ReactNode } from 'react';
import { ChipScroller } from '../../ui/controls/Chip.tsx';
import { FilterChip } from '../../ui/controls/FilterChip.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { CurrencySheet } from '../currency/CurrencySheet.tsx';
import { PeriodSheet } from '../filters/PeriodSheet.tsx';
import { VenueFilterChip } from '../filters/VenueFilterChip.tsx';
import { useSessionCurrenciesQuery } from '../sessions/queries.ts';

export interface FilterSelection {
  period?: Period;
  venue?: Venue;
  currency?: Currency;
}

interface SessionFiltersProps {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function SessionFilters({ selection, onChange }: SessionFiltersProps): ReactNode {
  const openSheet = useOpenSheet();
  const currencies = useSessionCurrenciesQuery();

  function updateSelection(changes: FilterSelection): void {
    onChange({ ...selection, ...changes });
  }

  const periodSheet = (
    <PeriodSheet
      period={ALL_TIME}
      onSelect={(period) =>
        updateSelection({ period: period.kind === 'allTime' ? undefined : period })
      }
    />
  );
  const currencySheet = (
    <CurrencySheet
      currencies={currencies}
      selectedCurrency={selection.currency}
      onSelect={(currency) => updateSelection({ currency })}
    />
  );

  return (
    <ChipScroller>
      <FilterChip
        placeholder="Any date"
        value={selection.period && formatPeriod(selection.period)}
        onOpen={() => openSheet(periodSheet)}
        onClear={() => updateSelection({ period: undefined })}
      />
      <VenueFilterChip venue={selection.venue} onChange={(venue) => updateSelection({ venue })} />
      <FilterChip
        placeholder="Any currency"
        value={selection.currency}
        onOpen={() => openSheet(currencySheet)}
        onClear={() => updateSelection({ currency: undefined })}
      />
    </ChipScroller>
  );
}
