import { parseNumber } from '@poker-journal/journal/csv/cells/numbers';
import { parseTimestamp } from '@poker-journal/journal/csv/cells/timestamps';
import type { ImportQuestion } from '@poker-journal/journal/csv/fileFormat';
import { formatDate } from '@poker-journal/journal/time/format';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { ScreenIntroduction } from '../../../ui/layout/ScreenIntroduction.tsx';
import { OptionList } from '../../../ui/sheets/OptionSheet.tsx';
import { DATE_ORDER_OPTIONS, DECIMAL_SEPARATOR_OPTIONS } from './formatOptions.ts';
import type { SettingsProps } from './useImportPreview.ts';

interface QuestionProps extends SettingsProps {
  question: ImportQuestion;
}

function DateOrderQuestion({ question, settings, onChange }: QuestionProps): ReactNode {
  const options = DATE_ORDER_OPTIONS.map(({ value, label }) => {
    const date = parseTimestamp(question.exampleCell, value)?.date;
    return { value, label: date ? formatDate(date) : 'Not a date', subtitle: label };
  });
  return (
    <>
      <ScreenIntroduction
        icon={CalendarDays}
        iconColor="accentText"
        title={`Which day is ${question.exampleCell}?`}
        message="The dates in this file can be read two ways. Your answer applies to all of them."
      />
      <OptionList
        options={options}
        selectedValue={settings.dateOrder}
        onSelect={(dateOrder) => onChange({ dateOrder })}
      />
    </>
  );
}

function DecimalSeparatorQuestion({ question, settings, onChange }: QuestionProps): ReactNode {
  const options = DECIMAL_SEPARATOR_OPTIONS.map(({ value, label }) => ({
    value,
    label: parseNumber(question.exampleCell, value)?.value.toFixed(2) ?? '',
    subtitle: label,
  }));
  return (
    <>
      <ScreenIntroduction
        icon={Banknote}
        iconColor="accentText"
        title={`How much is ${question.exampleCell}?`}
        message="Some amounts in this file can be read two ways. Your answer applies to all of them."
      />
      <OptionList
        options={options}
        selectedValue={settings.decimalSeparator}
        onSelect={(decimalSeparator) => onChange({ decimalSeparator })}
      />
    </>
  );
}

export function FormatQuestion(props: QuestionProps): ReactNode {
  return props.question.setting === 'dateOrder' ? (
    <DateOrderQuestion {...props} />
  ) : (
    <DecimalSeparatorQuestion {...props} />
  );
}
