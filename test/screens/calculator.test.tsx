import { act, screen } from 'expo-router/testing-library';
import { runWorkletOnMainThread } from '../../dev/fakes/fakeWorkletRunner.ts';
import { advanceTime, enterAmount, pressButton, pressControl } from '../support/screens/actions.ts';
import {
  ACES_EQUITY,
  enterBoard,
  enterRange,
  openCalculator,
} from '../support/screens/calculatorActions.ts';
import { pickCards } from '../support/screens/cardActions.ts';

/** Returns a runner that suspends its call number callIndex until resumeCall. */
function createSuspendingRunner(callIndex: number) {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  let callCount = 0;
  async function runWorklet(worklet, ...workletArguments) {
    if (callCount++ === callIndex) await promise;
    return worklet(...workletArguments);
  }
  return { runWorklet, resumeCall: () => act(async () => resolve(undefined)) };
}

describe('results', () => {
  test('EV before the river states that it assumes no more betting', async () => {
    await openCalculator('AhAs');

    await enterAmount(/^Pot/, '100');
    await enterAmount(/^To call/, '50');

    expect(await screen.findByText('If there is no more betting')).toBeVisible();
  });

  test('a call above the pot shows an error instead of EV', async () => {
    await openCalculator('AhAs');

    await enterAmount(/^Pot/, '40');
    await enterAmount(/^To call/, '50');

    expect(screen.getByRole('alert')).toHaveTextContent(/The pot includes their bet/);
    expect(screen.queryByText('EV')).toBeNull();
  });

  test('an enumerated result says that it is exact', async () => {
    await openCalculator('KhKs');

    await enterBoard('9d7c4h', '3s');

    expect(await screen.findByText('45,540 deals · Exact')).toBeVisible();
  });

  test('a running calculation shows its progress and cannot be saved', async () => {
    // Call 0 attempts enumeration, and calls 1 to 4 are the batches.
    const { runWorklet } = createSuspendingRunner(3);

    await openCalculator('AhAs', { services: { runWorklet } });

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save to session' })).toBeDisabled();
  });

  test('a calculation that resumes late does not replace a newer result', async () => {
    const { runWorklet, resumeCall } = createSuspendingRunner(4);
    await openCalculator('AhAs', { services: { runWorklet } });
    await pressButton('More players');
    await screen.findByText(/^73\.\d%$/);

    await resumeCall();
    await advanceTime(100);

    expect(screen.getByText(/^73\.\d%$/)).toBeVisible();
  });

  test('a failed calculation can be retried', async () => {
    const runWorklet = jest
      .fn(runWorkletOnMainThread)
      .mockRejectedValueOnce(new Error('runtime failed'));
    await openCalculator('AhAs', { services: { runWorklet } });

    await pressButton('Try again');

    expect(await screen.findByText(ACES_EQUITY)).toBeVisible();
  });

  test('ranges that cannot be dealt together are explained', async () => {
    await openCalculator('AhKh');
    await pressButton('More players');

    await enterRange('AA', 'Use for all');

    expect(await screen.findByText('These ranges can’t all be dealt')).toBeVisible();
  });

  test('a board that blocks a whole range is explained', async () => {
    await openCalculator('AhAs');
    await enterRange('AA');

    await pressControl('radio', /^Your first card/);
    await pickCards('Ad');
    await enterBoard('Ah7c2d');

    expect(await screen.findByText('Opponent has no possible hand')).toBeVisible();
  });
});

describe('card entry', () => {
  test('a used card is disabled', async () => {
    await openCalculator('Ah');

    await pressControl('radio', 'Ace');

    expect(screen.getByRole('button', { name: 'hearts' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'spades' })).toBeEnabled();
  });

  test('a rank whose four cards are used is disabled', async () => {
    await openCalculator('AhAs');

    await enterBoard('AdAc');

    expect(screen.getByRole('radio', { name: 'Ace' })).toBeDisabled();
  });

  test('an incomplete flop has no result', async () => {
    await openCalculator('AhAs');

    await enterBoard('9d7c');

    expect(screen.getByText('Pick all three flop cards')).toBeVisible();
    expect(screen.queryByText(ACES_EQUITY)).toBeNull();
  });

  test('picking on a filled slot replaces its card', async () => {
    await openCalculator('AhAs');

    await pressControl('radio', 'Your first card, Ace of hearts');
    await pickCards('Kd');

    expect(screen.getByRole('radio', { name: 'Your first card, King of diamonds' })).toBeVisible();
  });

  test('backspace removes the last card', async () => {
    await openCalculator('Ah');

    await pressButton('Backspace');

    expect(screen.getByRole('radio', { name: 'Your first card, empty' })).toBeChecked();
  });

  test('Reset returns to a blank calculator', async () => {
    await openCalculator('AhAs');
    await enterRange('KK');

    await pressButton('Reset');

    expect(screen.getByRole('radio', { name: 'Your first card, empty' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Opponent, Random' })).toBeVisible();
  });
});
