import { parseNumber, type DecimalSeparator } from '@poker-journal/journal/csv/cells/numbers';
import { parseTimestamp } from '@poker-journal/journal/csv/cells/timestamps';
import type { ImportQuestion } from '@poker-journal/journal/csv/fileFormat';
import { formatDate } from '@poker-journal/journal/time/format';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { ScreenIntroduction } from '../../../ui/layout/ScreenIntroduction.tsx';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import type { Option } from '../../../ui/sheets/OptionSheet.tsx';
import { DATE_ORDER_OPTIONS, DECIMAL_SEPARATOR_OPTIONS } from './formatOptions.ts';
import type { SettingsProps } from './useImportPreview.ts';

interface QuestionProps extends Pick<SettingsProps, 'onChange'> {
  question: ImportQuestion;
}

interface AnswerListProps<Value> {
  options: Option<Value>[];
  onSelect: (value: Value) => void;
}

function AnswerList<Value extends string>({
  options,
  onSelect,
}: AnswerListProps<Value>): ReactNode {
  return (
    <ListPanel>
      {options.map(({ value, label, subtitle }) => (
        <ListRow key={value} title={label} subtitle={subtitle} onPress={() => onSelect(value)} />
      ))}
    </ListPanel>
  );
}

function DateOrderQuestion({ question, onChange }: QuestionProps): ReactNode {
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
      <AnswerList options={options} onSelect={(dateOrder) => onChange({ dateOrder })} />
    </>
  );
}

/** Returns "€1.23" or "€1234" for "€1.234". */
function formatUnambiguousAmount(cell: string, decimalSeparator: DecimalSeparator): string {
  return cell.replace(/\d[\d.,]*\d/, (digits) => {
    const value = parseNumber(digits, decimalSeparator)?.value ?? 0;
    return value.toFixed(Number.isInteger(value) ? 0 : 2);
  });
}

function DecimalSeparatorQuestion({ question, onChange }: QuestionProps): ReactNode {
  const options = DECIMAL_SEPARATOR_OPTIONS.map(({ value, label }) => ({
    value,
    label: formatUnambiguousAmount(question.exampleCell, value),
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
      <AnswerList
        options={options}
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
