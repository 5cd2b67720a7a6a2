import { createFakeAppleId, type FakeAppleId } from './fakeAppleId.ts';
import { createFakeAppStore, type FakeAppStore } from './fakeAppStore.ts';

const BUNDLE_ID = 'com.pokerjournal.app';

/** Apple's side of sign-in and purchases, with generated keys. */
export interface FakeApple {
  appleId: FakeAppleId;
  appStore: FakeAppStore;
}

export async function createFakeApple(): Promise<FakeApple> {
  return {
    appleId: await createFakeAppleId(BUNDLE_ID),
    appStore: await createFakeAppStore(BUNDLE_ID),
  };
}
