import { MAX_VENUE_NAME_LENGTH } from '@poker-journal/journal/limits';
import { findVenueGameSetup } from '@poker-journal/storage/sessions/gameSetups';
import { changeSessionCurrency } from '@poker-journal/journal/sessions/currencyChange';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { Chip, ChipScroller } from '../../ui/controls/Chip.tsx';
import { FieldRow } from '../../ui/lists/FieldRow.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { useAction } from '../../ui/useAction.ts';
import { useVenuesQuery } from '../sessions/queries.ts';
import { NameSheet } from './NameSheet.tsx';
import type { SessionForm, SessionFormProps } from './useSessionForm.ts';

const VENUE_CHIP_COUNT = 6;

/** Returns the function that sets the venue with the game, currency and stakes last played there. */
export function useRestoreVenue(form: SessionForm): (venueName: string) => void {
  const store = useStore();
  return useAction(async (venueName: string) => {
    form.updateInput({ venueName });
    const setup = await findVenueGameSetup(store, venueName);
    if (!setup) return;
    // The cash-out is the one amount that setup does not replace, and it keeps its number.
    const retainedInput = { ...form.input, smallBlind: null, bigBlind: null, buyIn: null };
    form.updateInput({ ...changeSessionCurrency(retainedInput, setup.currency), ...setup });
  }).runOperation;
}

interface VenueSheetProps {
  selectedName: string;
  onSelect: (venueName: string) => void;
}

/** Picks an earlier venue or takes a new one. Open it with size "tall". */
function VenueSheet(props: VenueSheetProps): ReactNode {
  const venues = useVenuesQuery();
  if (!venues) return null;
  return (
    <NameSheet
      {...props}
      title="Venue"
      fieldLabel="Venue name"
      placeholder={venues.length > 0 ? 'Search or add a venue' : 'Casino, club or home game'}
      icon={MapPin}
      maxLength={MAX_VENUE_NAME_LENGTH}
      suggestions={venues.map(({ name }) => name)}
    />
  );
}

type VenueControlProps = SessionFormProps & Pick<VenueSheetProps, 'onSelect'>;

export function VenueField({ form, onSelect }: VenueControlProps): ReactNode {
  const openSheet = useOpenSheet();
  const { venueName } = form.input;
  return (
    <FieldRow
      label="Venue"
      value={venueName}
      error={form.getError('venueName')}
      onPress={() => openSheet(<VenueSheet selectedName={venueName} onSelect={onSelect} />, 'tall')}
    />
  );
}

export function RecentVenueChips({ form, onSelect }: VenueControlProps): ReactNode {
  const venues = useVenuesQuery() ?? [];
  if (venues.length < 2) return null;
  return (
    <ChipScroller>
      {venues.slice(0, VENUE_CHIP_COUNT).map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={name === form.input.venueName}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipScroller>
  );
}
