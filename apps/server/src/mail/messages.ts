import type { AppStoreTransaction } from '../entitlements/appStoreVerifier.ts';
import type { MailMessage } from './mailer.ts';

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export function buildReceiptMessage(transaction: AppStoreTransaction): MailMessage {
  return {
    subject: 'Your Poker Journal Pro receipt',
    text: [
      'Thanks for subscribing to Poker Journal Pro.',
      '',
      ...formatPriceLines(transaction),
      `Date: ${dateFormat.format(transaction.purchaseDate)}`,
      `Paid until: ${dateFormat.format(transaction.expiresDate)}`,
      `App Store transaction: ${transaction.transactionId}`,
      '',
      'Apple handles the payment. You can change or cancel your plan at any time:',
      SUBSCRIPTIONS_URL,
    ].join('\n'),
  };
}

export const ACCOUNT_DELETED_MESSAGE: MailMessage = {
  subject: 'Your Poker Journal account has been deleted',
  text: [
    'Your account and its cloud data have been deleted.',
    'The journal on your devices is still there.',
    '',
    'Deleting an account does not cancel a subscription. If you have one, cancel it with Apple:',
    SUBSCRIPTIONS_URL,
  ].join('\n'),
};

function formatPriceLines({ price, currency }: AppStoreTransaction): string[] {
  if (price === undefined || currency === undefined) return [];
  const priceFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency });
  return [`Price: ${priceFormat.format(price / 1000)}`];
}
