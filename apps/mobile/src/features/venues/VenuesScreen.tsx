import { formatCount } from '@poker-journal/journal/numberFormat';
import { findVenueNameErrors } from '@poker-journal/journal/sessions/validation';
import {
  findVenueByName,
  renameVenue,
  type VenueUsage,
} from '@poker-journal/storage/sessions/venues';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { TextSheet } from '../../ui/sheets/TextSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/useAction.ts';
import { useVenuesQuery } from '../sessions/queries.ts';

interface VenueRowProps {
  venue: VenueUsage;
  otherVenues: VenueUsage[];
}

function VenueRow({ venue, otherVenues }: VenueRowProps): ReactNode {
  const store = useStore();
  const { confirmAction, playHaptic } = useServices();
  const openSheet = useOpenSheet();
  const sessionCountText = formatCount(venue.sessionCount, 'session');

  /** Asks only if name is that of another venue, since saving it then merges the two. */
  async function confirmMerge(name: string): Promise<boolean> {
    const targetVenue = findVenueByName(otherVenues, name);
    if (!targetVenue) return true;
    return confirmAction({
      title: `Merge into ${targetVenue.name}?`,
      message: `${sessionCountText} at ${venue.name} will move there. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
  }

  async function saveName(name: string): Promise<void> {
    await renameVenue(store, venue.id, findVenueByName(otherVenues, name)?.name ?? name);
    playHaptic('success');
  }

  const mergeAction = useAction(async (name: string) => {
    if (await confirmMerge(name)) await saveName(name);
  });
  const mergeSheet = (
    <OptionSheet
      title={`Merge ${venue.name}`}
      subtitle="Pick the venue to keep."
      options={otherVenues.map(({ name }) => ({ value: name, label: name, icon: MapPin }))}
      onSelect={mergeAction.runOperation}
    />
  );
  const renameSheet = (
    <TextSheet
      title="Venue name"
      initialText={venue.name}
      autoCapitalize="words"
      submitLabel="Save name"
      findError={(name) => findVenueNameErrors(name).name?.userMessage}
      confirmSubmit={confirmMerge}
      onSubmit={saveName}
    />
  );

  return (
    <ListRow
      title={venue.name}
      titleLineCount={4}
      subtitle={sessionCountText}
      trailing={
        <Row>
          {otherVenues.length > 0 && (
            <IconButton
              isFilled
              icon={Merge}
              label={`Merge ${venue.name}`}
              onPress={() => openSheet(mergeSheet)}
            />
          )}
          <IconButton
            isFilled
            icon={Pencil}
            label={`Rename ${venue.name}`}
            onPress={() => openSheet(renameSheet)}
          />
        </Row>
      }
    />
  );
}

export function VenuesScreen(): ReactNode {
  const venues = useVenuesQuery();
  return (
    <Screen header={<Header title="Venues" />}>
      {venues?.length === 0 ? (
        <EmptyState
          icon={MapPin}
          title="No venues yet"
          message="Type a venue when you start a session, and it’s remembered here."
        />
      ) : (
        <Text color="textSecondary">Rename a venue, or merge two names for the same room.</Text>
      )}
      <ListPanel>
        {venues?.map((venue) => (
          <VenueRow
            key={venue.id}
            venue={venue}
            otherVenues={venues.filter((otherVenue) => otherVenue !== venue)}
          />
        ))}
      </ListPanel>
    </Screen>
  );
}
