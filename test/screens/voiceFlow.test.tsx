import { saveRebuy } from '@poker-journal/storage/sessions/entries';
import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { screen } from 'expo-router/testing-library';
import { SAMPLE_UTTERANCE } from '../../dev/fakes/fakeSpeechRecognizer.ts';
import { buildEndedSession } from '../support/builders/sessionBuilders.ts';
import { pressButton } from '../support/screens/actions.ts';
import {
  createVoiceDevice,
  recordByTapping,
  submitTypedReview,
} from '../support/screens/voiceDevice.ts';

test('a spoken review becomes a session that keeps its transcript', async () => {
  const { launchApp } = await createVoiceDevice();
  await launchApp();

  await pressButton('Voice review');
  await recordByTapping();
  await pressButton('Continue');
  await pressButton('Save as new session');

  expect(await screen.findByRole('button', { name: 'Delete transcript' })).toBeVisible();
  expect(screen.getByText(`“${SAMPLE_UTTERANCE}”`)).toBeVisible();
});

test('a review updates an earlier session after showing old and new values', async () => {
  const { store, launchApp } = await createVoiceDevice();
  const sessionId = await addPastSession(store, buildEndedSession());
  await saveRebuy(store, { sessionId, amount: 20_000, stackAfter: null });
  await launchApp();

  await submitTypedReview('bought in for 500, rebought 200, out for 1240');
  await pressButton('Update an earlier session');
  await pressButton(/· River Club/);
  expect(await screen.findByLabelText('Profit: +$200 becomes +$540')).toBeVisible();
  expect(screen.getByLabelText('Total buy-in: stays $700')).toBeVisible();
  await pressButton('Update session');

  expect(await screen.findByRole('button', { name: 'Delete transcript' })).toBeVisible();
  expect(await listSessions(store)).toMatchObject([{ totalBuyIn: 70_000, profit: 54_000 }]);
});
