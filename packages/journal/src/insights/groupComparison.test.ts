import { describe, expect, it } from 'vitest';
import { buildResults } from '../../../../test/support/builders/resultBuilders.ts';
import { HOUR_MS } from '../time/duration.ts';
import { compareGroups } from './groupComparison.ts';
import { groupSessions } from './groups.ts';
import type { SessionResult } from './sessionResult.ts';

function buildVenue(name: string, profits: number[], overrides: Partial<SessionResult> = {}) {
  return buildResults(profits, { venue: { id: name, name }, ...overrides });
}

function compareVenues(...venues: SessionResult[][]) {
  return compareGroups(groupSessions(venues.flat(), 'venue'));
}

describe('compareGroups', () => {
  it('ranks by hourly rate, not by profit', () => {
    const comparison = compareVenues(
      buildVenue('A', [400], { durationMs: 8 * HOUR_MS }),
      buildVenue('B', [100], { durationMs: HOUR_MS }),
    );
    expect(comparison).toMatchObject({
      unit: 'hour',
      best: { label: 'B', rate: 100 },
      worst: { label: 'A', rate: 50 },
    });
  });

  it('finds a consistent difference significant', () => {
    const comparison = compareVenues(buildVenue('A', [30, 40, 50]), buildVenue('B', [0, 10, 20]));
    expect(comparison?.isSignificant).toBe(true);
  });

  it('finds the same difference within noise where results vary more', () => {
    const comparison = compareVenues(buildVenue('A', [0, 40, 80]), buildVenue('B', [0, 10, 20]));
    expect(comparison?.isSignificant).toBe(false);
  });

  it('finds the same difference within noise among more groups', () => {
    const comparison = compareVenues(
      buildVenue('A', [30, 40, 50]),
      buildVenue('B', [0, 10, 20]),
      buildVenue('C', [10, 20, 30]),
    );
    expect(comparison?.isSignificant).toBe(false);
  });

  it('finds no difference significant below three sessions a group', () => {
    const comparison = compareVenues(buildVenue('A', [900, 901]), buildVenue('B', [-900, -901]));
    expect(comparison?.isSignificant).toBe(false);
  });

  it('excludes a small group once two others have three sessions', () => {
    const comparison = compareVenues(
      buildVenue('A', [30, 40, 50]),
      buildVenue('B', [0, 10, 20]),
      buildVenue('C', [9000]),
    );
    expect(comparison).toMatchObject({ best: { label: 'A' }, hasExcludedGroups: true });
  });

  it('compares profit a session where durations are unknown', () => {
    const comparison = compareVenues(
      buildVenue('A', [100, 300], { durationMs: null }),
      buildVenue('B', [-50], { durationMs: null }),
    );
    expect(comparison).toMatchObject({
      unit: 'session',
      best: { rate: 200 },
      worst: { rate: -50 },
    });
  });

  it('does not compare with the Unknown group', () => {
    expect(compareVenues(buildVenue('A', [100]), buildResults([900], { venue: null }))).toBeNull();
  });
});
