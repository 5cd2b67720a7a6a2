import { formatCount } from '@poker-journal/journal/numberFormat';
import type { Venue } from '@poker-journal/journal/venue';
import type { ReactNode } from 'react';
import { FilterChip } from '../../ui/controls/FilterChip.tsx';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { useVenuesQuery } from '../sessions/queries.ts';

interface VenueFilterChipProps {
  venue: Venue | undefined;
  onChange: (venue: Venue | undefined) => void;
}

/** Renders nothing while no session has a venue. */
export function VenueFilterChip({ venue, onChange }: VenueFilterChipProps): ReactNode {
  const openSheet = useOpenSheet();
  const venues = useVenuesQuery() ?? [];
  if (venues.length === 0) return null;

  const venueSheet = (
    <OptionSheet
      title="Venue"
      options={venues.map(({ id, name, sessionCount }) => ({
        value: id,
        label: name,
        subtitle: formatCount(sessionCount, 'session'),
      }))}
      onSelect={(venueId) => onChange(venues.find(({ id }) => id === venueId))}
    />
  );
  return (
    <FilterChip
      placeholder="Any venue"
      value={venue?.name}
      onOpen={() => openSheet(venueSheet)}
      onClear={() => onChange(undefined)}
    />
  );
}
