import type { ReactNode } from 'react';
import { LargeHeader } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { AccountSection } from '../account/AccountSection.tsx';
import { JournalSection } from './JournalSection.tsx';
import { PreferencesSection } from './PreferencesSection.tsx';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<LargeHeader title="Settings" />}>
      <AccountSection />
      <PreferencesSection />
      <JournalSection />
    </Screen>
  );
}
