import { DECISION_SCORES } from '@poker-journal/journal/decisionScore';
import type { Venue } from '@poker-journal/journal/venue';
import { POSITIONS } from '@poker-journal/poker/hand/positions';
import type { HandFilter } from '@poker-journal/storage/hands/handRecords';
import type { ReactNode } from 'react';
import { ChipScroller } from '../../ui/controls/Chip.tsx';
import { FilterChip } from '../../ui/controls/FilterChip.tsx';
import { OptionSheet, type Option } from '../../ui/sheets/OptionSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { VenueFilterChip } from '../filters/VenueFilterChip.tsx';

const OUTCOME_OPTIONS: Option<'won' | 'lost'>[] = [
  { value: 'won', label: 'Won' },
  { value: 'lost', label: 'Lost' },
];
const POSITION_OPTIONS = POSITIONS.map((position) => ({ value: position, label: position }));
const SCORE_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Not scored' },
  ...DECISION_SCORES.map((score) => ({ value: score, label: `Score ${score}` })),
];

interface OptionFilterProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function OptionFilter<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <FilterChip
      placeholder={`Any ${title.toLowerCase()}`}
      value={options.find((option) => option.value === value)?.label}
      onOpen={() => openSheet(<OptionSheet title={title} options={options} onSelect={onChange} />)}
      onClear={() => onChange(undefined)}
    />
  );
}

export interface HandFilterSelection extends Pick<
  HandFilter,
  'outcome' | 'position' | 'decisionScore'
> {
  venue?: Venue;
}

interface HandFiltersProps {
  selection: HandFilterSelection;
  onChange: (selection: HandFilterSelection) => void;
}

export function HandFilters({ selection, onChange }: HandFiltersProps): ReactNode {
  return (
    <ChipScroller>
      <OptionFilter
        title="Result"
        options={OUTCOME_OPTIONS}
        value={selection.outcome}
        onChange={(outcome) => onChange({ ...selection, outcome })}
      />
      <OptionFilter
        title="Position"
        options={POSITION_OPTIONS}
        value={selection.position}
        onChange={(position) => onChange({ ...selection, position })}
      />
      <OptionFilter
        title="Score"
        options={SCORE_OPTIONS}
        value={selection.decisionScore}
        onChange={(decisionScore) => onChange({ ...selection, decisionScore })}
      />
      <VenueFilterChip
        venue={selection.venue}
        onChange={(venue) => onChange({ ...selection, venue })}
      />
    </ChipScroller>
  );
}
