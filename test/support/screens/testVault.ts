import {
  CREATE_VAULT,
  DELETE_VAULT,
  GET_VAULT,
  PULL_BATCHES,
  PUSH_BATCH,
  UPDATE_VAULT,
} from '@poker-journal/api/sync';
import { createVault } from '@poker-journal/storage/sync/vaultSetup';
import { createFakeSecureStorage } from '../../../dev/fakes/fakeSecureStorage.ts';
import { createTestStore } from '../storage/testStore.ts';
import { TEST_PASSPHRASE, TEST_SYNC_CRYPTO } from '../sync/testSyncCrypto.ts';
import { createTestDevice } from './testDevice.tsx';

/** Stores one key record and accepts every batch. The protocol is tested against the real server. */
function addVaultHandlers(server) {
  let vault = null;
  function setVault(newVault) {
    vault = newVault;
    return {};
  }
  server.setHandler(GET_VAULT, () => ({ vault }));
  server.setHandler(CREATE_VAULT, setVault);
  server.setHandler(UPDATE_VAULT, setVault);
  server.setHandler(DELETE_VAULT, () => setVault(null));
  server.setHandler(PUSH_BATCH, () => ({ timestamp: Date.now(), previousTimestamp: 0 }));
  server.setHandler(PULL_BATCHES, () => ({
    batches: [],
    pageBytes: 0,
    remainingBytes: 0,
    keyRecord: vault.keyRecord,
  }));
}

/** Returns the device of a signed-in Pro user, with sync off. */
export async function createProDevice() {
  const device = await createTestDevice();
  const { server, account, store, services } = device;
  addVaultHandlers(server);
  const { userId } = await account.manager.signIn();
  await account.entitlementService.grantSubscription();

  /** Creates the user's vault from this device, or from another if contextOverrides has its store. */
  function setUpSync(contextOverrides = {}) {
    const context = {
      store,
      secureStorage: services.secureStorage,
      crypto: TEST_SYNC_CRYPTO,
      client: account.manager.client,
      getAccount: () => ({ userId, isPro: true }),
      ...contextOverrides,
    };
    return createVault(context, { passphrase: TEST_PASSPHRASE });
  }
  return { ...device, setUpSync };
}

export async function createSyncedDevice() {
  const device = await createProDevice();
  await device.setUpSync();
  return device;
}

export async function setUpOtherDevice({ setUpSync }) {
  await setUpSync({ store: await createTestStore(), secureStorage: createFakeSecureStorage() });
}
