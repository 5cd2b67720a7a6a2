import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { pressButton, pressControl } from '../support/screens/actions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';

let device;
let service;
let purchaseSubscription;
beforeEach(async () => {
  device = await createTestDevice();
  service = device.account.entitlementService;
  purchaseSubscription = jest.spyOn(service, 'purchaseSubscription');
});

async function openPaywall() {
  await device.launchApp('/settings');
  await pressButton(/^Poker Journal Pro/);
}

function createPendingPromise() {
  return new Promise(() => undefined);
}

describe('signed out', () => {
  test("preselects the yearly plan at the store's price", async () => {
    await openPaywall();
    const name = 'Yearly, $29.99 per year, Save 37%';
    expect(await screen.findByRole('radio', { name })).toBeChecked();
  });

  test('states the renewal terms of the selected plan', async () => {
    await openPaywall();
    await pressControl('radio', /^Monthly/);
    expect(screen.getByText('Renews at $3.99 a month until you cancel.')).toBeVisible();
  });

  test('disables Get Pro while the prices load', async () => {
    jest.spyOn(service, 'getPlans').mockImplementation(createPendingPromise);
    await openPaywall();
    expect(await screen.findByLabelText('Loading prices')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Get Pro' })).toBeDisabled();
  });

  test('loads the prices again after a failure', async () => {
    jest.spyOn(service, 'getPlans').mockRejectedValueOnce(new Error('The store is unreachable'));
    await openPaywall();
    await pressButton('Try again');
    expect(await screen.findByText('$29.99')).toBeVisible();
  });

  test('continues the purchase after signing in', async () => {
    await openPaywall();
    await pressButton('Get Pro');
    await pressButton('Sign in with Apple');
    expect(await screen.findByText('Welcome to Pro')).toBeVisible();
  });

  test('does not charge an account that already has Pro', async () => {
    await service.grantSubscription();
    await openPaywall();
    await pressButton('Get Pro');
    await pressButton('Sign in with Apple');
    await screen.findByText('Welcome to Pro');
    expect(purchaseSubscription).not.toHaveBeenCalled();
  });

  test('opens the terms', async () => {
    await openPaywall();
    await pressButton('Terms');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apple.com/legal'));
  });

  test('shows the privacy text', async () => {
    await openPaywall();
    await pressButton('Privacy');
    expect(await screen.findByRole('heading', { name: 'Deleting your account' })).toBeVisible();
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    await device.account.manager.signIn();
    await openPaywall();
  });

  test('buys the selected plan', async () => {
    await pressControl('radio', /^Monthly/);
    await pressButton('Get Pro');
    expect(purchaseSubscription).toHaveBeenCalledWith('month');
  });

  test('returns to Settings, which shows the renewal date', async () => {
    await pressButton('Get Pro');
    await pressButton('Not now');
    expect(await screen.findByRole('button', { name: /^Poker Journal Pro, Renews/ })).toBeVisible();
  });

  test('starts one purchase for a double tap', async () => {
    purchaseSubscription.mockImplementation(createPendingPromise);
    await pressButton('Get Pro');
    await pressButton('Get Pro');
    expect(purchaseSubscription).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The purchase didn’t go through'],
    ['unconfirmed', 'Paid, but not confirmed yet'],
    ['ownedByAnotherAccount', 'Linked to another account'],
  ])('explains a purchase that is %s', async (purchaseResult, expectedTitle) => {
    service.purchaseResult = purchaseResult;
    await pressButton('Get Pro');
    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  test('checks an unconfirmed purchase without a second payment', async () => {
    service.purchaseResult = 'unconfirmed';
    await pressButton('Get Pro');
    jest.spyOn(service, 'getEntitlements').mockImplementation(() => service.grantSubscription());
    await pressButton('Check again');
    await screen.findByText('Welcome to Pro');
    expect(purchaseSubscription).toHaveBeenCalledTimes(1);
  });

  test('shows success once a pending purchase is approved', async () => {
    service.purchaseResult = 'pending';
    await pressButton('Get Pro');
    await act(() => service.grantSubscription());
    expect(await screen.findByText('Welcome to Pro')).toBeVisible();
  });

  test.each([
    ['subscribed', 'Welcome to Pro'],
    ['nothingToRestore', 'Nothing to restore'],
  ])('shows the restore result %s', async (restoreResult, expectedTitle) => {
    service.restoreResult = restoreResult;
    await pressButton('Restore');
    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  test('explains a failed restore', async () => {
    jest
      .spyOn(service, 'restorePurchases')
      .mockRejectedValue(new Error('The store is unreachable'));
    await pressButton('Restore');
    expect(await screen.findByText('Couldn’t restore')).toBeVisible();
  });
});
