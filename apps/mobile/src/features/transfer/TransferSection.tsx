import { useRouter } from 'expo-router';
import Import from 'lucide-react-native/icons/import';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { ExportRows } from './ExportRows.tsx';

export function TransferSection(): ReactNode {
  const router = useRouter();
  return (
    <>
      <SectionHeader title="Your data" />
      <ListPanel>
        <ListRow
          icon={Import}
          title="Import sessions"
          subtitle="From another tracker or a spreadsheet"
          onPress={() => router.navigate('/import')}
        />
        <ExportRows />
        <ListRow
          icon={RotateCcw}
          title="Restore a backup"
          subtitle="Keeps anything newer"
          onPress={() => router.navigate('/restore')}
        />
      </ListPanel>
    </>
  );
}
