import { parseArgs } from 'node:util';
import type { PromoGrant } from '@poker-journal/api/promoCodes';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import Joi from 'joi';
import type { PromoTerms } from './promoCodes.ts';

export const PROMO_USAGE = `Usage: npm run promo -- (--pro-days N | --club NAME) [options]
  --pro-days N    grant N days of Pro
  --club NAME     grant membership of the club NAME
  --valid-days N  days until the codes expire (default 30)
  --max-uses N    accounts that can redeem each code (default 1)
  --count N       number of codes to create (default 1)`;

const MAX_DAY_COUNT = 3_650;
const MAX_CLUB_NAME_LENGTH = 80;
const MAX_USE_COUNT = 1_000_000;
const MAX_CODE_COUNT = 10_000;

type PromoOptions = ({ 'pro-days': number } | { club: string }) & {
  'valid-days': number;
  'max-uses': number;
  count: number;
};

const positiveInteger = Joi.number().integer().min(1);

const optionsSchema = Joi.object({
  'pro-days': positiveInteger.max(MAX_DAY_COUNT),
  club: Joi.string().trim().max(MAX_CLUB_NAME_LENGTH),
  'valid-days': positiveInteger.max(MAX_DAY_COUNT).default(30),
  'max-uses': positiveInteger.max(MAX_USE_COUNT).default(1),
  count: positiveInteger.max(MAX_CODE_COUNT).default(1),
})
  .xor('pro-days', 'club')
  .label('arguments');

/** Throws an error that names the invalid option. */
export function parsePromoArguments(
  args: string[],
  now: number,
): { codeCount: number; terms: PromoTerms } {
  const { values } = parseArgs({
    args,
    options: {
      'pro-days': { type: 'string' },
      club: { type: 'string' },
      'valid-days': { type: 'string' },
      'max-uses': { type: 'string' },
      count: { type: 'string' },
    },
  });
  const result = optionsSchema.validate(values);
  if (result.error) throw result.error;

  const options: PromoOptions = result.value;
  const grant: PromoGrant =
    'club' in options
      ? { entitlement: 'club', clubName: options.club }
      : { entitlement: 'pro', dayCount: options['pro-days'] };
  const expiresAt = now + options['valid-days'] * DAY_MS;
  return {
    codeCount: options.count,
    terms: { grant, maxUseCount: options['max-uses'], expiresAt },
  };
}
