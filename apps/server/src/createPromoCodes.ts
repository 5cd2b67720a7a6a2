// The entry point of `npm run promo`. It prints one new code per line.

import { formatPromoCode } from '@poker-journal/api/promoCodes';
import { openDatabase } from './database/connection.ts';
import { parsePromoArguments, PROMO_USAGE } from './entitlements/promoArguments.ts';
import { generatePromoCode, insertPromoCodes } from './entitlements/promoCodes.ts';

async function createPromoCodes(args: string[]): Promise<void> {
  const { codeCount, terms } = parsePromoArguments(args, Date.now());
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is required');

  const { database, closeConnection } = await openDatabase(process.env.DATABASE_URL);
  try {
    const codes = Array.from({ length: codeCount }, generatePromoCode);
    const insertedCodes = await insertPromoCodes(database, codes, terms);
    console.log(insertedCodes.map(formatPromoCode).join('\n'));
  } finally {
    await closeConnection();
  }
}

await createPromoCodes(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(`${error.message || error.code}\n\n${PROMO_USAGE}`);
  process.exitCode = 1;
});
