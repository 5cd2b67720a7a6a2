import { createBackup } from '@poker-journal/storage/transfer/backup';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { useShareAction } from './useShareAction.ts';

export function BackupButton({ label }: { label: string }): ReactNode {
  const { runOperation, isPending } = useShareAction(createBackup);
  return <Button label={label} icon={Share} isLoading={isPending} onPress={runOperation} />;
}
