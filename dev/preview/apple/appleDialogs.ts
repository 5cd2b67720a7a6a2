import type { StorePurchaseResult } from '@poker-journal/storage/account/storeKit';
import type { Dialog } from '../../fakes/fakeAlerts.tsx';
import type { SubscriptionEvent } from '../../fakes/fakeAppleApi.ts';
import { getAppleAccount, SAMPLE_APPLE_ACCOUNTS } from './appleAccount.ts';

export function buildSignInDialog(): Dialog<string | null> {
  const appleAccounts = new Set([getAppleAccount(), ...SAMPLE_APPLE_ACCOUNTS]);
  return {
    title: 'Simulated Apple sign-in',
    message: 'Pick the same name in another browser profile to add a second device.',
    choices: [
      ...[...appleAccounts].map((name) => ({ label: name, value: name })),
      { label: 'Cancel', value: null },
    ],
  };
}

export const PAYMENT_DIALOG: Dialog<StorePurchaseResult['status']> = {
  title: 'Simulated App Store payment',
  message: 'Nothing is charged.',
  choices: [
    { label: 'Subscribe', value: 'purchased', variant: 'primary' },
    { label: 'Ask for approval', value: 'pending' },
    { label: 'Decline the card', value: 'refused' },
    { label: 'Cancel', value: 'cancelled' },
  ],
};

export const SUBSCRIPTION_DIALOG: Dialog<SubscriptionEvent | null> = {
  title: 'Simulated App Store subscription',
  message: 'Each choice sends the server a signed notification.',
  choices: [
    { label: 'Turn renewal off', value: 'cancel' },
    { label: 'Turn renewal on', value: 'resume' },
    { label: 'Fail the renewal', value: 'failRenewal' },
    { label: 'Refund', value: 'refund' },
    { label: 'Cancel', value: null },
  ],
};
