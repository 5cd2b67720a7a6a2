import type { ImportedSession } from '@poker-journal/journal/csv/rows/rowSession';
import type { ReactNode } from 'react';
import { FieldRow } from '../../../ui/lists/FieldRow.tsx';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { OptionSheet, type Option } from '../../../ui/sheets/OptionSheet.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { CurrencySheet } from '../../currency/CurrencySheet.tsx';
import { DATE_ORDER_OPTIONS, DECIMAL_SEPARATOR_OPTIONS } from './formatOptions.ts';
import type { SettingsProps } from './useImportPreview.ts';

interface AnswerFieldProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function AnswerField<Value extends string>(props: AnswerFieldProps<Value>): ReactNode {
  const openSheet = useOpenSheet();
  const selectedOption = props.options.find(({ value }) => value === props.selectedValue);
  return (
    <FieldRow
      label={props.title}
      value={selectedOption?.label ?? null}
      onPress={() => openSheet(<OptionSheet {...props} />)}
    />
  );
}

/** Shows only the settings that the file itself leaves open. */
export function FormatFields({
  sessions,
  settings,
  onChange,
}: SettingsProps & { sessions: readonly ImportedSession[] }): ReactNode {
  const openSheet = useOpenSheet();
  const assumedCurrency = sessions.find(({ isCurrencyAssumed }) => isCurrencyAssumed)?.currency;
  const currencySheet = (
    <CurrencySheet
      subtitle="For rows that don’t name one. Amounts with a $ stay in dollars."
      selectedCurrency={assumedCurrency}
      onSelect={(currency) => onChange({ currency })}
    />
  );
  return (
    <ListPanel>
      {assumedCurrency && (
        <FieldRow
          label="Currency"
          value={assumedCurrency}
          onPress={() => openSheet(currencySheet)}
        />
      )}
      {settings.dateOrder && (
        <AnswerField
          title="Dates"
          options={DATE_ORDER_OPTIONS}
          selectedValue={settings.dateOrder}
          onSelect={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {settings.decimalSeparator && (
        <AnswerField
          title="Amounts"
          options={DECIMAL_SEPARATOR_OPTIONS}
          selectedValue={settings.decimalSeparator}
          onSelect={(decimalSeparator) => onChange({ decimalSeparator })}
        />
      )}
    </ListPanel>
  );
}
