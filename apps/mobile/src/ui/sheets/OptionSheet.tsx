import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon.tsx';
import { useClose } from '../layout/useClose.ts';
import { ListPanel } from '../lists/ListPanel.tsx';
import { ListRow, type ListRowProps } from '../lists/ListRow.tsx';
import { Sheet, SheetRows } from './Sheet.tsx';

const CHECK_SIZE = 20;

export interface Option<Value> extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'iconColor' | 'leading' | 'trailing' | 'valueColor'
> {
  value: Value;
  label: string;
  /** Shown as the row's value. */
  valueText?: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

/** A panel of radio rows. */
export function OptionList<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  return (
    <ListPanel>
      {options.map(({ value, label, valueText, trailing, ...rowProps }) => (
        <ListRow
          {...rowProps}
          key={value}
          title={label}
          value={valueText}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          trailing={
            <>
              {trailing}
              <View style={styles.check}>
                {value === selectedValue && (
                  <Icon icon={Check} color="accentText" size={CHECK_SIZE} />
                )}
              </View>
            </>
          }
        />
      ))}
    </ListPanel>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  subtitle?: string;
}

/** Picks one option. The sheet closes, then calls onSelect. */
export function OptionSheet<Value extends string | number | null>({
  title,
  subtitle,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>): ReactNode {
  const closeSheet = useClose();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <SheetRows>
        <OptionList
          {...listProps}
          onSelect={(value) => {
            closeSheet();
            onSelect(value);
          }}
        />
      </SheetRows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  check: { width: CHECK_SIZE },
});
