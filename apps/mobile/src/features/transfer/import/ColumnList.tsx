import { truncateCell } from '@poker-journal/journal/csv/cells/text';
import { listColumnCells, type CsvTable } from '@poker-journal/journal/csv/csvTable';
import {
  assignField,
  FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '@poker-journal/journal/csv/importFields';
import { useMemo, type ReactNode } from 'react';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { OptionSheet, type Option } from '../../../ui/sheets/OptionSheet.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import type { SettingsProps } from './useImportPreview.ts';

interface Column {
  index: number;
  name: string;
  exampleText: string;
}

const UNMAPPED_LABEL = 'Left out';
const COMMON_FIELDS: ImportField[] = ['date', 'profit', 'buyIn', 'cashOut', 'venue', 'stakes'];
const ORDERED_FIELDS = [...new Set([...COMMON_FIELDS, ...IMPORT_FIELDS])];
const FIELD_OPTIONS: Option<ImportField | null>[] = [
  { value: null, label: UNMAPPED_LABEL },
  ...ORDERED_FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field] })),
];

/** Returns the columns that have a value. */
function listColumns(table: CsvTable): Column[] {
  return table.headers.flatMap((header, index) =>
    listColumnCells(table, index, 1).map((cell) => ({
      index,
      name: header || `Column ${index + 1}`,
      exampleText: truncateCell(cell),
    })),
  );
}

export function ColumnList({
  table,
  settings: { mapping },
  onChange,
}: SettingsProps & { table: CsvTable }): ReactNode {
  const openSheet = useOpenSheet();
  const columns = useMemo(() => listColumns(table), [table]);

  function openFieldSheet({ index, name, exampleText }: Column): void {
    openSheet(
      <OptionSheet
        title={`What’s in “${name}”?`}
        subtitle={`For example: ${exampleText}`}
        options={FIELD_OPTIONS}
        selectedValue={mapping[index]}
        onSelect={(field) => onChange({ mapping: assignField(mapping, index, field) })}
      />,
    );
  }

  return (
    <>
      <SectionHeader title="Columns" subtitle="Tap one to change how it’s read." />
      <ListPanel>
        {columns.map((column) => {
          const field = mapping[column.index];
          return (
            <ListRow
              key={column.index}
              title={column.name}
              subtitle={`e.g. ${column.exampleText}`}
              value={field ? FIELD_LABELS[field] : UNMAPPED_LABEL}
              valueColor={field ? 'accentText' : undefined}
              onPress={() => openFieldSheet(column)}
            />
          );
        })}
      </ListPanel>
    </>
  );
}
