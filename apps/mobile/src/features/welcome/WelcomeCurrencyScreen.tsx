import { CURRENCIES } from '@poker-journal/journal/currency';
import { DEFAULT_CURRENCY } from '@poker-journal/storage/preferences';
import type { ReactNode } from 'react';
import { useSaveLocalValue } from '../../data/localValues.ts';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { OptionList } from '../../ui/sheets/OptionSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { createCurrencyOption } from '../currency/CurrencySheet.tsx';

/** Saving the currency ends onboarding, and RootStack then replaces Welcome with Home. */
export function WelcomeCurrencyScreen(): ReactNode {
  const saveDefaultCurrency = useSaveLocalValue(DEFAULT_CURRENCY);
  return (
    <Screen header={<Header />}>
      <Text role="heading" variant="largeTitle">
        What do you play in?
      </Text>
      <Text color="textSecondary">Pick your usual currency. Each session can have its own.</Text>
      <OptionList options={CURRENCIES.map(createCurrencyOption)} onSelect={saveDefaultCurrency} />
    </Screen>
  );
}
