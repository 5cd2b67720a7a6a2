import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';

export function JournalSection(): ReactNode {
  const router = useRouter();
  return (
    <>
      <SectionHeader title="Journal" />
      <ListPanel>
        <ListRow icon={MapPin} title="Venues" onPress={() => router.navigate('/venues')} />
        <ListRow
          icon={ArchiveRestore}
          title="Recently deleted"
          onPress={() => router.navigate('/recently-deleted')}
        />
      </ListPanel>
    </>
  );
}
