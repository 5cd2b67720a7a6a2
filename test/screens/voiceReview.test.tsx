import { EXTRACT_VOICE_FIELDS } from '@poker-journal/api/voice';
import { MAX_TRANSCRIPT_LENGTH } from '@poker-journal/journal/limits';
import { addPastSession, startSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createErrorResponse } from '../../dev/fakes/fakeServer.ts';
import { SAMPLE_UTTERANCE, WORD_INTERVAL_MS } from '../../dev/fakes/fakeSpeechRecognizer.ts';
import { FakeVoiceExtractor } from '../../dev/fakes/fakeVoiceExtractor.ts';
import {
  buildEndedSession,
  buildLiveSession,
  TEST_NOW,
} from '../support/builders/sessionBuilders.ts';
import {
  advanceTime,
  pressButton,
  pressControl,
  typeAmount,
  typeText,
} from '../support/screens/actions.ts';
import {
  createVoiceDevice,
  recordByTapping,
  submitTypedReview,
} from '../support/screens/voiceDevice.ts';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const findTranscriptField = () => screen.findByLabelText('Transcript');

async function launchVoiceDevice(utterances?: string[]) {
  const device = await createVoiceDevice(utterances);
  await device.launchApp();
  return device;
}

async function openRecorder(utterances?: string[]) {
  const device = await launchVoiceDevice(utterances);
  await pressButton('Voice review');
  return device;
}

describe('recording', () => {
  test('shows the words as they are heard', async () => {
    await openRecorder();
    await pressButton('Record');
    await advanceTime(2 * WORD_INTERVAL_MS);
    expect(screen.getByText(/^Played at/)).toBeVisible();
  });

  test('lasts as long as the button is held', async () => {
    await openRecorder();
    await fireEvent(await findButton('Record'), 'longPress');
    await fireEvent(await findButton('Stop recording'), 'pressOut');
    expect(await findTranscriptField()).toHaveDisplayValue(SAMPLE_UTTERANCE);
  });

  test('appends to an edited transcript', async () => {
    await openRecorder(['Played 25.', 'Up 300.']);
    await recordByTapping();
    await typeText('Transcript', 'Played 2/5.');
    await recordByTapping();
    expect(await findTranscriptField()).toHaveDisplayValue('Played 2/5. Up 300.');
  });

  test('keeps what was heard before an interruption', async () => {
    const { speechRecognizer } = await openRecorder();
    await pressButton('Record');
    await advanceTime(4 * WORD_INTERVAL_MS);
    await act(async () => speechRecognizer.endRecording('interrupted'));

    expect(screen.getByText('Recording was interrupted')).toBeVisible();
    expect(await findTranscriptField()).toHaveDisplayValue(/^Played at River Club/);
  });

  test('stops when the app goes to the background', async () => {
    const { speechRecognizer } = await openRecorder();
    await pressButton('Record');
    const [, notifyRecorder] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
    await act(async () => notifyRecorder?.('background'));
    expect(speechRecognizer.isRecording).toBe(false);
  });

  test('says so if nothing was heard', async () => {
    await openRecorder(['']);
    await recordByTapping();
    expect(await screen.findByText('Didn’t catch that')).toBeVisible();
  });

  test('passes the known venues to the recognizer', async () => {
    const { store, launchApp, speechRecognizer } = await createVoiceDevice();
    await addPastSession(store, buildEndedSession({ venueName: 'Harbour Room' }));
    await launchApp('/voice');
    await advanceTime(10);
    await recordByTapping();
    expect(speechRecognizer.vocabulary).toContain('Harbour Room');
  });

  test.each([
    ['permissionDenied', 'Microphone access is off'],
    ['unavailable', 'This phone can’t transcribe yet'],
  ] as const)('explains the failure %s and links to system settings', async (failure, title) => {
    const { speechRecognizer } = await openRecorder();
    speechRecognizer.accessFailure = failure;
    await pressButton('Record');
    await pressButton('Open Settings');

    expect(screen.getByText(title)).toBeVisible();
    expect(speechRecognizer.hasOpenedSystemSettings).toBe(true);
  });

  test('refuses a transcript over the limit', async () => {
    await openRecorder();
    await typeText('Transcript', 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1));
    expect(screen.getByText('Keep it to 10,000 characters or fewer.')).toBeVisible();
    expect(await findButton('Continue')).toBeDisabled();
  });
});

describe('an unconfirmed review', () => {
  test('keeps its unsent transcript over a restart', async () => {
    const { restartApp } = await openRecorder();
    await recordByTapping();
    await restartApp();
    await pressButton(/^Not finished yet/);
    expect(await findTranscriptField()).toHaveDisplayValue(SAMPLE_UTTERANCE);
  });

  test('is queued offline, survives a restart and runs when the network returns', async () => {
    const { network, restartApp } = await launchVoiceDevice();
    await act(async () => network.setOnline(false));
    await submitTypedReview(SAMPLE_UTTERANCE);
    await restartApp();
    expect(await findButton(/^Will run when online/)).toBeVisible();

    await act(async () => network.setOnline(true));
    await pressButton(/^Ready to confirm/);
    expect(await findButton('Profit, +$300')).toBeVisible();
  });

  test('can be retried after a failure', async () => {
    const { server, setExtractor } = await launchVoiceDevice();
    server.setResponder(EXTRACT_VOICE_FIELDS, async () =>
      createErrorResponse(400, 'invalid_request'),
    );
    await submitTypedReview('any text');
    await findButton('Try again');

    setExtractor(new FakeVoiceExtractor());
    await pressButton('Try again');
    expect(await findButton('Venue, River Club')).toBeVisible();
  });

  test('leaves Home when it is discarded', async () => {
    await launchVoiceDevice();
    await submitTypedReview(SAMPLE_UTTERANCE);
    await findButton('Save as new session');
    await pressButton('Discard review');
    await pressButton('Discard');

    expect(await screen.findByText('No sessions yet')).toBeVisible();
    expect(screen.queryByText('Ready to confirm')).toBeNull();
  });
});

describe('the confirmation form', () => {
  test('asks for the fields that were not spoken', async () => {
    await launchVoiceDevice();
    await submitTypedReview('won three hundred');
    await pressButton('Save as new session');

    expect(screen.getByText('Enter the venue.')).toBeVisible();
    expect(screen.getByText('Enter your buy-in.')).toBeVisible();
  });

  test('saves a corrected profit', async () => {
    const { store } = await launchVoiceDevice();
    await submitTypedReview(SAMPLE_UTTERANCE);
    await pressButton('Profit, +$300');
    await pressControl('tab', 'Lost');
    await typeAmount('120');
    await pressButton('Done');
    await pressButton('Save as new session');
    expect(await listSessions(store)).toMatchObject([{ cashOut: 38_000 }]);
  });

  test('does not save a removed tendency', async () => {
    await launchVoiceDevice();
    await submitTypedReview(`${SAMPLE_UTTERANCE} I was exhausted and steaming.`);
    await pressButton('Remove Tilted');
    await pressButton('Save as new session');
    await findButton('Delete session');

    expect(screen.getAllByText('Tired')[0]).toBeVisible();
    expect(screen.queryByText('Tilted')).toBeNull();
  });

  test('keeps the profit’s number when the currency changes', async () => {
    await launchVoiceDevice();
    await submitTypedReview(SAMPLE_UTTERANCE);
    await pressButton('Currency, USD');
    await pressControl('radio', /^JPY/);
    expect(await findButton('Profit, +¥300')).toBeVisible();
  });

  test('is filled in again after the transcript is edited', async () => {
    await launchVoiceDevice();
    await submitTypedReview('won 300');
    await findButton('Profit, +$300');
    await pressButton('Edit transcript');
    await typeText('Transcript', 'lost 300');
    await pressButton('Continue');
    expect(await findButton('Profit, −$300')).toBeVisible();
  });

  test('ends a live session at the time of the review', async () => {
    const { store, launchApp } = await createVoiceDevice();
    await startSession(store, buildLiveSession());
    await launchApp();
    await submitTypedReview('won 300');
    await pressButton('Update an earlier session');
    await pressButton(/· River Club/);
    await pressButton('Update session');

    const [session] = await listSessions(store, { status: 'ended' });
    expect(session?.endedAt).toBeCloseTo(TEST_NOW, -4);
  });
});
