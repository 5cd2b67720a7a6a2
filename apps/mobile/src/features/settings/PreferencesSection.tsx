import type { Currency } from '@poker-journal/journal/currency';
import {
  changeDefaultCurrency,
  THEME_PREFERENCE,
  type ThemePreference,
} from '@poker-journal/storage/preferences';
import { useRouter } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Moon from 'lucide-react-native/icons/moon';
import Spade from 'lucide-react-native/icons/spade';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useLocalValue, useSaveLocalValue } from '../../data/localValues.ts';
import { useStore } from '../../data/store.ts';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { OptionSheet, type Option } from '../../ui/sheets/OptionSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { useAction } from '../../ui/useAction.ts';
import { CurrencySheet } from '../currency/CurrencySheet.tsx';
import { useDefaultCurrency } from '../currency/useDefaultCurrency.ts';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: SunMoon },
  { value: 'dark', label: 'Dark', icon: Moon },
  { value: 'light', label: 'Light', icon: Sun },
];

export function PreferencesSection(): ReactNode {
  const store = useStore();
  const router = useRouter();
  const openSheet = useOpenSheet();
  const defaultCurrency = useDefaultCurrency();
  const currencyAction = useAction((currency: Currency) => changeDefaultCurrency(store, currency));
  const themePreference = useLocalValue(THEME_PREFERENCE);
  const saveThemePreference = useSaveLocalValue(THEME_PREFERENCE);

  const currencySheet = (
    <CurrencySheet
      title="Default currency"
      subtitle="For your next session. Past sessions keep theirs."
      selectedCurrency={defaultCurrency}
      onSelect={currencyAction.runOperation}
    />
  );
  const themeSheet = (
    <OptionSheet
      title="Appearance"
      options={THEME_OPTIONS}
      selectedValue={themePreference}
      onSelect={saveThemePreference}
    />
  );

  return (
    <>
      <SectionHeader title="Preferences" />
      <ListPanel>
        <ListRow
          icon={Banknote}
          title="Default currency"
          value={defaultCurrency}
          onPress={() => openSheet(currencySheet)}
        />
        <ListRow
          icon={SunMoon}
          title="Appearance"
          value={THEME_OPTIONS.find(({ value }) => value === themePreference)?.label}
          onPress={() => openSheet(themeSheet)}
        />
        <ListRow
          icon={Spade}
          title="Hand history"
          onPress={() => router.navigate('/hand-history')}
        />
      </ListPanel>
    </>
  );
}
