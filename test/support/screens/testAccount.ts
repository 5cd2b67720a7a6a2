import {
  CREATE_NONCE,
  DELETE_ACCOUNT,
  RENEW_SIGN_IN,
  SIGN_IN_WITH_APPLE,
} from '@poker-journal/api/accounts';
import type { ApiClient } from '@poker-journal/api/client';
import { createAccountManager } from '@poker-journal/storage/account/accountManager';
import { FakeAppleButton } from '../../../dev/fakes/FakeAppleButton.tsx';
import { FakeEntitlementService } from '../../../dev/fakes/fakeEntitlementService.ts';
import { createFakeSecureStorage } from '../../../dev/fakes/fakeSecureStorage.ts';
import type { FakeServer } from '../../../dev/fakes/fakeServer.ts';

const PROFILE = {
  userId: '5f0c1c3e-8a55-4d0b-9b0e-3a1f6f1d2c47',
  name: 'Alex Chen',
  email: 'alex@example.com',
};

/** Returns signed-out AccountServices: the real manager over server, and FakeEntitlementService. */
export function createTestAccount(api: ApiClient, server: FakeServer) {
  const secureStorage = createFakeSecureStorage();
  const requestAppleCredential = jest.fn(async () => ({
    identityToken: 'identity-token',
    authorizationCode: 'authorization-code',
    name: PROFILE.name,
  }));
  const manager = createAccountManager({ api, secureStorage, requestAppleCredential });
  const entitlementService = new FakeEntitlementService(manager);

  function buildSignIn() {
    const account = { ...PROFILE, entitlements: entitlementService.entitlements };
    return { accessToken: 'access-token', account };
  }
  server.setHandler(CREATE_NONCE, () => ({ nonce: 'nonce' }));
  server.setHandler(SIGN_IN_WITH_APPLE, buildSignIn);
  server.setHandler(RENEW_SIGN_IN, buildSignIn);
  server.setHandler(DELETE_ACCOUNT, () => ({}));

  return { manager, entitlementService, AppleButton: FakeAppleButton, requestAppleCredential };
}
