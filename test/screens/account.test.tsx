import { DELETE_ACCOUNT } from '@poker-journal/api/accounts';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import { deleteAllData } from '@poker-journal/storage/sync/deletion';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { createErrorResponse } from '../../dev/fakes/fakeServer.ts';
import { advanceTime, openTab, pressButton, typeText } from '../support/screens/actions.ts';
import { createDeviceWithLiveSession, createTestDevice } from '../support/screens/testDevice.tsx';
import { createSyncedDevice } from '../support/screens/testVault.ts';

const EXPIRY_TIME = new Date(2028, 2, 15, 12).getTime();

async function openAccount(subscription = null) {
  const device = await createDeviceWithLiveSession();
  await device.account.manager.signIn();
  if (subscription) await device.account.entitlementService.grantSubscription(subscription);
  await device.launchApp('/settings');
  await pressButton(/^Alex Chen/);
  return device;
}

async function answerAlert(title, buttonLabel) {
  const alert = within(await screen.findByLabelText(title));
  await fireEvent.press(alert.getByRole('button', { name: buttonLabel }));
  await advanceTime(1);
}

describe('Welcome', () => {
  let device;
  beforeEach(async () => {
    device = await createTestDevice({ isOnboarded: false });
  });

  test('asks for the currency after signing in', async () => {
    await device.launchApp();
    await pressButton('Sign in with Apple');
    expect(await screen.findByText('What do you play in?')).toBeVisible();
  });

  test('shows no error after a cancelled sign-in', async () => {
    device.account.requestAppleCredential.mockResolvedValue(null);
    await device.launchApp();
    await pressButton('Sign in with Apple');
    expect(await screen.findByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('continues offline after a failed sign-in', async () => {
    device.network.setOnline(false);
    await device.launchApp();
    await pressButton('Sign in with Apple');
    expect(await screen.findByText(/^Couldn’t sign in/)).toBeOnTheScreen();
    await pressButton('Use offline');
    expect(await screen.findByText('What do you play in?')).toBeVisible();
  });

  test('offers the account that the keychain kept through a reinstall', async () => {
    await device.account.manager.signIn();
    await device.launchApp();
    expect(await screen.findByRole('button', { name: 'Continue as Alex Chen' })).toBeVisible();
  });
});

test('Settings shows the account after signing in', async () => {
  const { launchApp } = await createTestDevice();
  await launchApp('/settings');
  await pressButton('Sign in with Apple');
  expect(await screen.findByText('alex@example.com')).toBeVisible();
});

test('entitlements are refreshed when the network returns', async () => {
  const { account, network } = await openAccount();
  await act(() => network.setOnline(false));
  account.entitlementService.entitlements = {
    pro: null,
    clubs: [{ name: '台北撲克協會', joinedAt: Date.now() }],
    promoCodes: [],
  };
  await act(() => network.setOnline(true));
  expect(await screen.findByText('台北撲克協會')).toBeVisible();
});

describe('Account', () => {
  test.each([
    ['renewing', 'Yearly · Renews Mar 15, 2028'],
    ['cancelled', 'Yearly · Active until Mar 15, 2028'],
    ['grace_period', 'Yearly · Payment due by Mar 15, 2028'],
  ])('describes a %s subscription', async (status, expectedText) => {
    await openAccount({ status, expiresAt: EXPIRY_TIME });
    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('offers the plans once the cached Pro has expired', async () => {
    const { restartApp } = await openAccount({ period: 'month' });
    await restartApp(31 * DAY_MS, '/account');
    expect(await screen.findByRole('button', { name: 'See plans' })).toBeVisible();
  });

  test('shows a change made in Manage subscription', async () => {
    await openAccount({ expiresAt: EXPIRY_TIME });
    await pressButton('Manage subscription');
    expect(await screen.findByText('Yearly · Active until Mar 15, 2028')).toBeVisible();
  });

  test('restores a subscription', async () => {
    const { account } = await openAccount();
    account.entitlementService.restoreResult = 'subscribed';
    await pressButton('Restore purchases');
    expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeVisible();
  });

  test.each([
    ['Sign out', 'Sign out?', 'Sign out'],
    ['Delete account', 'Delete your account?', 'Delete'],
  ])('%s keeps the journal', async (rowLabel, alertTitle, confirmLabel) => {
    await openAccount();
    await pressButton(rowLabel);
    await answerAlert(alertTitle, confirmLabel);
    expect(await screen.findByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
    await openTab('Home');
    expect(await screen.findByRole('button', { name: /^Live session/ })).toBeVisible();
  });
});

test('Sign out warns that the cloud data is still waiting to be deleted', async () => {
  const { launchApp, network, services, store } = await createSyncedDevice();
  await deleteAllData({ store, secureStorage: services.secureStorage });
  network.setOnline(false);
  await launchApp('/account');
  await advanceTime(1);
  await pressButton('Sign out');
  expect(await screen.findByText(/^Your cloud data hasn’t been deleted yet/)).toBeVisible();
});

describe('Delete account', () => {
  test('turns sync off', async () => {
    await (await createSyncedDevice()).launchApp('/account');
    await pressButton('Delete account');
    await pressButton('Delete');
    await screen.findByText(/^Your account has been deleted/);
    expect(await screen.findByRole('switch', { name: 'Cloud sync', checked: false })).toBeVisible();
  });

  test('warns a subscriber that billing continues', async () => {
    await openAccount({ status: 'renewing' });
    await pressButton('Delete account');
    expect(await screen.findByText(/Apple keeps billing you/)).toBeVisible();
  });

  test('sends no request without confirmation', async () => {
    const { server } = await openAccount();
    await pressButton('Delete account');
    await pressButton('Cancel');
    expect(server.countRequests(DELETE_ACCOUNT)).toBe(0);
  });

  test('reports a failure while offline', async () => {
    const { network } = await openAccount();
    await act(() => network.setOnline(false));
    await pressButton('Delete account');
    await pressButton('Delete');
    expect(await screen.findByText(/^Couldn’t delete your account/)).toBeOnTheScreen();
  });

  test('asks for a new sign-in if the token is refused', async () => {
    const { server } = await openAccount();
    server.setResponder(DELETE_ACCOUNT, async () => createErrorResponse(401, 'unauthorized'));
    await pressButton('Delete account');
    await pressButton('Delete');
    expect(await screen.findByText(/Sign in again to delete your account/)).toBeOnTheScreen();
  });
});

describe('a promo code', () => {
  async function redeemCode(codeText) {
    await typeText('Code', codeText);
    await pressButton('Redeem');
  }

  test.each([
    ['free-year-test', /^Promo code · Active until/],
    ['TEAM ACES TEST', 'River Club'],
  ])('%s appears in Account', async (codeText, expectedText) => {
    await openAccount();
    await pressButton('Redeem a promo code');
    await redeemCode(codeText);
    await pressButton('Done');
    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('stays in the field, beside the reason, if it is refused', async () => {
    await openAccount();
    await pressButton('Redeem a promo code');
    await redeemCode('AAAA-BBBB-CCCC');
    expect(await screen.findByText(/^We don’t recognise that code/)).toBeVisible();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('AAAA-BBBB-CCCC');
  });

  test('can be redeemed after signing in on its sheet', async () => {
    const { launchApp } = await createTestDevice();
    await launchApp('/paywall');
    await pressButton('Promo code');
    await pressButton('Sign in with Apple');
    await redeemCode('FREE-YEAR-TEST');
    expect(await screen.findByText('365 days of Pro')).toBeVisible();
  });
});
