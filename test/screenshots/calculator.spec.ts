import { enterAmount, pressButton } from '../support/browser/actions.ts';
import { enterBoard, typeRange } from '../support/browser/calculatorActions.ts';
import { pickCards } from '../support/browser/cardActions.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';

test('a calculation saved to the live session', async ({ page }) => {
  await page.goto('/?sample=year,live');
  await pressButton(page, /^Live session/);
  await pressButton(page, 'Calculator');
  await pickCards(page, 'Jh');
  await page.getByRole('radio', { name: 'Ten', exact: true }).click();
  await captureScreen(page, 'calculator-cards', 'Pick a suit for the ten');
  await pressButton(page, 'hearts');
  await enterBoard(page, 'Ah7h2c');
  await pressButton(page, 'Opponent, Random');
  await captureScreen(page, 'calculator-range-random', 'Any two cards');
  await typeRange(page, '20%');
  await captureScreen(page, 'calculator-range', '% of hands');
  await pressButton(page, 'Done');
  await enterAmount(page, /^Pot/, '100');
  await enterAmount(page, /^To call/, '50');
  await captureScreen(page, 'calculator', 'Calling makes money');
  await pressButton(page, 'Save to session');
  await captureScreen(page, 'calculator-save', 'that session’s timeline');
  await pressButton(page, /Live$/);
  await pressButton(page, 'Go back');
  await captureScreen(page, 'calculator-timeline', 'equity vs Top 20%');
  await pressButton(page, /equity vs Top 20%/);
  await captureScreen(page, 'calculator-reopened', 'Calling makes money');
});

test('a full table', async ({ page }) => {
  await page.goto('/?sample=empty');
  await pressButton(page, 'Calculator');
  await pickCards(page, '7h6h');
  await enterAmount(page, /^Pot/, '125000000');
  await enterAmount(page, /^To call/, '95000000');
  for (let playerCount = 2; playerCount < 10; playerCount++)
    await pressButton(page, 'More players');
  await pressButton(page, 'Opponent 1, Random');
  await page.getByRole('tab', { name: 'Exact cards' }).click();
  await pickCards(page, 'AsKd');
  await captureScreen(page, 'calculator-exact-cards', 'Pick a rank');
  await pressButton(page, 'Done');
  await captureScreen(page, 'calculator-ten-players', 'Calling loses money');
  await pressButton(page, 'Save to session');
  await captureScreen(page, 'calculator-save-empty', 'Start one, then go back');
  await pressButton(page, 'Close');
  await pressButton(page, 'Opponent 2, Random');
  await typeRange(page, 'QQ+, AhKh');
  await typeRange(page, 'QQ+, AhKh, AZ');
  await captureScreen(page, 'calculator-range-error', 'isn’t a hand');
  await typeRange(page, 'QQ+');
  await pressButton(page, 'Use for all');
  await captureScreen(page, 'calculator-impossible', 'can’t all be dealt');
});
