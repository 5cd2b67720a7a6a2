import type { Page } from '@playwright/test';
import { enterAmount, pressButton } from './actions.ts';
import { pickCards } from './cardActions.ts';

/** After hero's raise to $50: CO calls, then check-calls $55 on Qh9s4s. */
export async function recordCallAndFlop(page: Page) {
  await pressButton(page, /^CO,/);
  await pressButton(page, 'Call $35');
  await pickCards(page, 'Qh9s4s');
  await pressButton(page, 'Check');
  await pressButton(page, /^Bet \$55,/);
  await pressButton(page, 'Call $55');
}

/** From Live session, records AsQs on the button through all eight steps and saves it. */
export async function recordFullHand(page: Page) {
  await pressButton(page, 'Record hand');
  await pressButton(page, /^You · BTN/);
  await pickCards(page, 'AsQs');
  await pressButton(page, 'Next');

  await pressButton(page, /^CO,/);
  await pressButton(page, /^Raise to \$15,/);
  await enterAmount(page, 'Raise…', '50');
  await recordCallAndFlop(page);

  await pickCards(page, '2d');
  await pressButton(page, /^Bet \$110,/);
  await pressButton(page, 'Call $110');

  await pickCards(page, 'Kc');
  await pressButton(page, 'Bet $285, All-in');
  await pressButton(page, 'Call $285');

  await page.getByRole('checkbox', { name: 'CO won the pot' }).click();
  await pressButton(page, 'Save hand');
}
