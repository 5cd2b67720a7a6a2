import { startSession } from '@poker-journal/storage/sessions/sessions';
import { screen } from 'expo-router/testing-library';
import { buildLiveSession } from '../support/builders/sessionBuilders.ts';
import { enterAmount, pressButton } from '../support/screens/actions.ts';
import {
  ACES_EQUITY,
  enterBoard,
  enterRange,
  openCalculator,
} from '../support/screens/calculatorActions.ts';
import { pickCards } from '../support/screens/cardActions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';

test('acceptance check 5: aces have about 85% against a random hand in 20,000 deals', async () => {
  await openCalculator('AhAs');

  expect(await screen.findByText('20,000 deals · ±0.5%')).toBeVisible();
  expect(screen.getByText(ACES_EQUITY)).toBeVisible();
});

test('acceptance check 6: calling 50 into 100 with 40% has pot odds 33.3% and EV +10', async () => {
  await openCalculator('KhKs');
  await enterBoard('9d7c4h', '3s', '2d');
  await enterRange('AA, AQs');

  await enterAmount(/^Pot/, '100');
  await enterAmount(/^To call/, '50');

  expect(await screen.findByText('40.0%')).toBeVisible();
  expect(screen.getByText('Pot odds 33.3%')).toBeVisible();
  expect(screen.getByText('+$10')).toBeVisible();
});

test('a result saved to the live session reopens after a restart', async () => {
  const { store, launchApp, restartApp } = await createTestDevice();
  const sessionId = await startSession(store, buildLiveSession());
  await launchApp(`/session/${sessionId}`);
  await pressButton('Calculator');
  await pickCards('AhAs');
  await screen.findByText(ACES_EQUITY);
  await pressButton('Save to session');
  await pressButton(/Live$/);
  await screen.findByRole('button', { name: 'Saved' });

  await restartApp(0, `/session/${sessionId}`);
  await pressButton(/equity vs 1 random hand/);

  expect(await screen.findByText(ACES_EQUITY)).toBeVisible();
});
