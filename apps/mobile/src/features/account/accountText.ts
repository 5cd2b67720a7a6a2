import type { Account } from '@poker-journal/api/accounts';
import type { ProEntitlement } from '@poker-journal/api/entitlements';
import type { SubscriptionPeriod } from '@poker-journal/api/subscriptionProducts';
import { formatDeviceDate } from '@poker-journal/journal/time/format';

export const PLAN_NAMES: Record<SubscriptionPeriod, string> = { year: 'Yearly', month: 'Monthly' };

export const PRO_NAME = 'Poker Journal Pro';
export const PRO_SUMMARY = 'Encrypted sync across your devices';

export function getAccountName({ name }: Account): string {
  return name ?? 'Your account';
}

export function getAccountSubtitle({ email }: Account): string {
  return email ?? 'Signed in with Apple';
}

/** Returns "Renews Jan 22, 2028". */
export function formatProStatus({ expiresAt, subscription }: ProEntitlement): string {
  if (subscription?.status === 'renewing') {
    return `Renews ${formatDeviceDate(subscription.expiresAt)}`;
  }
  if (subscription?.status === 'grace_period') {
    return `Payment due by ${formatDeviceDate(subscription.expiresAt)}`;
  }
  return `Active until ${formatDeviceDate(expiresAt)}`;
}
