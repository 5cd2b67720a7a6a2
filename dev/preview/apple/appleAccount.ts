export const APPLE_ACCOUNT_STORAGE_KEY = 'fake_apple_account';

/** Each name is one Apple user, in every browser that connects to the same server. */
export const SAMPLE_APPLE_ACCOUNTS = ['Alex Chen', 'Sam Rivera'] as const;

/** Returns the name of the Apple user whom this browser is signed in to. */
export function getAppleAccount(): string {
  return localStorage.getItem(APPLE_ACCOUNT_STORAGE_KEY) ?? SAMPLE_APPLE_ACCOUNTS[0];
}

export function setAppleAccount(appleAccount: string): void {
  localStorage.setItem(APPLE_ACCOUNT_STORAGE_KEY, appleAccount);
}
