import { describe, expect, it } from 'vitest';
import { buildResult } from '../../../../test/support/builders/resultBuilders.ts';
import { groupSessions, type Grouping } from './groups.ts';
import type { SessionResult } from './sessionResult.ts';

function listLabels(grouping: Grouping, overrides: readonly Partial<SessionResult>[]) {
  return groupSessions(overrides.map(buildResult), grouping).map(({ label }) => label);
}

function buildStarts(...isoTimes: string[]) {
  return isoTimes.map((isoTime) => ({ startedAt: Date.parse(isoTime) }));
}

describe('groupSessions', () => {
  it('splits months at midnight and lists the latest first', () => {
    const starts = buildStarts('2026-12-31T23:59:59.999Z', '2027-01-01T00:00Z');
    expect(listLabels('month', starts)).toEqual(['January 2027', 'December 2026']);
  });

  it('separates the same month of different years', () => {
    const starts = buildStarts('2026-01-10T12:00Z', '2027-01-10T12:00Z');
    expect(listLabels('month', starts)).toEqual(['January 2027', 'January 2026']);
  });

  it('splits weekdays at midnight and lists Monday first', () => {
    const starts = buildStarts('2027-01-17T23:59:59.999Z', '2027-01-18T00:00Z');
    expect(listLabels('weekday', starts)).toEqual(['Monday', 'Sunday']);
  });

  it('lists the Late slot after the Evening slot', () => {
    const starts = buildStarts('2027-01-17T01:00Z', '2027-01-17T20:00Z');
    expect(listLabels('timeSlot', starts)).toEqual(['Evening', 'Late']);
  });

  it('lists the most profitable venue first', () => {
    const sessions = [{ profit: 1 }, { profit: 2, venue: { id: 'home', name: 'Home game' } }];
    expect(listLabels('venue', sessions)).toEqual(['Home game', 'River Club']);
  });

  it('lists stakes by big blind', () => {
    const sessions = [
      { smallBlind: 1000, bigBlind: 2000 },
      { smallBlind: null, bigBlind: 1000 },
      { smallBlind: 200, bigBlind: 500 },
    ];
    expect(listLabels('stakes', sessions)).toEqual(['2/5', '10', '10/20']);
  });

  it('lists stakes with the same big blind by small blind', () => {
    const sessions = [{ smallBlind: 500 }, { smallBlind: 200 }];
    expect(listLabels('stakes', sessions)).toEqual(['2/5', '5/5']);
  });

  it('matches games case-insensitively', () => {
    expect(listLabels('game', [{ game: 'PLO' }, { game: 'plo' }])).toEqual(['PLO']);
  });

  it.each([
    ['venue', { venue: null }, 'River Club'],
    ['timeSlot', { hasStartTime: false }, 'Evening'],
    ['length', { durationMs: null }, '4–6h'],
    ['stakes', { bigBlind: null }, '2/5'],
    ['stakes', { game: 'Tournament' }, '2/5'],
    ['game', { game: '' }, 'NLH'],
  ] as const)('by %s puts %j in a last Unknown group', (grouping, overrides, expectedLabel) => {
    expect(listLabels(grouping, [overrides, {}])).toEqual([expectedLabel, 'Unknown']);
  });

  describe('for a player who flies from Taipei to Las Vegas', () => {
    const sessions = [
      { startedAt: Date.parse('2027-01-01T01:00+08:00'), utcOffsetMinutes: 480 },
      { startedAt: Date.parse('2026-12-31T23:30-08:00'), utcOffsetMinutes: -480 },
    ];

    it.each([
      ['day', ['Jan 1, 2027', 'Dec 31, 2026']],
      ['month', ['January 2027', 'December 2026']],
      ['weekday', ['Thursday', 'Friday']],
      ['timeSlot', ['Evening', 'Late']],
    ] as const)('takes the %s from where each session started', (grouping, expectedLabels) => {
      expect(listLabels(grouping, sessions)).toEqual(expectedLabels);
    });
  });
});
