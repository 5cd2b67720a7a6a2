import { CURRENCIES, CURRENCY_DEFINITIONS, type Currency } from '@poker-journal/journal/currency';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OptionSheet, type Option } from '../../ui/sheets/OptionSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, radius } from '../../ui/theme.ts';

function CurrencySymbol({ currency }: { currency: Currency }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.symbol}>
      <Text variant="caption" weight="bold" align="center" maxFontSizeMultiplier={1.1}>
        {CURRENCY_DEFINITIONS[currency].symbol}
      </Text>
    </View>
  );
}

export function createCurrencyOption(currency: Currency): Option<Currency> {
  return {
    value: currency,
    label: `${currency} · ${CURRENCY_DEFINITIONS[currency].name}`,
    leading: <CurrencySymbol currency={currency} />,
  };
}

interface CurrencySheetProps {
  title?: string;
  subtitle?: string;
  currencies?: readonly Currency[];
  selectedCurrency: Currency | undefined;
  onSelect: (currency: Currency) => void;
}

export function CurrencySheet({
  title = 'Currency',
  currencies = CURRENCIES,
  selectedCurrency,
  ...sheetProps
}: CurrencySheetProps): ReactNode {
  return (
    <OptionSheet
      {...sheetProps}
      title={title}
      options={currencies.map(createCurrencyOption)}
      selectedValue={selectedCurrency}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  symbol: {
    justifyContent: 'center',
    width: 52,
    height: 34,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceRaised,
  },
}));
