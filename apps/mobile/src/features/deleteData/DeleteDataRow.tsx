import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';

export function DeleteDataRow(): ReactNode {
  const router = useRouter();
  return (
    <ListPanel>
      <ListRow
        icon={Trash}
        iconColor="loss"
        title="Delete all data"
        titleColor="loss"
        onPress={() => router.navigate('/delete-data')}
      />
    </ListPanel>
  );
}
