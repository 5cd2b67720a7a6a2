import { DAY_MS } from '@poker-journal/journal/time/duration';
import {
  generatePromoCode,
  insertPromoCodes,
  type PromoTerms,
} from '@poker-journal/server/entitlements/promoCodes';
import type { TestServer } from '../server/testServer.ts';

/** By default, the code grants 30 days of Pro to one account and expires in a day. */
export async function createPromoCode(
  server: TestServer,
  terms: Partial<PromoTerms> = {},
): Promise<string> {
  const code = generatePromoCode();
  await insertPromoCodes(server.database, [code], {
    grant: { entitlement: 'pro', dayCount: 30 },
    maxUseCount: 1,
    expiresAt: server.dependencies.getNow() + DAY_MS,
    ...terms,
  });
  return code;
}
