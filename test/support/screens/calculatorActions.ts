import { pressButton, pressControl, typeText } from './actions.ts';
import { pickCards } from './cardActions.ts';
import { createTestDevice } from './testDevice.tsx';

/** AhAs against one random hand: 85% ± 1%. */
export const ACES_EQUITY = /^8[45]\.\d%$/;

/** Opens the calculator from Home on a new device, and picks heroCards. */
export async function openCalculator(
  heroCards: string,
  options?: Parameters<typeof createTestDevice>[0],
) {
  const { launchApp } = await createTestDevice(options);
  await launchApp();
  await pressButton('Calculator');
  await pickCards(heroCards);
}

/** streets are the flop's three cards, then optionally the turn and the river. */
export async function enterBoard(...streets: string[]) {
  for (const cards of streets) {
    // Any empty slot selects the first empty one.
    await pressControl('radio', 'River, empty');
    await pickCards(cards);
  }
}

/** Types the range of the first opponent and presses submitLabel. */
export async function enterRange(notation: string, submitLabel = 'Done') {
  await pressButton(/^Opponent( 1)?,/);
  await typeText('Range notation', notation);
  await pressButton(submitLabel);
}
