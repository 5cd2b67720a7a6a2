import { saveRebuy } from '@poker-journal/storage/sessions/entries';
import { startSession } from '@poker-journal/storage/sessions/sessions';
import { screen } from 'expo-router/testing-library';
import { buildLiveSession } from '../support/builders/sessionBuilders.ts';
import { pressButton, pressControl, typeAmount, typeText } from '../support/screens/actions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';

async function openLiveSession(rebuyAmount = 0) {
  const { store, launchApp } = await createTestDevice();
  const sessionId = await startSession(store, buildLiveSession());
  if (rebuyAmount > 0) await saveRebuy(store, { sessionId, amount: rebuyAmount, stackAfter: null });
  await launchApp(`/session/${sessionId}`);
}

async function enterRebuy(amount: string, stackAfter: string) {
  await pressButton('Rebuy');
  await typeAmount(amount);
  await pressControl('radio', /^Stack after rebuy/);
  await typeAmount(stackAfter);
}

test('acceptance check 1: a fresh install used offline in EUR shows no sessions', async () => {
  const { launchApp } = await createTestDevice({ isOnboarded: false });
  await launchApp();

  await pressButton('Use offline');
  await pressControl('radio', /^EUR/);

  expect(await screen.findByText('No sessions yet')).toBeVisible();
});

test('a first session starts from a typed venue, preset blinds and a preset buy-in', async () => {
  const { launchApp } = await createTestDevice();
  await launchApp();

  await pressButton('Start session');
  await pressButton('Venue, Add');
  await typeText('Venue name', 'River Club');
  await pressControl('radio', 'Add “River Club”');
  await pressButton('Blinds, Add');
  await pressButton('2/5');
  await pressButton('Buy-in, Add');
  await pressButton('$500');
  await pressButton('Done');
  await pressButton('Start playing');

  expect(await screen.findByText('River Club · 2/5')).toBeVisible();
  expect(screen.getByLabelText('In for: $500')).toBeVisible();
});

test('acceptance check 2: a rebuy of 200 with 250 after shows 50 before and one rebuy', async () => {
  await openLiveSession();

  await enterRebuy('200', '250');
  expect(screen.getByLabelText('Stack before: $50')).toBeVisible();
  await pressButton('Save rebuy');

  expect(await screen.findByText(/stack \$50 → \$250/)).toBeVisible();
  expect(screen.getByLabelText('Rebuys: 1')).toBeVisible();
});

test('acceptance check 3: a rebuy of 300 with 100 after turns red and cannot be saved', async () => {
  await openLiveSession();

  await enterRebuy('300', '100');

  expect(screen.getByRole('radio', { name: 'Stack after rebuy, $100' })).toHaveStyle({
    borderColor: '#BE3026',
  });
  expect(screen.getByRole('alert')).toHaveTextContent(/at least \$300/);
  expect(screen.getByRole('button', { name: 'Save rebuy' })).toBeDisabled();
});

test('acceptance check 4: in for 500 and 200, out for 900, shows a profit of 200', async () => {
  await openLiveSession(20_000);

  await pressButton('End');
  await typeAmount('900');
  expect(screen.getByLabelText('Profit: +$200')).toBeVisible();
  await pressButton('End session');

  expect(await screen.findByLabelText('Cash-out: $900')).toBeVisible();
  expect(screen.getByText('+$200')).toBeVisible();
});
