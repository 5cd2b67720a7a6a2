import { formatCount } from '@poker-journal/journal/numberFormat';
import Cloud from 'lucide-react-native/icons/cloud';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import Spade from 'lucide-react-native/icons/spade';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useJournalCounts } from '../../data/journalCounts.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ScreenIntroduction } from '../../ui/layout/ScreenIntroduction.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAccount } from '../account/useAccount.ts';
import { useVaultOwnership } from '../sync/useVaultOwnership.ts';
import { BackupButton } from '../transfer/BackupButton.tsx';
import { useDeleteAllData } from './useDeleteAllData.ts';

const CLOUD_DATA_SUBTITLES = {
  signedIn: 'Once you’re online. Other devices then ask whether to erase their copy.',
  signedOut: 'Once you sign in again to the account that synced it.',
};

export function DeleteDataScreen(): ReactNode {
  const account = useAccount();
  const ownership = useVaultOwnership();
  const hasCloudData = ownership !== 'unlinked';
  const deleteAction = useDeleteAllData(hasCloudData);
  const counts = useJournalCounts();

  return (
    <Screen
      header={<Header />}
      footer={
        <>
          {Boolean(counts?.sessionCount) && <BackupButton label="Export a backup first" />}
          <Button
            variant="destructive"
            label="Delete everything"
            isLoading={deleteAction.isPending}
            onPress={deleteAction.runOperation}
          />
        </>
      }
    >
      <ScreenIntroduction
        icon={Trash}
        iconColor="loss"
        title="Delete all data"
        message="All of this is deleted for good, Recently deleted included."
      />
      {counts && (
        <ListPanel>
          <ListRow
            icon={List}
            title={formatCount(counts.sessionCount, 'session')}
            subtitle="With rebuys, notes, tags and reviews"
          />
          <ListRow
            icon={Spade}
            title={formatCount(counts.handCount, 'hand')}
            subtitle="With analyses and saved calculations"
          />
          <ListRow icon={Settings} title="Settings" subtitle="With venues and drafts" />
          {hasCloudData && (
            <ListRow icon={Cloud} title="Cloud data" subtitle={CLOUD_DATA_SUBTITLES[ownership]} />
          )}
        </ListPanel>
      )}
      {account && (
        <Text variant="caption" color="textSecondary" align="center">
          Your account and subscription stay as they are.
        </Text>
      )}
    </Screen>
  );
}
