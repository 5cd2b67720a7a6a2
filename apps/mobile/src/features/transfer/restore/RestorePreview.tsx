import { formatCount, formatNumber } from '@poker-journal/journal/numberFormat';
import { formatClockTime, formatDate } from '@poker-journal/journal/time/format';
import { toDeviceLocalTime } from '@poker-journal/journal/time/localTime';
import { JOURNAL_TABLE_NAMES } from '@poker-journal/storage/records/fields';
import type { RecordKey } from '@poker-journal/storage/records/journalRecord';
import type { Backup } from '@poker-journal/storage/transfer/backup';
import {
  countBackupContents,
  listRecordsDeletedSince,
  restoreBackup,
} from '@poker-journal/storage/transfer/restore';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStoreQuery } from '../../../data/queries.ts';
import { useServices } from '../../../services/services.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { FittedText } from '../../../ui/FittedText.tsx';
import { Header } from '../../../ui/layout/Header.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { SwitchRow } from '../../../ui/lists/SwitchRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Panel } from '../../../ui/Panel.tsx';
import { StatGrid } from '../../../ui/StatGrid.tsx';
import { Text } from '../../../ui/Text.tsx';
import { joinParts } from '../../sessions/sessionText.ts';
import { TransferProgress } from '../TransferProgress.tsx';
import type { SelectedFile } from '../useFileSelection.ts';
import { useTransferAction } from '../useTransferAction.ts';

/** Returns "2 sessions · 1 hand · 3 entries". */
function describeRecords(recordKeys: readonly RecordKey[]): string {
  const sessionCount = recordKeys.filter(({ table }) => table === 'sessions').length;
  const handCount = recordKeys.filter(({ table }) => table === 'hands').length;
  const entryCount = recordKeys.length - sessionCount - handCount;
  return joinParts(
    sessionCount > 0 && formatCount(sessionCount, 'session'),
    handCount > 0 && formatCount(handCount, 'hand'),
    entryCount > 0 && formatCount(entryCount, 'entry', 'entries'),
  );
}

function BackupPanel({ backup }: { backup: Backup }): ReactNode {
  const { uses24HourClock } = useServices();
  const { sessionCount, handCount } = countBackupContents(backup);
  const localTime = toDeviceLocalTime(backup.createdAt);
  return (
    <Panel>
      <View>
        <Text variant="caption" color="textSecondary">
          Backup from
        </Text>
        <FittedText variant="largeTitle">{formatDate(localTime)}</FittedText>
      </View>
      <StatGrid
        stats={[
          { label: 'Sessions', value: formatNumber(sessionCount) },
          { label: 'Hands', value: formatNumber(handCount) },
          { label: 'Made at', value: formatClockTime(localTime, uses24HourClock) },
        ]}
      />
    </Panel>
  );
}

export function RestorePreview({ file }: { file: SelectedFile<Backup> }): ReactNode {
  const backup = file.content;
  const [shouldRecoverDeleted, setShouldRecoverDeleted] = useState(false);
  const deletedKeys = useStoreQuery({
    key: ['recordsDeletedSince', file.id],
    tables: JOURNAL_TABLE_NAMES,
    readData: (store) => listRecordsDeletedSince(store, backup),
  });
  const restoreAction = useTransferAction(async (store, onProgress) => {
    const changedCount = await restoreBackup(store, backup, { shouldRecoverDeleted, onProgress });
    return changedCount > 0 ? 'Backup restored' : 'That backup had nothing newer than your journal';
  });
  if (restoreAction.isPending) {
    return <TransferProgress label="Restoring your journal" fraction={restoreAction.fraction} />;
  }

  return (
    <Screen
      header={<Header title="Restore a backup" subtitle={file.name} />}
      footer={
        <Button label="Restore" isLoading={!deletedKeys} onPress={restoreAction.runOperation} />
      }
    >
      <BackupPanel backup={backup} />
      <Notice
        icon={ShieldCheck}
        color="info"
        title="Nothing newer is lost"
        message="What you added or edited after this backup stays as it is."
      />
      {deletedKeys && deletedKeys.length > 0 && (
        <>
          <SectionHeader title="Deleted since this backup" />
          <ListPanel>
            <SwitchRow
              icon={ArchiveRestore}
              title="Bring back what I deleted"
              subtitle={describeRecords(deletedKeys)}
              isOn={shouldRecoverDeleted}
              onChange={setShouldRecoverDeleted}
            />
          </ListPanel>
        </>
      )}
    </Screen>
  );
}
