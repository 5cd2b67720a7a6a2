import { enterAmount, pressButton } from '../support/browser/actions.ts';
import { enterBoard, typeRange } from '../support/browser/calculatorActions.ts';
import { pickCards } from '../support/browser/cardActions.ts';
import { expect, expectAccessible, test } from '../support/browser/fixtures.ts';

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample=empty');
  await pressButton(page, 'Calculator');
});

test('acceptance check 5: aces have about 85% against a random hand in 20,000 deals', async ({
  page,
}) => {
  await pickCards(page, 'AhAs');

  await expect(page.getByText(/^20,000 deals/)).toBeVisible();
  await expect(page.getByText(/^8[45]\.\d%$/)).toBeVisible();
});

test('acceptance check 6: calling 50 into 100 with 40% has pot odds 33.3% and EV +10', async ({
  page,
}) => {
  await pickCards(page, 'KhKs');
  await enterBoard(page, '9d7c4h', '3s', '2d');
  await pressButton(page, 'Opponent, Random');
  await typeRange(page, 'AA, AQs');
  await pressButton(page, 'Done');
  await enterAmount(page, /^Pot/, '100');
  await enterAmount(page, /^To call/, '50');

  await expect(page.getByText('40.0%')).toBeVisible();
  await expect(page.getByText('Pot odds 33.3%')).toBeVisible();
  await expect(page.getByText('+$10', { exact: true })).toBeVisible();
});

test('dragging across the range grid selects every hand on the way', async ({ page }) => {
  await pressButton(page, 'Opponent, Random');
  await page.getByRole('checkbox', { name: 'AKs, suited' }).hover();
  const { x, y, width, height } = await page
    .getByRole('checkbox', { name: 'ATs, suited' })
    .boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('textbox', { name: 'Range' })).toHaveValue('ATs+');
});

test('the card picker has no accessibility violation while a suit is pending', async ({ page }) => {
  await pickCards(page, 'Th');
  await page.getByRole('radio', { name: 'Ace', exact: true }).click();

  await expectAccessible(page);
});
