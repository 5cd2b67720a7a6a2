import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { openTab } from '../support/screens/actions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';

const IS_IOS = Platform.OS === 'ios';

test('Welcome offers Sign in with Apple only on iOS', async () => {
  const { launchApp } = await createTestDevice({ isOnboarded: false });
  await launchApp();
  await screen.findByText('Use offline');

  expect(screen.queryAllByText('Sign in with Apple')).toHaveLength(IS_IOS ? 1 : 0);
});

test('Settings offers sign-in, Pro and promo codes only on iOS', async () => {
  const { launchApp } = await createTestDevice();
  await launchApp();

  await openTab('Settings');

  const controls = screen.queryAllByRole('button', { name: /Sign in|Journal Pro|promo code/ });
  expect(controls).toHaveLength(IS_IOS ? 3 : 0);
});

test('a link opens the paywall on iOS, and Home elsewhere', async () => {
  const { launchApp } = await createTestDevice();

  await launchApp('/paywall');

  expect(await screen.findByText(IS_IOS ? 'Get Pro' : 'No sessions yet')).toBeVisible();
});
