import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { fireEvent, screen } from 'expo-router/testing-library';
import { buildEndedSession } from '../support/builders/sessionBuilders.ts';
import {
  enterAmount,
  pressButton,
  pressControl,
  typeAmount,
  typeText,
} from '../support/screens/actions.ts';
import {
  launchWithSessions,
  RIVER_SESSION,
  TOKYO_SESSION,
} from '../support/screens/journalFixtures.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';

const TABLET_WINDOW = { width: 1024, height: 1366 };

describe('Home', () => {
  test('totals the month in one currency', async () => {
    await launchWithSessions([RIVER_SESSION, RIVER_SESSION, TOKYO_SESSION]);

    expect(await screen.findByText('+$800')).toBeVisible();
  });

  test('hides every amount with one tap', async () => {
    await launchWithSessions([RIVER_SESSION]);

    await pressButton('Hide amounts');

    expect(screen.queryAllByText(/\$/).length).toBe(0);
  });

  test('hides the amounts of the detail pane on a tablet', async () => {
    const { store, launchApp } = await createTestDevice({ window: TABLET_WINDOW });
    await addPastSession(store, RIVER_SESSION);
    await launchApp();
    await screen.findByLabelText('Cash-out: $900');

    await pressButton('Hide amounts');

    expect(screen.queryAllByText(/\$/).length).toBe(0);
  });
});

describe('starting a session', () => {
  test('the usual game takes two taps from Home', async () => {
    await launchWithSessions([RIVER_SESSION]);

    await pressButton('Start session');
    await pressButton('Start playing');

    expect(await screen.findByText('Bought in for $500')).toBeVisible();
  });

  test('choosing a venue restores its currency and stakes', async () => {
    await launchWithSessions([RIVER_SESSION, TOKYO_SESSION], '/session/start');

    await pressControl('radio', 'Tokyo Club');

    expect(await screen.findByRole('button', { name: 'Blinds, ¥100 / ¥200' })).toBeVisible();
  });

  test('keeps a new venue name when the player declines to discard it', async () => {
    await launchWithSessions([RIVER_SESSION], '/session/start');
    await pressButton(/^Venue,/);
    await typeText('Venue name', 'Lucky Star');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Lucky Star')).toBeVisible();
  });
});

describe('a past session', () => {
  test('is saved without a clock time or a duration', async () => {
    await launchWithSessions([RIVER_SESSION], '/session/past');

    await enterAmount(/^Cash-out/, '350');
    await pressButton(/^Date/);
    await typeText('Date', '2027-01-09');
    await pressButton('Done');
    await pressButton('Save session');

    expect(await screen.findByText('Sat, Jan 9, 2027')).toBeVisible();
    expect(screen.getByText('−$150')).toBeVisible();
    expect(screen.getByLabelText('Hourly: none')).toBeVisible();
  });

  test('lasts exactly as long as its picked times show', async () => {
    const startedAt = RIVER_SESSION.startedAt + 42_000;
    await launchWithSessions([
      buildEndedSession({ startedAt, hasStartTime: false, endedAt: null }),
    ]);
    await pressButton(/· River Club/);
    await pressButton('Edit');

    await pressButton(/^Started/);
    await pressButton('Done');
    await pressButton(/^Ended/);
    await typeText('Ended', '2027-01-22T22:00');
    await pressButton('Done');
    await pressButton('Save changes');

    expect(await screen.findByLabelText('Played: 4h 00m')).toBeVisible();
  });

  test('says which field is missing', async () => {
    await launchWithSessions([RIVER_SESSION], '/session/past');

    await pressButton('Save session');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter your cash-out/);
  });

  test('keeps its input when the player declines to discard it', async () => {
    await launchWithSessions([RIVER_SESSION], '/session/past');
    await typeText('Notes', 'Soft table');

    await pressButton('Go back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Soft table')).toBeVisible();
  });
});

describe('Session detail', () => {
  test('shows the new profit after the cash-out is edited', async () => {
    await launchWithSessions([RIVER_SESSION]);
    await pressButton(/· River Club/);

    await pressButton('Edit');
    await enterAmount(/^Cash-out/, '1200');
    await pressButton('Save changes');

    expect(await screen.findByLabelText('Cash-out: $1,200')).toBeVisible();
    expect(screen.getByText('+$700')).toBeVisible();
  });

  test('editing a rebuy updates the profit in the list behind it', async () => {
    await launchWithSessions([RIVER_SESSION], '/sessions');
    await pressButton(/· River Club/);
    await pressButton('Add rebuy');
    await pressButton('Save rebuy');

    await pressButton('Rebuy $500');
    await typeAmount('150');
    await pressButton('Save rebuy');
    await pressButton('Go back');

    expect(await screen.findByRole('button', { name: /· River Club.*\+\$250 / })).toBeVisible();
  });

  test('is shown beside the list on a tablet', async () => {
    const { store, launchApp } = await createTestDevice({ window: TABLET_WINDOW });
    await addPastSession(store, RIVER_SESSION);

    await launchApp('/sessions');

    expect(await screen.findByLabelText('Cash-out: $900')).toBeVisible();
  });
});

describe('the Sessions list', () => {
  test('groups a session by its local month, not by UTC', async () => {
    const startedAt = Date.parse('2026-12-31T22:00-08:00');

    await launchWithSessions(
      [buildEndedSession({ startedAt, utcOffsetMinutes: -480 })],
      '/sessions',
    );

    expect(await screen.findByText('December 2026')).toBeVisible();
  });

  test('filters by venue', async () => {
    await launchWithSessions([RIVER_SESSION, TOKYO_SESSION], '/sessions');

    await pressButton('Any venue');
    await pressControl('radio', /^Tokyo Club/);

    expect(await screen.findByRole('button', { name: /· Tokyo Club/ })).toBeVisible();
    expect(screen.queryByText('River Club')).not.toBeOnTheScreen();
  });

  test('says when no session matches', async () => {
    await launchWithSessions([RIVER_SESSION, TOKYO_SESSION], '/sessions');

    await pressButton('Any venue');
    await pressControl('radio', /^Tokyo Club/);
    await pressButton('Any currency');
    await pressControl('radio', /^USD/);

    expect(await screen.findByText('No sessions match')).toBeVisible();
  });

  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('answering %s to a row’s delete action leaves %d sessions', async (answer, expectedCount) => {
    const { store } = await launchWithSessions([RIVER_SESSION], '/sessions');

    const row = await screen.findByRole('button', { name: /· River Club/ });
    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await pressButton(answer);

    expect(await listSessions(store)).toHaveLength(expectedCount);
  });
});
