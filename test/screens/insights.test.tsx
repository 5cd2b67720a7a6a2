import type { SessionInput } from '@poker-journal/journal/sessions/session';
import { getTagByLabel } from '@poker-journal/journal/tags/catalogue';
import { setDecisionScore } from '@poker-journal/storage/hands/hands';
import { saveTagEvent } from '@poker-journal/storage/sessions/entries';
import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { fireEvent, screen } from 'expo-router/testing-library';
import { addHand } from '../support/builders/handBuilders.ts';
import { buildEndedSession } from '../support/builders/sessionBuilders.ts';
import { pressButton, pressControl, typeText } from '../support/screens/actions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';

interface SessionFixture extends Partial<SessionInput> {
  tagLabel?: string;
  decisionScore?: number;
}

/** Four hours on the evening of January 22, +$400. */
const WIN: SessionFixture = {};
/** Four hours from 01:00 on December 5, −$500. */
const LOSS: SessionFixture = { cashOut: 0, startedAt: Date.parse('2026-12-05T01:00Z') };
const TILTED_LOSS: SessionFixture = { ...LOSS, tagLabel: 'Tilted' };

async function openInsights(sessions: SessionFixture[], tabName?: string) {
  const device = await createTestDevice();
  const { store } = device;
  for (const { tagLabel = '', decisionScore, ...overrides } of sessions) {
    const sessionId = await addPastSession(store, buildEndedSession(overrides));
    const tag = getTagByLabel(tagLabel);
    if (tag) await saveTagEvent(store, { sessionId, tagId: tag.id });
    if (decisionScore) {
      await setDecisionScore(store, await addHand(store, sessionId), decisionScore);
    }
  }
  await device.launchApp('/insights');
  if (tabName) await pressControl('tab', tabName);
  return device;
}

async function selectFilter(filterName: string, optionName: string | RegExp) {
  await pressButton(new RegExp(`^${filterName},`));
  await pressControl('radio', optionName);
}

async function enterCustomDates(firstDay: string, lastDay: string) {
  await pressButton(/^Period,/);
  await pressButton('Custom dates');
  for (const [label, date] of Object.entries({ 'First day': firstDay, 'Last day': lastDay })) {
    await pressButton(new RegExp(`^${label},`));
    await typeText(label, date);
    await pressButton('Done');
  }
}

test.each([
  ['Overview', 'No results yet'],
  ['Dimensions', 'Find your best game'],
  ['Tags', 'Learn what goes with winning'],
])('%s shows its prompt without a session', async (tabName, expectedTitle) => {
  await openInsights([], tabName);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

describe('Overview', () => {
  test('shows the totals of a losing record', async () => {
    await openInsights([LOSS, WIN]);

    expect(await screen.findByLabelText('Profit: −$100')).toBeVisible();
    expect(screen.getByLabelText('Hourly: −$12.50')).toBeVisible();
    expect(screen.getByLabelText('Hours: 8')).toBeVisible();
    expect(screen.getByLabelText('bb / hour: −2.5')).toBeVisible();
    expect(screen.getByLabelText('Won: 50%')).toBeVisible();
    expect(screen.getByLabelText('Worst run: −$500')).toBeVisible();
  });

  test('summarizes the curve for a screen reader', async () => {
    await openInsights([LOSS, WIN]);

    const name = 'Profit curve over 2 sessions, high $0, low −$500, ending at −$100';
    expect(await screen.findByRole('img', { name })).toBeVisible();
  });

  test('draws the curve once its width is known', async () => {
    await openInsights([LOSS, WIN]);
    const chart = await screen.findByRole('img', { name: /^Profit curve/ });
    const [plot] = chart.queryAll(({ props }) => props.onLayout !== undefined);

    await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 280 } } });

    const dots = chart.queryAll(({ type }) => type === 'RNSVGCircle');
    expect(dots.map(({ props }) => props.cx)).toEqual([280]);
  });

  test('explains the interval of the hourly rate', async () => {
    await openInsights([{ cashOut: 80_000 }, { cashOut: 90_000 }, { cashOut: 100_000 }]);

    expect(
      await screen.findByText(/^Yes.*between \+\u2060\$38 and \+\u2060\$162 an hour\.$/),
    ).toBeVisible();
  });

  test('says how many sessions the hourly figures leave out', async () => {
    await openInsights([WIN, { ...LOSS, hasStartTime: false, endedAt: null }]);

    expect(
      await screen.findByText('Hourly figures leave out 1 session with no length.'),
    ).toBeVisible();
  });

  test('opens the worst session', async () => {
    await openInsights([{ ...LOSS, venueName: 'Home game' }, WIN]);

    await pressButton('Worst session, Dec 5, 2026, −$500');

    expect(await screen.findByText(/^Home game/)).toBeVisible();
  });

  test('opens the sessions of a day in an earlier month of the calendar', async () => {
    await openInsights([LOSS, LOSS, WIN]);

    await pressButton('Earlier month');
    await pressButton('Dec 5, −$1,000');

    expect(await screen.findAllByRole('button', { name: /· River Club/ })).toHaveLength(2);
  });
});

describe('filters', () => {
  test('start in the default currency, although another was played later', async () => {
    await openInsights([LOSS, { currency: 'JPY' }]);

    expect(await screen.findByLabelText('Profit: −$500')).toBeVisible();
  });

  test('show the total of each currency', async () => {
    await openInsights([LOSS, { currency: 'JPY' }]);

    await pressButton('Currency, USD');

    expect(await screen.findByRole('radio', { name: /USD, 1 session, −\$500/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /JPY, 1 session, \+¥40,000/ })).toBeVisible();
  });

  test.each([
    ['Period', '2026'],
    ['Game', /^PLO/],
    ['Stakes', /^2\/10/],
  ])('%s %s selects the matching session', async (filterName, optionName) => {
    await openInsights([{ ...LOSS, game: 'PLO', bigBlind: 1000 }, WIN]);

    await selectFilter(filterName, optionName);

    expect(await screen.findByLabelText('Profit: −$500')).toBeVisible();
  });

  test('a change of currency clears the stakes', async () => {
    await openInsights([LOSS, { currency: 'JPY', bigBlind: 1000 }]);
    await selectFilter('Stakes', /^2\/5/);

    await selectFilter('Currency', /JPY/);

    expect(await screen.findByLabelText('Profit: +¥40,000')).toBeVisible();
  });

  test('custom dates include the first and the last day', async () => {
    await openInsights([LOSS, WIN]);

    await enterCustomDates('2026-12-05', '2026-12-05');
    await pressButton('Use these dates');

    expect(await screen.findByLabelText('Profit: −$500')).toBeVisible();
  });

  test('custom dates in reverse order are refused', async () => {
    await openInsights([WIN]);

    await enterCustomDates('2026-12-05', '2026-12-04');

    expect(await screen.findByText('Pick a last day on or after the first day.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use these dates' })).toBeDisabled();
  });

  test('can be cleared when nothing matches', async () => {
    await openInsights([WIN]);
    await selectFilter('Period', 'Last month');

    await pressButton('Clear filters');

    expect(await screen.findByLabelText('Profit: +$400')).toBeVisible();
  });

  test('survive a restart', async () => {
    const { restartApp } = await openInsights([LOSS, WIN]);
    await selectFilter('Period', 'This month');

    await restartApp(0, '/insights');

    expect(await screen.findByLabelText('Profit: +$400')).toBeVisible();
  });
});

describe('Dimensions', () => {
  test('says that two sessions are too few to tell', async () => {
    await openInsights([LOSS, WIN], 'Dimensions');

    expect(await screen.findByRole('heading', { name: 'Too early to tell' })).toBeVisible();
  });

  test('a row opens its sessions', async () => {
    await openInsights([LOSS, WIN], 'Dimensions');
    await pressControl('radio', 'Time slot');

    await pressButton('Late, −$500, 1 session, −$125/h, −25.0 bb/h');

    expect(await screen.findByRole('button', { name: /· River Club/ })).toHaveAccessibleName(
      /^Sat 5/,
    );
  });

  test('the Unknown row opens the sessions without a clock time', async () => {
    await openInsights([{ ...LOSS, hasStartTime: false, endedAt: null }, WIN], 'Dimensions');
    await pressControl('radio', 'Time slot');

    await pressButton('Unknown, −$500, 1 session');

    expect(await screen.findByRole('button', { name: /· River Club/ })).toHaveAccessibleName(
      /^Sat 5/,
    );
  });

  test('a row is current after one of its sessions is deleted', async () => {
    await openInsights([WIN, { venueName: 'Home game' }], 'Dimensions');
    await pressButton(/^January 2027, \+\$800/);

    await pressButton(/· Home game/);
    await pressButton('Delete session');
    await pressButton('Delete');
    await pressButton('Go back');

    expect(await screen.findByRole('button', { name: /^January 2027, \+\$400/ })).toBeVisible();
  });
});

describe('Tags', () => {
  test('acceptance check 10: three tilted losses and three other wins show 0% against 100%', async () => {
    await openInsights([TILTED_LOSS, TILTED_LOSS, TILTED_LOSS, WIN, WIN, WIN], 'Tags');

    const row = await screen.findByLabelText(
      'Tilted: won 0% against 100%, 3 sessions with, 3 without',
    );
    expect(row).toHaveTextContent(/^Tilted0%vs 100%/);
  });

  test('a tag below the threshold says how many more sessions it needs', async () => {
    await openInsights([TILTED_LOSS, TILTED_LOSS, WIN], 'Tags');

    expect(await screen.findByText('Needs 1 more session with it and 2 without')).toBeVisible();
  });

  test('shows further tags on request', async () => {
    const tagLabels = ['Calm', 'Tilted', 'Confident', 'Focused', 'Tired'];
    await openInsights(
      tagLabels.map((tagLabel) => ({ tagLabel })),
      'Tags',
    );

    await pressButton('Show 1 more');

    expect(screen.getAllByText(/^Needs/)).toHaveLength(5);
  });

  test('prompts for tags if no session has one', async () => {
    await openInsights([WIN], 'Tags');

    expect(await screen.findByText('No tags yet')).toBeVisible();
  });

  test('marks the time slot with the worst decisions', async () => {
    await openInsights([{ ...LOSS, decisionScore: 2 }, { decisionScore: 4 }], 'Tags');

    expect(await screen.findByText('Worst: Late')).toBeVisible();
  });
});
