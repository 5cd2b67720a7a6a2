import { deleteSession } from '@poker-journal/storage/sessions/deletedSessions';
import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { screen } from 'expo-router/testing-library';
import { openTab, pressButton, pressControl, typeText } from '../support/screens/actions.ts';
import {
  launchWithSessions,
  RIVER_SESSION,
  TOKYO_SESSION,
} from '../support/screens/journalFixtures.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';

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
