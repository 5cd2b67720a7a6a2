import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton, pressControl, typeText } from '../support/screens/actions.ts';
import { enterRange, openCalculator } from '../support/screens/calculatorActions.ts';
import { pickCards } from '../support/screens/cardActions.ts';

async function openRangeEditor() {
  await openCalculator('AhKh');
  await pressButton('Opponent, Random');
}

function getNotationField() {
  return screen.getByLabelText('Range notation');
}

test('tapping hands in the grid writes their notation', async () => {
  await openRangeEditor();

  await fireEvent.press(screen.getByLabelText('AA'));
  await fireEvent.press(screen.getByLabelText('KK'));

  expect(getNotationField()).toHaveDisplayValue('KK+');
});

test('typed notation selects its hands in the grid', async () => {
  await openRangeEditor();

  await typeText('Range notation', 'A2s-A5s');

  expect(screen.getByLabelText('A3s, suited')).toBeChecked();
  expect(screen.getByLabelText('A3o, offsuit')).not.toBeChecked();
});

test('the slider selects the top percent of hands', async () => {
  await openRangeEditor();

  await fireEvent(screen.getByLabelText('Top percent of hands'), 'valueChange', 20);
  await pressButton('Done');

  expect(await screen.findByText('Your equity vs Top 20%')).toBeVisible();
});

test('a preset fills in its notation', async () => {
  await openRangeEditor();

  await pressControl('radio', 'Premium');

  expect(getNotationField()).toHaveDisplayValue('JJ+, AK');
});

test.each([
  ['QQ+, AZ', /“AZ” isn’t a hand/],
  ['AhQh', /No hand in this range is possible/],
])('the range "%s" shows its error and cannot be used', async (notation, expectedMessage) => {
  await openRangeEditor();

  await typeText('Range notation', notation);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a half-typed term shows no error while typing continues', async () => {
  await openRangeEditor();

  await typeText('Range notation', 'Q');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('closing with an edited range asks before discarding it', async () => {
  await openRangeEditor();
  await typeText('Range notation', 'QQ+');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('an opponent can hold exact cards', async () => {
  await openRangeEditor();

  await pressControl('tab', 'Exact cards');
  await pickCards('QsQd');
  await pressButton('Done');

  expect(await screen.findByText(/^4[56]\.\d%$/)).toBeVisible();
});

test('exact cards are labelled with their full names', async () => {
  await openRangeEditor();

  await pressControl('tab', 'Exact cards');
  await pickCards('AsQd');
  await pressButton('Done');

  expect(
    await screen.findByRole('button', { name: 'Opponent, Ace of spades and Queen of diamonds' }),
  ).toBeVisible();
});

test('closing with picked cards asks before discarding them', async () => {
  await openRangeEditor();
  await pressControl('tab', 'Exact cards');
  await pickCards('QsQd');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a range applies only to the edited opponent', async () => {
  await openCalculator('AhKh');
  await pressButton('More players');

  await enterRange('QQ+');

  expect(screen.getByRole('button', { name: 'Opponent 1, QQ+' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Opponent 2, Random' })).toBeVisible();
});
