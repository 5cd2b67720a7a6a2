import type { ApiClient } from '@poker-journal/api/client';
import { createAccountManager } from '@poker-journal/storage/account/accountManager';
import { createEntitlementService } from '@poker-journal/storage/account/entitlementService';
import { Platform } from 'react-native';
import type { AccountServices } from '../services/account.ts';
import { AppleButton, requestAppleCredential } from './appleSignIn.tsx';
import { secureStorage } from './secureStorage.ts';
import { storeKit } from './storeKit.ts';

/** Returns null on Android, which has neither Sign in with Apple nor the App Store. */
export function createAccountServices(api: ApiClient): AccountServices | null {
  if (Platform.OS !== 'ios') return null;
  const manager = createAccountManager({ api, secureStorage, requestAppleCredential });
  return { manager, entitlementService: createEntitlementService(manager, storeKit), AppleButton };
}
