import { pressButton, typeAmount } from '../support/browser/actions.ts';
import { expect, expectAccessible, test } from '../support/browser/fixtures.ts';
import { enterRebuy, startLiveSession } from '../support/browser/sessionActions.ts';

test('acceptance check 1: a fresh install used offline in EUR shows no sessions', async ({
  page,
}) => {
  await page.goto('/');

  await pressButton(page, 'Use offline');
  await page.getByRole('radio', { name: /^EUR/ }).click();

  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('acceptance check 2: a rebuy of 200 with 250 after shows 50 before and one rebuy', async ({
  page,
}) => {
  await startLiveSession(page);

  await enterRebuy(page, '200', '250');
  await expect(page.getByLabel('Stack before: $50')).toBeVisible();
  await pressButton(page, 'Save rebuy');

  await expect(page.getByText('stack $50 → $250')).toBeVisible();
  await expect(page.getByLabel('Rebuys: 1')).toBeVisible();
});

test('acceptance check 3: a rebuy of 300 with 100 after turns red and cannot be saved', async ({
  page,
}) => {
  await startLiveSession(page);

  await enterRebuy(page, '300', '100');

  const stackField = page.getByRole('radio', { name: 'Stack after rebuy, $100' });
  await expect(stackField).toHaveCSS('border-color', 'rgb(255, 122, 112)');
  await expect(page.getByRole('button', { name: 'Save rebuy' })).toBeDisabled();
});

test('acceptance check 4: in for 500 and 200, out for 900, shows a profit of 200', async ({
  page,
}) => {
  await startLiveSession(page);
  await enterRebuy(page, '200', '250');
  await pressButton(page, 'Save rebuy');

  await pressButton(page, 'End');
  await typeAmount(page, '900');
  await expect(page.getByLabel('Profit: +$200')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'End session');

  await expect(page.getByLabel('Cash-out: $900')).toBeVisible();
  await expect(page.getByText('+$200', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('swiping a session deletes it after confirmation', async ({ page }) => {
  await page.goto('/sessions?sample=one');
  const row = page.getByRole('button', { name: /· River Club/ });

  await row.dragTo(row, {
    sourcePosition: { x: 300, y: 30 },
    targetPosition: { x: 120, y: 30 },
    steps: 10,
  });
  await pressButton(page, 'Delete session at River Club');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Your sessions go here')).toBeVisible();
});

test('a sheet that is dragged down keeps its text after "Keep editing"', async ({ page }) => {
  await page.goto('/venues?sample=one');
  await pressButton(page, 'Rename River Club');
  const nameField = page.getByRole('textbox', { name: 'Venue name' });
  await nameField.fill('Lucky Star');

  const title = page.getByRole('heading', { name: 'Venue name' });
  await title.hover();
  await page.mouse.down();
  await page.mouse.move(150, 830, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Keep editing');

  await expect(nameField).toBeInViewport();
  await expect(nameField).toHaveValue('Lucky Star');
});
