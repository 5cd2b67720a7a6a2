import type { Currency } from '@poker-journal/journal/currency';
import type { InsightsFilter } from '@poker-journal/journal/insights/filter';
import { groupSessions } from '@poker-journal/journal/insights/groups';
import { calculateTotals, type Totals } from '@poker-journal/journal/insights/totals';
import { formatSignedMoney } from '@poker-journal/journal/money';
import { formatCount } from '@poker-journal/journal/numberFormat';
import { formatPeriod } from '@poker-journal/journal/time/period';
import type { ReactNode } from 'react';
import { OptionSheet, type Option } from '../../../ui/sheets/OptionSheet.tsx';
import { getProfitColor } from '../../../ui/theme.ts';
import { createCurrencyOption } from '../../currency/CurrencySheet.tsx';
import { joinParts } from '../../sessions/sessionText.ts';
import { useCurrencyTotalsQuery, useSelectionQuery } from '../queries.ts';

export interface FilterProps {
  filter: InsightsFilter;
  /** The currency on screen. It differs from filter.currency if that one has no session. */
  currency: Currency;
  onChange: (changes: Partial<InsightsFilter>) => void;
}

export const GROUP_FILTERS = {
  game: { title: 'Game', unsetLabel: 'All games' },
  stakes: { title: 'Stakes', unsetLabel: 'All stakes' },
};

export interface GroupFilterProps extends FilterProps {
  grouping: keyof typeof GROUP_FILTERS;
}

function describeTotals(
  { sessionCount, profit }: Totals,
  currency: Currency,
): Omit<Option<never>, 'value' | 'label'> {
  return {
    subtitle: formatCount(sessionCount, 'session'),
    valueText: formatSignedMoney(profit, currency),
    valueColor: getProfitColor(profit),
  };
}

export function CurrencyFilterSheet({ filter, currency, onChange }: FilterProps): ReactNode {
  const currencyTotals = useCurrencyTotalsQuery(filter) ?? [];
  return (
    <OptionSheet
      title="Currency"
      subtitle={joinParts(formatPeriod(filter.period), filter.game?.label)}
      options={currencyTotals.map(({ currency: code, totals }) => ({
        ...createCurrencyOption(code),
        label: code,
        ...describeTotals(totals, code),
      }))}
      selectedValue={currency}
      onSelect={(code) =>
        onChange(code === currency ? { currency } : { currency: code, stakes: null })
      }
    />
  );
}

/** Lists the games or stakes of the sessions that match the other filters. */
export function GroupFilterSheet({
  grouping,
  filter,
  currency,
  onChange,
}: GroupFilterProps): ReactNode {
  const { title, unsetLabel } = GROUP_FILTERS[grouping];
  const sessions = useSelectionQuery({ ...filter, [grouping]: null })?.sessions;
  const groups = groupSessions(sessions ?? [], grouping);

  function handleSelect(key: string | null): void {
    const group = groups.find((candidate) => candidate.key === key);
    onChange({ currency, [grouping]: group ? { key, label: group.label } : null });
  }

  return (
    <OptionSheet
      title={title}
      subtitle={joinParts(formatPeriod(filter.period), currency)}
      options={[
        {
          value: null,
          label: unsetLabel,
          ...(sessions && describeTotals(calculateTotals(sessions), currency)),
        },
        ...groups.map(({ key, label, totals }) => ({
          value: key,
          label,
          ...describeTotals(totals, currency),
        })),
      ]}
      selectedValue={filter[grouping]?.key ?? null}
      onSelect={handleSelect}
    />
  );
}
