import { HOUR_MS, MINUTE_MS } from '@poker-journal/journal/time/duration';
import { getSession } from '@poker-journal/storage/sessions/sessionDetail';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { fireEvent, screen } from 'expo-router/testing-library';
import {
  advanceTime,
  enterAmount,
  pressButton,
  pressControl,
  typeAmount,
  typeText,
} from '../support/screens/actions.ts';
import { createDeviceWithLiveSession } from '../support/screens/testDevice.tsx';

/** Opens a session that started five hours ago, at 6 PM. */
async function openLiveSession() {
  const { sessionId, ...device } = await createDeviceWithLiveSession();
  const url = `/session/${sessionId}`;
  await device.launchApp(url);
  return { ...device, url, readSession: () => getSession(device.store, sessionId) };
}

describe('after the app is killed', () => {
  test('the timer includes the time it was closed', async () => {
    const { restartApp, url } = await openLiveSession();

    await restartApp(90 * MINUTE_MS, url);

    expect(await screen.findByRole('timer')).toHaveTextContent(/^6:30:0\d$/);
  });

  test('a saved note is in the timeline', async () => {
    const { restartApp, url } = await openLiveSession();
    await pressButton('Quick note');
    await typeText('Note', 'Seat 4 never bluffs');
    await pressButton('Save note');

    await restartApp(0, url);

    expect(await screen.findByText('Seat 4 never bluffs')).toBeVisible();
  });

  test('a half-typed note is back in its sheet', async () => {
    const { restartApp, url } = await openLiveSession();
    await pressButton('Quick note');
    await typeText('Note', 'Seat 4 nev');

    await restartApp(0, url);
    await pressButton('Quick note');

    expect(await screen.findByDisplayValue('Seat 4 nev')).toBeVisible();
  });
});

describe('rebuys', () => {
  test('the usual rebuy after a bust takes two taps', async () => {
    await openLiveSession();

    await pressButton('Rebuy');
    await pressButton('Save rebuy');

    expect(await screen.findByText(/stack \$0 → \$500/)).toBeVisible();
  });

  test('a double tap on Save adds one rebuy', async () => {
    const { connection, readSession } = await openLiveSession();
    await pressButton('Rebuy');
    const saveButton = await screen.findByRole('button', { name: 'Save rebuy' });
    const { executeQuery } = connection;
    jest.spyOn(connection, 'executeQuery').mockImplementationOnce(async (sql, parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 200));
      return executeQuery(sql, parameters);
    });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await advanceTime(200);

    expect((await readSession()).rebuyCount).toBe(1);
  });

  test('editing a rebuy updates the running profit', async () => {
    await openLiveSession();
    await pressButton('Rebuy');
    await pressButton('Save rebuy');

    await pressButton(/^Rebuy \$500/);
    await typeAmount('300');
    await pressButton('Save rebuy');

    expect(await screen.findByLabelText('Profit: −$300')).toBeVisible();
  });

  test('Undo restores a deleted rebuy', async () => {
    await openLiveSession();
    await pressButton('Rebuy');
    await pressButton('Save rebuy');
    await pressButton(/^Rebuy \$500/);
    await pressButton('Delete rebuy');
    await screen.findByLabelText('Rebuys: 0');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Rebuys: 1')).toBeVisible();
  });
});

describe('tags', () => {
  test('a synonym finds a tag, and one tap adds it with the time', async () => {
    await openLiveSession();

    await pressButton('Tag');
    await typeText('Search tags', 'steaming');
    await pressControl('checkbox', 'Tilted');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Tilted, 11:00 PM' })).toBeVisible();
  });

  test('a stale Undo removes its own tag and not the entry added after it', async () => {
    const { readSession } = await openLiveSession();
    await pressButton('Add tag Tilted');
    await pressButton('Add tag Focused');
    await pressButton('Rebuy');
    await pressButton('Save rebuy');

    await pressButton('Undo');

    expect(await readSession()).toMatchObject({ rebuyCount: 1, tagEvents: [{ tagId: 2 }] });
  });
});

test('a failed write shows an error and keeps the typed note', async () => {
  const { connection } = await openLiveSession();
  await pressButton('Quick note');
  await connection.executeQuery('pragma query_only = 1', []);

  await typeText('Note', 'Seat 4 never bluffs');
  await pressButton('Save note');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByDisplayValue('Seat 4 never bluffs')).toBeVisible();
});

test('an entry cannot be moved into the future', async () => {
  await openLiveSession();
  await pressButton('Add tag Tilted');
  await pressButton('Tilted, 11:00 PM');
  await pressButton('Time, 11:00 PM');

  await typeText('Time', '2027-01-23T22:00');

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('updating the stack shows the running profit', async () => {
  await openLiveSession();

  await pressButton('Update stack');
  await typeAmount('680');
  await pressButton('Save stack');

  expect(await screen.findByLabelText('Profit: +$180')).toBeVisible();
});

describe('breaks', () => {
  test('the timer continues from where it was paused', async () => {
    const { restartApp, url } = await openLiveSession();
    await pressButton('Pause');
    await restartApp(HOUR_MS, url);

    await pressButton('Resume');
    await advanceTime(10_000);

    expect(screen.getByRole('timer')).toHaveTextContent(/^5:00:(09|1\d)$/);
  });

  test('a session ended while paused is saved without the break', async () => {
    const { restartApp, url } = await openLiveSession();
    await pressButton('Pause');
    await restartApp(HOUR_MS, url);

    await pressButton('End');
    await typeAmount('0');
    await pressButton('End session');

    expect(await screen.findByLabelText('Cash-out: $0')).toBeVisible();
    expect(screen.getByLabelText('Played: 5h 00m')).toBeVisible();
  });
});

describe('a session left running', () => {
  test('can end at an earlier time, past midnight', async () => {
    const { restartApp } = await openLiveSession();
    await restartApp(12 * HOUR_MS);

    await pressButton('I left earlier');
    await typeText('When did you leave?', '2027-01-23T01:30');
    await pressButton('Done');
    await typeAmount('900');
    await pressButton('End session');

    expect(await screen.findByText(/6:00 PM – 1:30 AM/)).toBeVisible();
    expect(screen.getByLabelText('Played: 7h 30m')).toBeVisible();
  });

  test('stops asking once the player confirms', async () => {
    const { restartApp } = await openLiveSession();
    await restartApp(12 * HOUR_MS);

    await pressButton('Yes, I am');

    expect(screen.queryByText('Still playing?')).not.toBeOnTheScreen();
  });
});

test('Change game opens the next session with the same stack', async () => {
  await openLiveSession();
  await pressButton('More options');
  await pressButton(/^Change game/);

  await enterAmount(/^Your stack/, '820');
  await pressButton(/^Blinds/);
  await pressButton('5/10');
  await pressButton('Start next game');

  expect(await screen.findByText('River Club · 5/10')).toBeVisible();
  expect(screen.getByLabelText('In for: $820')).toBeVisible();
});

test('discarding a session returns to an empty Home', async () => {
  await openLiveSession();

  await pressButton('More options');
  await pressButton(/^Discard session/);
  await pressButton('Discard');

  expect(await screen.findByText('No sessions yet')).toBeVisible();
});

test('a second live session is refused', async () => {
  const { store, restartApp } = await openLiveSession();
  await restartApp(0, '/session/start');

  await pressButton('Start playing');

  expect(await screen.findByText('You already have a live session. End it first.')).toBeVisible();
  expect(await listSessions(store)).toHaveLength(1);
});
