import { describe, expect, it } from 'vitest';
import { buildEndedSession, TEST_NOW } from '../../../../test/support/builders/sessionBuilders.ts';
import { HOUR_MS } from '../time/duration.ts';
import { createBlankSessionInput } from './session.ts';
import { findQuickNoteErrors, findRebuyErrors, findSessionErrors } from './validation.ts';

describe('findSessionErrors', () => {
  const context = { source: 'manual', now: TEST_NOW } as const;

  it.each([
    ['venueName', '  ', 'Enter the venue.'],
    ['venueName', 'x'.repeat(81), 'Keep it to 80 characters or fewer.'],
    ['notes', 'x'.repeat(10_001), 'Keep it to 10,000 characters or fewer.'],
    ['bigBlind', 100, 'The big blind can’t be less than the small blind.'],
    ['buyIn', 10 ** 12 + 1, 'Enter an amount from $0 to $10,000,000,000.'],
    ['cashOut', -1, 'Enter an amount from $0 to $10,000,000,000.'],
    ['cashOut', null, 'Enter your cash-out, or 0 if you left with nothing.'],
    ['endedAt', TEST_NOW - 5 * HOUR_MS, 'The end has to be after the start.'],
    ['endedAt', TEST_NOW + HOUR_MS, 'The end can’t be in the future.'],
    ['startedAt', TEST_NOW + HOUR_MS, 'The start can’t be in the future.'],
    ['breakMinutes', 240, 'Your breaks have to be shorter than the session.'],
  ] as const)('refuses an invalid %s (case %#)', (field, value, expectedMessage) => {
    const errors = findSessionErrors(buildEndedSession({ [field]: value }), context);
    expect(errors[field]?.userMessage).toBe(expectedMessage);
  });

  it('accepts a cash-out of 0', () => {
    expect(findSessionErrors(buildEndedSession({ cashOut: 0 }), context)).toEqual({});
  });

  it('accepts an imported session that has only a date and a profit', () => {
    const input = createBlankSessionInput({
      currency: 'USD',
      startedAt: TEST_NOW,
      utcOffsetMinutes: 0,
    });
    expect(
      findSessionErrors({ ...input, importedProfit: -500 }, { ...context, source: 'import' }),
    ).toEqual({});
  });
});

describe('findRebuyErrors', () => {
  it('accepts a stack equal to the amount', () => {
    expect(findRebuyErrors({ amount: 300, stackAfter: 300 }, 'JPY')).toEqual({});
  });

  it('refuses a stack below the amount', () => {
    expect(findRebuyErrors({ amount: 300, stackAfter: 299 }, 'JPY').stackAfter?.userMessage).toBe(
      'Your stack includes the new chips, so it has to be at least ¥300.',
    );
  });
});

it.each([
  [500, false],
  [501, true],
  [0, true],
])('a quick note of %d characters has an error: %s', (length, hasError) => {
  expect(findQuickNoteErrors('x'.repeat(length)).text !== undefined).toBe(hasError);
});
