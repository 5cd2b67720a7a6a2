import type { DateOrder } from '@poker-journal/journal/csv/cells/dates';
import type { DecimalSeparator } from '@poker-journal/journal/csv/cells/numbers';
import type { Option } from '../../../ui/sheets/OptionSheet.tsx';

export const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: 'monthFirst', label: 'Month first' },
  { value: 'dayFirst', label: 'Day first' },
];

export const DECIMAL_SEPARATOR_OPTIONS: Option<DecimalSeparator>[] = [
  { value: '.', label: 'Decimal point' },
  { value: ',', label: 'Decimal comma' },
];
