import type { SessionInput } from '@poker-journal/journal/sessions/session';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import { deleteSession } from '@poker-journal/storage/sessions/deletedSessions';
import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { fireEvent, screen } from 'expo-router/testing-library';
import {
  openTab,
  pressButton,
  pressControl,
  typeAmount,
  typeText,
} from '../support/screens/actions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';
import { buildEndedSession, TEST_NOW } from '../support/sessionBuilders.ts';

const TABLET_WINDOW = { width: 1024, height: 1366 };
const RIVER_SESSION = buildEndedSession();
const TOKYO_SESSION = buildEndedSession({
  venueName: 'Tokyo Club',
  currency: 'JPY',
  smallBlind: 100,
  bigBlind: 200,
  buyIn: 20_000,
  cashOut: 5000,
  startedAt: TEST_NOW - 3 * DAY_MS,
});

async function launchWithSessions(sessions: SessionInput[], url = '/') {
  const device = await createTestDevice();
  for (const session of sessions) await addPastSession(device.store, session);
  await device.launchApp(url);
  return device;
}

async function enterAmount(fieldLabel: RegExp, text: string) {
  await pressButton(fieldLabel);
  await typeAmount(text);
  await pressButton('Done');
}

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

  test('sits beside the list on a tablet', async () => {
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

describe('Settings', () => {
  test('recovers a deleted session', async () => {
    await launchWithSessions([RIVER_SESSION]);
    await pressButton(/· River Club/);
    await pressButton('Delete session');
    await pressButton('Delete');

    await openTab('Settings');
    await pressButton('Recently deleted');
    await pressButton('Recover River Club · 2/5');
    await pressButton('Go back');
    await openTab('Home');

    expect(await screen.findByRole('button', { name: /· River Club.*\+\$400 / })).toBeVisible();
  });

  test('a changed default currency applies to the next session', async () => {
    await launchWithSessions([RIVER_SESSION], '/settings');

    await pressButton(/^Default currency/);
    await pressControl('radio', /^EUR/);
    await openTab('Home');
    await pressButton('Start session');

    expect(await screen.findByRole('button', { name: 'Currency, EUR' })).toBeVisible();
  });

  test('a line of text cannot wrap between a sign and its amount', async () => {
    const { store, launchApp } = await createTestDevice();
    await deleteSession(store, await addPastSession(store, TOKYO_SESSION));

    await launchApp('/recently-deleted');

    expect(await screen.findByText('Jan 19, 2027 · −\u2060¥15,000')).toBeVisible();
  });

  test('keeps a typed venue name when the player declines to merge', async () => {
    await launchWithSessions([RIVER_SESSION, TOKYO_SESSION], '/venues');
    await pressButton('Rename Tokyo Club');
    await typeText('Venue name', 'river club');

    await pressButton('Save name');
    await pressButton('Cancel');

    expect(screen.getByDisplayValue('river club')).toBeVisible();
  });

  test('renames a venue', async () => {
    await launchWithSessions([RIVER_SESSION], '/venues');

    await pressButton('Rename River Club');
    await typeText('Venue name', '台北撲克協會');
    await pressButton('Save name');

    expect(await screen.findByText('台北撲克協會')).toBeVisible();
  });

  test('merges two venues', async () => {
    await launchWithSessions([RIVER_SESSION, TOKYO_SESSION], '/venues');

    await pressButton('Merge Tokyo Club');
    await pressControl('radio', 'River Club');
    await pressButton('Merge');

    expect(await screen.findByText('2 sessions')).toBeVisible();
  });

  test('overrides the system theme', async () => {
    await launchWithSessions([], '/settings');

    await pressButton(/^Appearance/);
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F3F6F4' });
  });
});

describe('the recovery screen', () => {
  test('opens the journal on a retry after the database failed to open', async () => {
    const { services, launchApp } = await createTestDevice();
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    await launchApp();

    await pressButton('Try again');

    expect(await screen.findByText('No sessions yet')).toBeVisible();
  });

  test('asks for an update and keeps a database from a newer version', async () => {
    const { store, connection, restartApp } = await launchWithSessions([RIVER_SESSION]);
    await connection.executeQuery('pragma user_version = 999', []);

    await restartApp();

    expect(await screen.findByText('Update Poker Journal')).toBeVisible();
    expect(await listSessions(store)).toHaveLength(1);
  });
});
