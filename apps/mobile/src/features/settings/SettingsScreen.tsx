import type { ReactNode } from 'react';
import { Columns } from '../../ui/layout/Columns.tsx';
import { LargeHeader } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { AccountSection } from '../account/AccountSection.tsx';
import { DeleteDataRow } from '../deleteData/DeleteDataRow.tsx';
import { SyncSection } from '../sync/SyncSection.tsx';
import { TransferSection } from '../transfer/TransferSection.tsx';
import { JournalSection } from './JournalSection.tsx';
import { PreferencesSection } from './PreferencesSection.tsx';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<LargeHeader title="Settings" />} isWide>
      <Columns
        first={
          <>
            <AccountSection />
            <SyncSection />
            <PreferencesSection />
          </>
        }
        second={
          <>
            <JournalSection />
            <TransferSection />
            <DeleteDataRow />
          </>
        }
      />
    </Screen>
  );
}
