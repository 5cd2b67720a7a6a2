import type { StoreProduct } from '@poker-journal/storage/account/storeKit';

export type SubscriptionEvent = 'cancel' | 'resume' | 'failRenewal' | 'refund';

/**
 * The routes under POST /dev/apple/, through which the preview reaches the fake Apple in the
 * development server. Every body also holds `appleAccount`, the name of the device's Apple user.
 */
export interface FakeAppleApi {
  'sign-in': {
    input: { nonce: string };
    output: { identityToken: string; authorizationCode: string };
  };
  products: { input: object; output: StoreProduct[] };
  purchase: {
    input: { productId: string; appAccountToken: string };
    output: { signedTransaction: string };
  };
  restore: { input: object; output: { signedTransactions: string[] } };
  'subscription-event': { input: { event: SubscriptionEvent }; output: object };
}

export type FakeAppleInput<Name extends keyof FakeAppleApi> = FakeAppleApi[Name]['input'] & {
  appleAccount: string;
};
