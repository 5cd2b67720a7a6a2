import { saveCalculation } from '@poker-journal/storage/calculations';
import { addPastSession, startSession } from '@poker-journal/storage/sessions/sessions';
import { screen } from 'expo-router/testing-library';
import { sql } from 'kysely';
import { buildCalculation } from '../support/builders/calculationBuilders.ts';
import { buildEndedSession, buildLiveSession } from '../support/builders/sessionBuilders.ts';
import { enterAmount, pressButton } from '../support/screens/actions.ts';
import { openCalculator } from '../support/screens/calculatorActions.ts';
import { pickCards } from '../support/screens/cardActions.ts';
import { createTestDevice } from '../support/screens/testDevice.tsx';

const SAVED_ROW = /^40\.0% equity vs/;

async function calculateInLiveSession(sessionOverrides = {}) {
  const { store, launchApp } = await createTestDevice();
  await addPastSession(store, buildEndedSession({ venueName: 'Harbour Room' }));
  const sessionId = await startSession(store, buildLiveSession(sessionOverrides));
  await launchApp(`/session/${sessionId}`);
  await pressButton('Calculator');
  await pickCards('AhAs');
  await screen.findByText(/^20,000 deals/);
  return store;
}

async function openSessionWithCalculation() {
  const { store, launchApp } = await createTestDevice();
  const sessionId = await addPastSession(store, buildEndedSession());
  await saveCalculation(store, { sessionId, calculation: buildCalculation(), currency: 'USD' });
  await launchApp(`/session/${sessionId}`);
}

test('Save to session lists the live session and recent ones', async () => {
  await calculateInLiveSession();

  await pressButton('Save to session');

  expect(await screen.findByRole('button', { name: /· River Club.*Live$/ })).toBeVisible();
  expect(await screen.findByRole('button', { name: /· Harbour Room/ })).toBeVisible();
});

test('Save to session offers to start a session if there is none', async () => {
  await openCalculator('AhAs');
  await screen.findByText(/^20,000 deals/);

  await pressButton('Save to session');
  await pressButton('Start session');

  expect(await screen.findByRole('button', { name: 'Start playing' })).toBeVisible();
});

test('a saved result shows in the live timeline', async () => {
  await calculateInLiveSession();

  await pressButton('Save to session');
  await pressButton(/Live$/);
  await pressButton('Go back');

  expect(await screen.findByText(/^8[45]\.\d% equity vs 1 random hand$/)).toBeVisible();
});

test('a saved result cannot be saved a second time', async () => {
  await calculateInLiveSession();

  await pressButton('Save to session');
  await pressButton(/Live$/);

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
});

test('a failed save is shown and leaves the session list open', async () => {
  const store = await calculateInLiveSession();
  await pressButton('Save to session');
  await sql`pragma query_only = on`.execute(store.database);

  await pressButton(/Live$/);

  expect(await screen.findByText(/couldn’t be saved/)).toBeVisible();
  expect(screen.getByRole('button', { name: /Live$/ })).toBeVisible();
});

test('amounts are in the currency of the live session', async () => {
  await calculateInLiveSession({ currency: 'JPY' });

  await enterAmount(/^Pot/, '900');

  expect(screen.getByRole('button', { name: 'Pot, with their bet, ¥900' })).toBeVisible();
});

test('a session of another game says that the calculator is for hold’em', async () => {
  await calculateInLiveSession({ game: 'PLO' });

  expect(screen.getByText('No-limit hold’em only')).toBeVisible();
});

test('a calculation in Session detail reopens with its inputs', async () => {
  await openSessionWithCalculation();

  await pressButton(SAVED_ROW);

  expect(await screen.findByText('+$10')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'River, Two of diamonds' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Opponent, 99, QhQs, QcQd' })).toBeVisible();
});

test('a deleted calculation leaves the timeline', async () => {
  await openSessionWithCalculation();
  await pressButton(SAVED_ROW);

  await pressButton('Delete calculation');

  expect(await screen.findByText('Timeline')).toBeVisible();
  expect(screen.queryByText(SAVED_ROW)).toBeNull();
});

test('Undo restores a deleted calculation', async () => {
  await openSessionWithCalculation();
  await pressButton(SAVED_ROW);
  await pressButton('Delete calculation');

  await pressButton('Undo');

  expect(await screen.findByText(SAVED_ROW)).toBeVisible();
});
