import { randomUUID } from 'node:crypto';
import { GET_VAULT, PULL_BATCHES, PUSH_BATCH, UPDATE_VAULT } from '@poker-journal/api/sync';
import { eraseDatabase } from '@poker-journal/storage/database/eraseDatabase';
import { saveLocalValue } from '@poker-journal/storage/localValues';
import { DEFAULT_CURRENCY } from '@poker-journal/storage/preferences';
import { mergeRecords } from '@poker-journal/storage/records/merge';
import { addPastSession, startSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { WRITE_DEBOUNCE_MS } from '@poker-journal/storage/sync/syncTriggers';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createErrorResponse } from '../../dev/fakes/fakeServer.ts';
import { buildEndedSession, buildLiveSession } from '../support/builders/sessionBuilders.ts';
import { advanceTime, pressButton, typeText } from '../support/screens/actions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';
import {
  createProDevice,
  createSyncedDevice,
  setUpOtherDevice,
} from '../support/screens/testVault.ts';
import { listAllRecords } from '../support/storage/journalRecords.ts';
import { createTestStore } from '../support/storage/testStore.ts';
import { TEST_PASSPHRASE } from '../support/sync/testSyncCrypto.ts';

async function setSyncToggle(isOn) {
  await fireEvent(await screen.findByRole('switch', { name: 'Cloud sync' }), 'valueChange', isOn);
  await advanceTime(1);
}

async function submitNewPassphrase(submitLabel, confirmation = TEST_PASSPHRASE) {
  await typeText('New passphrase', TEST_PASSPHRASE);
  await typeText('Repeat passphrase', confirmation);
  await pressButton(submitLabel);
}

async function openSetup(device) {
  await device.launchApp('/settings');
  await setSyncToggle(true);
}

async function openUnlockForm() {
  const device = await createProDevice();
  await setUpOtherDevice(device);
  await openSetup(device);
}

describe('the sync toggle', () => {
  test('acceptance check 11: shows a free user the paywall', async () => {
    await openSetup(await createTestDevice());
    expect(await screen.findByRole('button', { name: 'Get Pro' })).toBeOnTheScreen();
  });

  test('turns sync on with a new passphrase', async () => {
    await openSetup(await createProDevice());
    await submitNewPassphrase('Turn on sync');
    expect(await screen.findByRole('button', { name: 'Up to date' })).toBeOnTheScreen();
  });

  test('turns sync off and on again without a passphrase', async () => {
    await (await createSyncedDevice()).launchApp('/settings');
    await setSyncToggle(false);
    await screen.findByText('Sync is off');
    await setSyncToggle(true);
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('offers a retry if set-up starts offline', async () => {
    const device = await createProDevice();
    device.network.setOnline(false);
    await openSetup(device);
    await screen.findByText('Can’t connect');
    await act(() => device.network.setOnline(true));
    await pressButton('Try again');
    expect(await screen.findByText('Choose a passphrase')).toBeOnTheScreen();
  });
});

describe('shortcuts to sync', () => {
  test('leads from the purchase confirmation to the passphrase', async () => {
    const device = await createTestDevice();
    device.server.setHandler(GET_VAULT, () => ({ vault: null }));
    await device.account.manager.signIn();
    await openSetup(device);
    await pressButton('Get Pro');
    await pressButton('Start syncing');
    expect(await screen.findByText('Choose a passphrase')).toBeOnTheScreen();
  });

  test('leads from the empty Home of a new phone to the passphrase', async () => {
    const device = await createProDevice();
    await setUpOtherDevice(device);
    await device.launchApp();
    await pressButton('Restore from cloud sync');
    expect(await screen.findByText('Unlock your journal')).toBeOnTheScreen();
  });

  test('syncs from the empty Home after a reinstall, without the passphrase', async () => {
    const { launchApp, store } = await createSyncedDevice();
    await eraseDatabase(store);
    await saveLocalValue(store, DEFAULT_CURRENCY, 'USD');
    await launchApp();
    await advanceTime(1);
    await pressButton('Restore from cloud sync');
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('the passphrase', () => {
  test('must be repeated exactly', async () => {
    await openSetup(await createProDevice());
    await submitNewPassphrase('Turn on sync', 'something else');
    expect(screen.getByText('The two passphrases don’t match.')).toBeOnTheScreen();
  });

  test('is asked for if another device sets one first', async () => {
    const device = await createProDevice();
    await openSetup(device);
    await screen.findByText('Choose a passphrase');
    await setUpOtherDevice(device);
    await submitNewPassphrase('Turn on sync');
    expect(await screen.findByText('Unlock your journal')).toBeOnTheScreen();
  });

  test.each([
    [TEST_PASSPHRASE, 'Up to date'],
    ['a wrong passphrase', /^That’s not your passphrase/],
    ['', 'Enter your passphrase.'],
  ])('"%s" on a second device shows %s', async (passphrase, expectedText) => {
    await openUnlockForm();
    await typeText('Passphrase', passphrase);
    await pressButton('Unlock');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('can be chosen again after a reset, if it is forgotten', async () => {
    await openUnlockForm();
    await pressButton('Reset cloud data');
    await pressButton('Reset');
    expect(await screen.findByText('Choose a passphrase')).toBeOnTheScreen();
  });

  test('can be changed', async () => {
    const { launchApp, server } = await createSyncedDevice();
    await launchApp('/sync');
    await pressButton(/^Change passphrase/);
    await submitNewPassphrase('Save passphrase');
    expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
    expect(server.countRequests(UPDATE_VAULT)).toBe(1);
  });
});

describe('sync triggers', () => {
  test('uploads after a write', async () => {
    const { launchApp, server, store } = await createSyncedDevice();
    await launchApp(`/session/${await startSession(store, buildLiveSession())}`);
    await pressButton('Quick note');
    await typeText('Note', 'Seat 4 never bluffs');
    await advanceTime(WRITE_DEBOUNCE_MS);
    await pressButton('Save note');
    await advanceTime(WRITE_DEBOUNCE_MS);
    expect(server.countRequests(PUSH_BATCH)).toBe(2);
  });

  test('shows Waiting with the pending count until the network returns', async () => {
    const { launchApp, network, store } = await createSyncedDevice();
    await addPastSession(store, buildEndedSession());
    network.setOnline(false);
    await launchApp();
    await screen.findByText('Waiting · 2');
    await act(() => network.setOnline(true));
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  test.each(['/', '/sessions'])('downloads on pull to refresh at %s', async (url) => {
    const { launchApp, server, store } = await createSyncedDevice();
    await addPastSession(store, buildEndedSession());
    await launchApp(url);
    await screen.findByText('River Club');
    const [scrollView] = screen.container.queryAll(({ props }) => props.refreshControl);
    await act(() => scrollView.props.refreshControl.props.onRefresh());
    await advanceTime(1);
    expect(server.countRequests(PULL_BATCHES)).toBe(2);
  });
});

describe('a merged journal', () => {
  test('asks the player to end one of two live sessions', async () => {
    const { launchApp, store } = await createTestDevice();
    const tabletStore = await createTestStore({ deviceId: 'tablet' });
    await startSession(store, buildLiveSession());
    await startSession(tabletStore, buildLiveSession());
    const tabletRecords = await listAllRecords(tabletStore);
    await store.runTransaction((writer) => mergeRecords(writer, tabletRecords));
    await launchApp();
    expect(await screen.findByText('More than one session is live')).toBeOnTheScreen();
  });
});

describe('a stopped sync', () => {
  async function launchWithRefusal(status, code) {
    const device = await createSyncedDevice();
    await addPastSession(device.store, buildEndedSession());
    device.server.setResponder(PULL_BATCHES, async () => createErrorResponse(status, code));
    await device.launchApp('/sync');
    return device;
  }

  test.each([
    [403, 'pro_required', 'Pro has ended'],
    [401, 'unauthorized', 'You’re signed out'],
    [413, 'vault_full', 'Cloud storage is full'],
    [400, 'invalid_request', 'Sync failed'],
  ])('explains %i %s as "%s"', async (status, code, expectedTitle) => {
    await launchWithRefusal(status, code);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('leads from the Locked badge to the passphrase', async () => {
    const { launchApp, services } = await createSyncedDevice();
    await services.secureStorage.deleteItem('sync_data_key');
    await launchApp();
    await pressButton('Cloud sync, Locked');
    await pressButton('Enter passphrase');
    expect(await screen.findByText('Unlock your journal')).toBeOnTheScreen();
  });

  test('asks before uploading to a different account', async () => {
    const { launchApp, server, setUpSync, store } = await createProDevice();
    await addPastSession(store, buildEndedSession());
    await setUpSync({ getAccount: () => ({ userId: randomUUID(), isPro: true }) });
    await launchApp('/sync');
    expect(await screen.findByRole('button', { name: 'Upload to this account' })).toBeOnTheScreen();
    expect(server.countRequests(PUSH_BATCH)).toBe(0);
  });

  test('offers to upload the journal after a reset on another device', async () => {
    await launchWithRefusal(409, 'generation_mismatch');
    await pressButton('Upload this journal');
    expect(await screen.findByText('Unlock your journal')).toBeOnTheScreen();
  });

  test.each([
    [409, 'generation_mismatch'],
    [403, 'user_mismatch'],
  ])('offers to erase the device after %i %s', async (status, code) => {
    const { store } = await launchWithRefusal(status, code);
    await pressButton('Erase this device');
    await pressButton('Erase');
    await screen.findByText('Know why you win.');
    expect(await listSessions(store)).toEqual([]);
  });
});
