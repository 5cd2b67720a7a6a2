import {
  CREATE_NONCE,
  DELETE_ACCOUNT,
  RENEW_SIGN_IN,
  SIGN_IN_WITH_APPLE,
  type Account,
  type AppleCredential,
  type SignIn,
} from '@poker-journal/api/accounts';
import { getErrorCode } from '@poker-journal/api/apiError';
import type { ApiClient } from '@poker-journal/api/client';
import type { Entitlements } from '@poker-journal/api/entitlements';
import type { SecureStorage } from '../secureStorage.ts';

const SIGN_IN_KEY = 'sign_in';

/** Presents the system's sign-in sheet. Resolves with null if the player cancels. */
export type RequestAppleCredential = (nonce: string) => Promise<AppleCredential | null>;

export interface AccountManagerOptions {
  api: ApiClient;
  secureStorage: SecureStorage;
  requestAppleCredential: RequestAppleCredential;
}

/** Holds the access token and the last known account. It never touches the journal. */
export interface AccountManager {
  /** Adds the access token to each request. If the server refuses the token, it signs out. */
  client: ApiClient;
  /** Reads the stored sign-in. Call it once, at launch. */
  loadAccount: () => Promise<void>;
  getAccount: () => Account | null;
  /** Returns the function that unsubscribes. */
  subscribeToAccount: (listener: () => void) => () => void;
  /** Resolves with null if the player cancels. */
  signIn: () => Promise<Account | null>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  /** Renews the access token and fetches the account. Does nothing while signed out. */
  refreshAccount: () => Promise<void>;
  /** Does nothing unless userId is still signed in. */
  saveEntitlements: (userId: string, entitlements: Entitlements) => Promise<void>;
}

export function createAccountManager(options: AccountManagerOptions): AccountManager {
  const { api, secureStorage, requestAppleCredential } = options;
  const listeners = new Set<() => void>();
  let currentSignIn: SignIn | null = null;

  function setSignIn(signIn: SignIn | null): void {
    currentSignIn = signIn;
    for (const listener of listeners) listener();
  }

  function saveSignIn(signIn: SignIn): Promise<void> {
    setSignIn(signIn);
    return secureStorage.setItem(SIGN_IN_KEY, JSON.stringify(signIn));
  }

  function signOut(): Promise<void> {
    setSignIn(null);
    return secureStorage.deleteItem(SIGN_IN_KEY);
  }

  const client: ApiClient = {
    async sendRequest(endpoint, input, requestOptions) {
      const bearerToken = currentSignIn?.accessToken;
      try {
        return await api.sendRequest(endpoint, input, { ...requestOptions, bearerToken });
      } catch (error) {
        const isCurrentToken = currentSignIn !== null && currentSignIn.accessToken === bearerToken;
        if (isCurrentToken && getErrorCode(error) === 'unauthorized') await signOut();
        throw error;
      }
    },
  };

  return {
    client,
    signOut,
    getAccount: () => currentSignIn?.account ?? null,

    async loadAccount() {
      const storedJson = await secureStorage.getItem(SIGN_IN_KEY);
      if (storedJson !== null) setSignIn(JSON.parse(storedJson));
    },

    subscribeToAccount(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async signIn() {
      const { nonce } = await api.sendRequest(CREATE_NONCE, {});
      const credential = await requestAppleCredential(nonce);
      if (!credential) return null;
      const signIn = await api.sendRequest(SIGN_IN_WITH_APPLE, credential);
      await saveSignIn(signIn);
      return signIn.account;
    },

    async deleteAccount() {
      await client.sendRequest(DELETE_ACCOUNT, {});
      await signOut();
    },

    async refreshAccount() {
      const previousSignIn = currentSignIn;
      if (!previousSignIn) return;
      const renewedSignIn = await client.sendRequest(RENEW_SIGN_IN, {});
      // A sign-out or a purchase during the request makes its response stale.
      if (currentSignIn === previousSignIn) await saveSignIn(renewedSignIn);
    },

    async saveEntitlements(userId, entitlements) {
      if (currentSignIn?.account.userId !== userId) return;
      await saveSignIn({ ...currentSignIn, account: { ...currentSignIn.account, entitlements } });
    },
  };
}

/** Throws while signed out. */
export function getUserId(accountManager: AccountManager): string {
  const account = accountManager.getAccount();
  if (!account) throw new Error('accountManager has no signed-in account');
  return account.userId;
}
