import type { PromoGrant } from '@poker-journal/api/promoCodes';

/** Accepted by the development server and by FakeEntitlementService. */
export const SAMPLE_PROMO_CODES: Record<string, PromoGrant> = {
  FREEYEARTEST: { entitlement: 'pro', dayCount: 365 },
  TEAMACESTEST: { entitlement: 'club', clubName: 'River Club' },
};
