import { formatPromoCode } from '@poker-journal/api/promoCodes';
import type { Database } from '@poker-journal/server/database/schema';
import { insertPromoCodes } from '@poker-journal/server/entitlements/promoCodes';
import { createSmtpMailer, type Mailer } from '@poker-journal/server/mail/mailer';
import { SAMPLE_PROMO_CODES } from '../fakes/samplePromoCodes.ts';
import { startSmtpSink } from './smtpSink.ts';

const SAMPLE_CODE_LIMITS = { maxUseCount: 1_000_000, expiresAt: Date.UTC(2100, 0) };

export async function insertSamplePromoCodes(database: Database): Promise<void> {
  for (const [code, grant] of Object.entries(SAMPLE_PROMO_CODES)) {
    await insertPromoCodes(database, [code], { grant, ...SAMPLE_CODE_LIMITS });
    console.log(`Promo code (${grant.entitlement}): ${formatPromoCode(code)}`);
  }
}

/** Returns the SMTP mailer, connected to a local server that prints each mail. */
export async function startConsoleMailer(): Promise<Mailer & { closeServer: () => Promise<void> }> {
  const { url, closeServer } = await startSmtpSink(({ source }) => console.log(source));
  return { ...createSmtpMailer({ url, sender: 'Poker Journal <mail@example.com>' }), closeServer };
}
