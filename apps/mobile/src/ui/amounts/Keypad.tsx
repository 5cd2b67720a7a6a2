import { getDecimalCount } from '@poker-journal/journal/currency';
import { formatMoney } from '@poker-journal/journal/money';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services.ts';
import { Chip, ChipScroller } from '../controls/Chip.tsx';
import { Touchable } from '../controls/Touchable.tsx';
import { Icon } from '../Icon.tsx';
import { Row } from '../layout/Row.tsx';
import { useIsShortWindow } from '../layout/useIsShortWindow.ts';
import { Text } from '../Text.tsx';
import { spacing } from '../theme.ts';
import { KEYPAD_ROWS, type KeypadKey } from './keypadInput.ts';
import type { AmountEntry } from './useAmountEntry.ts';

const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  '.': 'Decimal point',
  delete: 'Backspace',
};

interface KeypadProps {
  entry: AmountEntry;
  /** Amounts offered as chips above the keys, in minor units. */
  presets?: readonly number[];
}

export function Keypad({ entry, presets = [] }: KeypadProps): ReactNode {
  const { playHaptic } = useServices();
  const keyHeight = useIsShortWindow() ? 46 : 54;
  const rows: (readonly KeypadKey[])[] = [
    ...KEYPAD_ROWS,
    [getDecimalCount(entry.currency) > 0 ? '.' : '000', '0', 'delete'],
  ];

  function handleKeyPress(key: KeypadKey): void {
    playHaptic('selection');
    entry.pressKey(key);
  }

  return (
    <View style={styles.keypad}>
      {presets.length > 0 && (
        <ChipScroller>
          {[...new Set(presets)].map((amount) => (
            <Chip
              key={amount}
              label={formatMoney(amount, entry.currency)}
              isSelected={amount === entry.amount}
              onPress={() => entry.setAmount(amount)}
            />
          ))}
        </ChipScroller>
      )}
      <View>
        {rows.map((keys) => (
          <Row key={keys.join()}>
            {keys.map((key) => (
              <Touchable
                key={key}
                label={KEY_LABELS[key] ?? key}
                onPress={() => handleKeyPress(key)}
                style={[styles.key, { height: keyHeight }]}
              >
                {key === 'delete' ? (
                  <Icon icon={Delete} size={26} />
                ) : (
                  <Text variant="largeTitle" weight="medium" style={styles.digit}>
                    {key}
                  </Text>
                )}
              </Touchable>
            ))}
          </Row>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  digit: { fontSize: 26 },
});
