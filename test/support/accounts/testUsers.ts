import { randomUUID } from 'node:crypto';
import {
  CREATE_NONCE,
  RENEW_SIGN_IN,
  SIGN_IN_WITH_APPLE,
  type AppleCredential,
} from '@poker-journal/api/accounts';
import type { ApiClient } from '@poker-journal/api/client';
import { SUBMIT_TRANSACTION, type Entitlements } from '@poker-journal/api/entitlements';
import type {
  AppStoreRenewalInfo,
  AppStoreTransaction,
} from '@poker-journal/server/entitlements/appStoreVerifier';
import { RECEIVE_NOTIFICATION } from '@poker-journal/server/entitlements/entitlementRoutes';
import type { JWTPayload } from 'jose';
import type { TestServer } from '../server/testServer.ts';

export interface TestUser {
  userId: string;
  accessToken: string;
  /** Sends accessToken with every request. */
  client: ApiClient;
}

/** Returns a valid credential of a new Apple user. claims override those of the identity token. */
export async function issueAppleCredential(
  server: TestServer,
  claims: JWTPayload = {},
): Promise<AppleCredential> {
  const { nonce } = await server.createClient().sendRequest(CREATE_NONCE, {});
  const { appleId } = server.dependencies.fakeApple;
  const credential = await appleId.issueCredential({ sub: randomUUID(), nonce, ...claims });
  return { ...credential, name: null };
}

/** Signs in through the real routes. Pass the same `sub` claim to sign in as the same user. */
export async function signInTestUser(server: TestServer, claims?: JWTPayload): Promise<TestUser> {
  const anonymousClient = server.createClient();
  const credential = await issueAppleCredential(server, claims);
  const { accessToken, account } = await anonymousClient.sendRequest(
    SIGN_IN_WITH_APPLE,
    credential,
  );
  const client: ApiClient = {
    sendRequest: (endpoint, input, options) =>
      anonymousClient.sendRequest(endpoint, input, { bearerToken: accessToken, ...options }),
  };
  return { userId: account.userId, accessToken, client };
}

export async function fetchEntitlements(userClient: ApiClient): Promise<Entitlements> {
  const { account } = await userClient.sendRequest(RENEW_SIGN_IN, {});
  return account.entitlements;
}

export async function submitTransaction(
  server: TestServer,
  user: TestUser,
  transaction: AppStoreTransaction,
): Promise<Entitlements> {
  const signedTransaction = await server.dependencies.fakeApple.appStore.signPayload(transaction);
  return user.client.sendRequest(SUBMIT_TRANSACTION, { signedTransaction });
}

/** Returns an unsubmitted purchase of a yearly subscription, made by user at the server's time. */
export function buildPurchase(
  server: TestServer,
  user: TestUser,
  overrides: Partial<AppStoreTransaction> = {},
): AppStoreTransaction {
  return server.dependencies.fakeApple.appStore.buildTransaction({
    appAccountToken: user.userId,
    purchaseDate: server.dependencies.getNow(),
    ...overrides,
  });
}

export async function purchasePro(
  server: TestServer,
  user: TestUser,
): Promise<AppStoreTransaction> {
  const purchase = buildPurchase(server, user);
  await submitTransaction(server, user, purchase);
  return purchase;
}

export async function signInProUser(
  server: TestServer,
): Promise<TestUser & { purchase: AppStoreTransaction }> {
  const user = await signInTestUser(server);
  return { ...user, purchase: await purchasePro(server, user) };
}

export async function sendNotification(
  server: TestServer,
  notificationType: string,
  transaction: AppStoreTransaction,
  renewalInfo?: Partial<AppStoreRenewalInfo>,
): Promise<void> {
  const { appStore } = server.dependencies.fakeApple;
  const signedPayload = await appStore.signNotification(notificationType, transaction, renewalInfo);
  await server.createClient().sendRequest(RECEIVE_NOTIFICATION, { signedPayload });
}

/** Ends the Pro entitlement that purchase granted. */
export function refundPurchase(server: TestServer, purchase: AppStoreTransaction): Promise<void> {
  const signedDate = purchase.signedDate + 1;
  return sendNotification(server, 'REFUND', {
    ...purchase,
    signedDate,
    revocationDate: signedDate,
  });
}
