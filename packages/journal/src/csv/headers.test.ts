import { describe, expect, it } from 'vitest';
import { listSynonyms, normalizeHeader } from './headers.ts';
import { IMPORT_FIELDS } from './importFields.ts';

describe('normalizeHeader', () => {
  it.each([
    [' BUY-IN ', 'buyin'],
    ['cashOut', 'cashout'],
    ['Profit/Loss ($)', 'profitloss'],
    ['Profit in EUR', 'profit'],
    ['P&L', 'pl'],
    ['+/-', 'plusminus'],
    ['Rebuy 2', 'rebuy'],
    ['# Rebuys', 'countrebuys'],
    ['Duration（min）', 'duration'],
    ['duration_hours', 'duration'],
    ['Durée', 'duree'],
    ['Date (dd/mm/yyyy)', 'date'],
  ])('reads %s as %s', (header, expected) => {
    expect(normalizeHeader(header)).toBe(expected);
  });

  it.each([
    '$/hr',
    'Profit/Hour',
    'Profit (bb)',
    'Profit %',
    'Profit (cumulative)',
    'Running profit',
  ])('does not recognize the derived column %s', (header) => {
    expect(normalizeHeader(header)).toBe('');
  });

  it('recognizes every synonym', () => {
    const synonyms = IMPORT_FIELDS.flatMap(listSynonyms);
    expect(synonyms.map(normalizeHeader)).toEqual(synonyms);
  });
});
