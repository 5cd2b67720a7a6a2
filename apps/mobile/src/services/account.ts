import type { AccountManager } from '@poker-journal/storage/account/accountManager';
import type { EntitlementService } from '@poker-journal/storage/account/entitlementService';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  onPress: () => void;
}

export interface AccountServices {
  manager: AccountManager;
  entitlementService: EntitlementService;
  /** The "Sign in with Apple" button. */
  AppleButton: ComponentType<AppleButtonProps>;
}
