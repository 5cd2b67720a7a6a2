import { DELETE_VAULT } from '@poker-journal/api/sync';
import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { deleteAllData } from '@poker-journal/storage/sync/deletion';
import { act, screen } from 'expo-router/testing-library';
import { buildEndedSession } from '../support/builders/sessionBuilders.ts';
import { advanceTime, openTab, pressButton, typeText } from '../support/screens/actions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';
import {
  createProDevice,
  createSyncedDevice,
  setUpOtherDevice,
} from '../support/screens/testVault.ts';
import { TEST_PASSPHRASE, TEST_SYNC_CRYPTO } from '../support/sync/testSyncCrypto.ts';

describe('Delete all data', () => {
  async function requestDeletion(device, alertButtonLabel) {
    await addPastSession(device.store, buildEndedSession());
    await device.launchApp('/settings');
    await pressButton('Delete all data');
    await screen.findByText('1 session');
    await pressButton('Delete everything');
    await pressButton(alertButtonLabel);
    return device;
  }

  test.each([
    ['with accounts', {}],
    ['without accounts', { account: null }],
  ])('returns to Welcome with an empty journal on a platform %s', async (_platform, services) => {
    const { store } = await requestDeletion(await createTestDevice({ services }), 'Delete');
    await screen.findByText('Know why you win.');
    expect(await listSessions(store)).toEqual([]);
  });

  test('deletes nothing if the player cancels', async () => {
    const { store } = await requestDeletion(await createTestDevice(), 'Cancel');
    expect(await listSessions(store)).toHaveLength(1);
  });

  test('keeps the cloud data of an unlock that finishes after the confirmation', async () => {
    const device = await createProDevice();
    const { promise: derivationAllowed, resolve: allowDerivation } = Promise.withResolvers();
    device.services.deriveKey = async (...parameters) => {
      await derivationAllowed;
      return TEST_SYNC_CRYPTO.deriveKey(...parameters);
    };
    await setUpOtherDevice(device);
    await device.launchApp();
    await pressButton('Restore from cloud sync');
    await typeText('Passphrase', TEST_PASSPHRASE);
    await pressButton('Unlock');
    await pressButton('Go back');
    await openTab('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    await pressButton('Delete');

    allowDerivation();
    await screen.findByText('Know why you win.');
    await advanceTime(1);

    expect(device.server.countRequests(DELETE_VAULT)).toBe(0);
  });

  test('stops mentioning cloud data once a pending deletion completes', async () => {
    const { launchApp, network, services, store } = await createSyncedDevice();
    await deleteAllData({ store, secureStorage: services.secureStorage });
    network.setOnline(false);
    await launchApp('/sync');
    await screen.findByText('Waiting to delete');
    await act(() => network.setOnline(true));
    expect(await screen.findByText(/^Your journal stays on this device/)).toBeOnTheScreen();
  });

  test('deletes the cloud data of a synced journal', async () => {
    const { server } = await requestDeletion(await createSyncedDevice(), 'Delete');
    expect(server.countRequests(DELETE_VAULT)).toBe(1);
  });
});
