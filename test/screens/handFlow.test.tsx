import { screen } from 'expo-router/testing-library';
import { enterAmount, pressButton, pressControl } from '../support/screens/actions.ts';
import { pickCards } from '../support/screens/cardActions.ts';
import { createDeviceWithLiveSession } from '../support/screens/testDevice.tsx';

async function startRecording() {
  const device = await createDeviceWithLiveSession();
  await device.launchApp(`/session/${device.sessionId}`);
  await pressButton('Record hand');
  await pressButton(/^You · BTN/);
  await pickCards('AsQs');
  await pressButton('Next');
  await pressButton(/^CO,/);
  await pressButton(/^Raise to \$15,/);
  return device;
}

test('a hand recorded through all eight steps shows its metrics', async () => {
  await startRecording();
  await enterAmount('Raise…', '50');
  await pressButton(/^CO,/);
  await pressButton('Call $35');
  await pickCards('Qh9s4s');
  await pressButton('Check');
  await pressButton(/^Bet \$55,/);
  await pressButton('Call $55');
  await pickCards('2d');
  await pressButton(/^Bet \$110,/);
  await pressButton('Call $110');
  await pickCards('Kc');
  await pressButton('Bet $285, All-in');
  await pressButton('Call $285');
  await pressControl('checkbox', 'CO won the pot');
  await pressButton('Save hand');

  expect(await screen.findByLabelText('Equity: 79%')).toBeVisible();
  expect(screen.getByLabelText('Pot odds: 28.3%')).toBeVisible();
  expect(screen.getByLabelText('MDF: 60.5%')).toBeVisible();
  expect(screen.getByLabelText('SPR: 4.2')).toBeVisible();
  expect(screen.getAllByLabelText('Flop SPR: 4.2')).toHaveLength(2);
});

test('a draft continues at the same decision after a restart', async () => {
  const { restartApp, sessionId } = await startRecording();

  await restartApp(0, `/session/${sessionId}`);
  await pressButton('Finish this hand, Step 4 of 8');

  expect(await screen.findByRole('button', { name: 'Call $15' })).toBeVisible();
});
