import type { Currency } from '../../currency.ts';
import { MAX_GAME_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_VENUE_NAME_LENGTH } from '../../limits.ts';
import { formatCount } from '../../numberFormat.ts';
import { RuleError } from '../../ruleError.ts';
import { TOURNAMENT_GAME } from '../../sessions/game.ts';
import type { Blinds } from '../../sessions/presets.ts';
import type { SessionInput } from '../../sessions/session.ts';
import { calculateDuration } from '../../sessions/playTime.ts';
import { getTagByLabel } from '../../tags/catalogue.ts';
import type { LocalTime } from '../../time/localTime.ts';
import {
  CASH_GAME_PATTERN,
  FALSE_PATTERN,
  TOTALS_PATTERN,
  TOURNAMENT_PATTERN,
  TRANSACTION_PATTERN,
} from '../cells/keywords.ts';
import { parseBlind, parseStakes, type Stakes } from '../cells/stakes.ts';
import type { FileFormat } from '../fileFormat.ts';
import { FIELD_LABELS, hasAnyField, type ImportField } from '../importFields.ts';
import { readAmounts, toMinorUnits } from './rowAmounts.ts';
import { readCurrency } from './rowCurrency.ts';
import { RowReader } from './rowReader.ts';
import { readPlayTime, readStart } from './rowTimes.ts';

export interface ImportedSession extends SessionInput {
  /** The start as the file writes it, which is the same in every device time zone. */
  writtenStart: LocalTime;
  rebuyAmounts: number[];
  tagIds: number[];
  profit: number;
  durationMs: number | null;
  isCurrencyAssumed: boolean;
  /** For the player: why a value of the row was left out. */
  warnings: string[];
}

function isTotalsRow(cells: readonly string[], row: RowReader): boolean {
  const dateCell = row.getCell('date') || row.getCell('start');
  if (!/\d/.test(dateCell)) return cells.some((cell) => TOTALS_PATTERN.test(cell.trim()));
  const isDatedTotal = /^(sub)?totals?:?$/i.test(row.getCell('venue')) && !row.getCell('type');
  return isDatedTotal || TOTALS_PATTERN.test(dateCell);
}

function assertSessionRow(cells: readonly string[], row: RowReader): void {
  const { mapping } = row.format;
  if (isTotalsRow(cells, row)) {
    throw new RuleError('row is a totals row', 'It’s a totals row, not a session.');
  }
  if (cells.slice(mapping.length).some((cell) => cell.trim() !== '')) {
    throw new RuleError(
      `cell count (${cells.length}) exceeds column count (${mapping.length})`,
      'It has more values than there are columns. A value with a comma in it needs quotation marks.',
    );
  }
}

/** Throws a RuleError for a bankroll entry. A type column takes precedence over the game's name. */
function isTournamentRow(row: RowReader): boolean {
  const types = row.listCells('type');
  if (types.some((type) => CASH_GAME_PATTERN.test(type))) return false;
  const descriptions = [...types, row.getCell('game'), row.getCell('stakes')];
  const flag = row.getCell('isTournament');
  if (descriptions.some((text) => TOURNAMENT_PATTERN.test(text))) return true;
  const transaction = descriptions.find((text) => TRANSACTION_PATTERN.test(text));
  if (transaction) {
    throw new RuleError('row is a bankroll transaction', `“${transaction}” isn’t a session.`);
  }
  return flag !== '' && !FALSE_PATTERN.test(flag);
}

function readStakes(row: RowReader): Stakes | null {
  const bigBlind = row.readOptionalValue('bigBlind', parseBlind);
  if (bigBlind?.value) {
    return { smallBlind: row.readOptionalValue('smallBlind', parseBlind), bigBlind, game: '' };
  }
  return /\d/.test(row.getCell('stakes')) ? row.readOptionalValue('stakes', parseStakes) : null;
}

/** A file without a column for the blinds can have them in the game: "1/2 NLH". */
function readGame(row: RowReader): { game: string; stakes: Stakes | null } {
  const game = `${row.getCell('limit')} ${row.getText('game').trim()}`.trim();
  const stakes = readStakes(row);
  if (hasAnyField(row.format.mapping, 'stakes', 'bigBlind')) {
    return { game: game || (stakes?.game ?? ''), stakes };
  }
  const gameStakes = parseStakes(row.getCell('game'));
  return gameStakes?.smallBlind ? { game: gameStakes.game, stakes: gameStakes } : { game, stakes };
}

function toBlinds(row: RowReader, stakes: Stakes | null, currency: Currency): Blinds {
  const smallBlind = toMinorUnits(stakes?.smallBlind?.value ?? 0, currency);
  const bigBlind = toMinorUnits(stakes?.bigBlind.value ?? 0, currency);
  if (smallBlind <= bigBlind) return { smallBlind: smallBlind || null, bigBlind: bigBlind || null };
  row.warnings.push('The small blind is larger than the big blind.');
  return { smallBlind: null, bigBlind: null };
}

/** Tags that the catalogue lacks are kept as a line of the notes. */
function readTagsAndNotes(row: RowReader): Pick<ImportedSession, 'tagIds' | 'notes'> {
  const labels = row
    .getCell('tags')
    .split(/[;,|]/)
    .flatMap((label) => label.trim() || []);
  const tagIds = new Set(labels.flatMap((label) => getTagByLabel(label)?.id ?? []));
  const otherLabels = labels.filter((label) => !getTagByLabel(label)).join(', ');
  const lines = [row.getText('notes'), otherLabels && `Tags: ${otherLabels}`];
  return { tagIds: [...tagIds], notes: lines.filter(Boolean).join('\n') };
}

function assertLength(field: ImportField, text: string, maxLength: number): void {
  if (text.trim().length <= maxLength) return;
  throw new RuleError(
    `${field} length (${text.length}) must be <= ${maxLength}`,
    `${FIELD_LABELS[field]} can have up to ${formatCount(maxLength, 'character')}.`,
  );
}

/** Throws a RuleError with the reason if the row cannot become a session. */
export function readSession(cells: readonly string[], format: FileFormat): ImportedSession {
  const row = new RowReader(cells, format);
  assertSessionRow(cells, row);
  const isTournament = isTournamentRow(row);
  const start = readStart(row);
  const times = { ...start, ...readPlayTime(row, start) };
  const { game, stakes } = readGame(row);
  const { currency, isCurrencyAssumed } = readCurrency(row, stakes);
  // A tournament's stakes are its entry fee.
  const hasBlinds = !isTournament || row.getCell('bigBlind') !== '';
  const session: ImportedSession = {
    ...times,
    ...toBlinds(row, hasBlinds ? stakes : null, currency),
    ...readAmounts(row, currency, isTournament),
    ...readTagsAndNotes(row),
    status: 'ended',
    venueName: row.getText('venue').trim(),
    game: isTournament ? TOURNAMENT_GAME : game,
    currency,
    isCurrencyAssumed,
    durationMs: calculateDuration(times, []),
    warnings: row.warnings,
  };
  assertLength('venue', session.venueName, MAX_VENUE_NAME_LENGTH);
  assertLength('game', session.game, MAX_GAME_NAME_LENGTH);
  assertLength('notes', session.notes, MAX_NOTES_LENGTH);
  return session;
}
