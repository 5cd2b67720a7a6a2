/** What a column can hold, in detection order, with the name that the player sees. */
export const FIELD_LABELS = {
  date: 'Date',
  start: 'Start time',
  endDate: 'End date',
  end: 'End time',
  utcOffset: 'Time zone',
  duration: 'Time played',
  extraMinutes: 'Extra minutes',
  breaks: 'Breaks',
  venue: 'Venue',
  game: 'Game',
  limit: 'Betting limit',
  type: 'Cash or tournament',
  isTournament: 'Tournament (yes or no)',
  stakes: 'Stakes',
  smallBlind: 'Small blind',
  bigBlind: 'Big blind',
  currency: 'Currency',
  buyIn: 'Buy-in',
  rebuyCount: 'Number of rebuys',
  buyInCount: 'Number of buy-ins',
  rebuyTotal: 'Rebuy amount',
  totalBuyIn: 'Total buy-in',
  fee: 'Entry fee',
  cashOut: 'Cash-out',
  prize: 'Prize',
  bounties: 'Bounties won',
  profit: 'Profit',
  loss: 'Amount lost',
  outcome: 'Won or lost',
  tags: 'Tags',
  notes: 'Notes',
} as const;

export type ImportField = keyof typeof FIELD_LABELS;

// Object.keys widens the keys to string.
export const IMPORT_FIELDS = Object.keys(FIELD_LABELS) as ImportField[];

/** The fields that several columns can share. */
export const REPEATABLE_FIELDS: readonly ImportField[] = ['type', 'rebuyTotal', 'notes'];

/** The fields that determine a session's profit. */
export const RESULT_FIELDS: readonly ImportField[] = [
  'buyIn',
  'rebuyTotal',
  'totalBuyIn',
  'fee',
  'cashOut',
  'prize',
  'bounties',
  'profit',
  'loss',
];

/** The field of each column, by column index. Null leaves the column out. */
export type ColumnMapping = readonly (ImportField | null)[];

export function hasAnyField(mapping: ColumnMapping, ...fields: ImportField[]): boolean {
  return fields.some((field) => mapping.includes(field));
}

export function canDeriveProfit(mapping: ColumnMapping): boolean {
  return hasAnyField(mapping, 'buyIn', 'totalBuyIn') && hasAnyField(mapping, 'cashOut', 'prize');
}

/** Returns mapping with field at columnIndex, and at no other index unless it is repeatable. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return isExclusive && currentField === field ? null : currentField;
  });
}
