import { DAY_MS } from '@poker-journal/journal/time/duration';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createAccountDevice } from '../../support/accounts/testAccountDevice.ts';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

const NETWORK_ERROR = new TypeError('fetch failed');

let server: TestServer;
let now = Date.now();
let device;
beforeAll(async () => {
  server = await startTestServer({ getNow: () => now });
});
beforeEach(() => {
  device = createAccountDevice(server);
});
afterAll(() => server.closeServer());

async function getAccountAfterRestart() {
  const { manager } = createAccountDevice(server, { secureStorage: device.secureStorage });
  await manager.loadAccount();
  return manager.getAccount();
}

/** Runs operation after the server has answered the next request, before the client reads it. */
function runBeforeNextResponse(operation) {
  device.mocks.fetch.mockImplementationOnce(async (request) => {
    const response = await fetch(request);
    await operation();
    return response;
  });
}

async function deleteAccountOnAnotherDevice() {
  const { manager } = createAccountDevice(server, { appleSubject: device.appleSubject });
  await manager.signIn();
  await manager.deleteAccount();
}

describe('signIn', () => {
  it('notifies subscribers', async () => {
    const listener = vi.fn();
    device.manager.subscribeToAccount(listener);
    await device.manager.signIn();
    expect(listener).toHaveBeenCalledOnce();
  });

  it('persists across a restart', async () => {
    await device.manager.signIn();
    expect((await getAccountAfterRestart()).name).toBe('Alex Chen');
  });

  it('resolves with null if the player cancels', async () => {
    device.mocks.requestAppleCredential.mockResolvedValue(null);
    expect(await device.manager.signIn()).toBeNull();
  });

  it("fails before Apple's sheet opens if the server is unreachable", async () => {
    device.mocks.fetch.mockRejectedValue(NETWORK_ERROR);
    await expect(device.manager.signIn()).rejects.toMatchObject({ failure: { kind: 'network' } });
    expect(device.mocks.requestAppleCredential).not.toHaveBeenCalled();
  });
});

describe('a signed-in device', () => {
  beforeEach(() => device.manager.signIn());

  it('stays signed in past the lifetime of its first token while it is in use', async () => {
    now += 89 * DAY_MS;
    await device.service.getEntitlements();
    now += 89 * DAY_MS;
    await device.service.getEntitlements();
    expect(device.manager.getAccount()).not.toBeNull();
  });

  it('stays signed out across a restart after signOut', async () => {
    await device.manager.signOut();
    expect(await getAccountAfterRestart()).toBeNull();
  });

  it('is signed out by deleteAccount', async () => {
    await device.manager.deleteAccount();
    expect(await getAccountAfterRestart()).toBeNull();
  });

  it('stays signed in if deleteAccount cannot reach the server', async () => {
    device.mocks.fetch.mockRejectedValue(NETWORK_ERROR);
    await expect(device.manager.deleteAccount()).rejects.toThrow();
    expect(device.manager.getAccount()).not.toBeNull();
  });

  it("stays signed in after a proxy's 401 page", async () => {
    device.mocks.fetch.mockResolvedValue(new Response('<h1>Hotel Wi-Fi</h1>', { status: 401 }));
    await expect(device.manager.refreshAccount()).rejects.toThrow();
    expect(device.manager.getAccount()).not.toBeNull();
  });

  it('signs out after another device deletes the account', async () => {
    await deleteAccountOnAnotherDevice();
    await expect(device.manager.refreshAccount()).rejects.toThrow();
    expect(await getAccountAfterRestart()).toBeNull();
  });

  it('ignores the refusal of a token that a new sign-in has replaced', async () => {
    await deleteAccountOnAnotherDevice();
    runBeforeNextResponse(device.manager.signIn);
    await expect(device.manager.refreshAccount()).rejects.toThrow();
    expect(device.manager.getAccount()).not.toBeNull();
  });

  it('ignores a renewal that arrives after signOut', async () => {
    runBeforeNextResponse(device.manager.signOut);
    await device.manager.refreshAccount();
    expect(await getAccountAfterRestart()).toBeNull();
  });

  it('ignores a renewal that predates a purchase', async () => {
    runBeforeNextResponse(() => device.service.purchaseSubscription('year'));
    await device.manager.refreshAccount();
    expect(device.manager.getAccount().entitlements.pro).not.toBeNull();
  });
});
