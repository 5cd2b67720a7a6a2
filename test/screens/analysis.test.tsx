import { ANALYZE_HAND } from '@poker-journal/api/analysis';
import { getTagByLabel } from '@poker-journal/journal/tags/catalogue';
import { DISPLAY_SETTINGS } from '@poker-journal/storage/hands/displaySettings';
import { findHand } from '@poker-journal/storage/hands/handRecords';
import { writeLocalValue } from '@poker-journal/storage/localValues';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { CANNED_GOOD_TEXT, CANNED_MISTAKE_TEXT } from '../../dev/fakes/fakeAnalysisEngine.ts';
import { addHand, buildHand, buildPlay } from '../support/builders/handBuilders.ts';
import { advanceTime, pressButton, pressControl } from '../support/screens/actions.ts';
import {
  completeAnalysis,
  openHandWithEngine,
  submitAnalysis,
} from '../support/screens/analysisActions.ts';

const CHASING_LOSSES_ID = getTagByLabel('Chasing losses').id;

describe('requesting an analysis', () => {
  test('shows the metrics first, then the text of each street', async () => {
    const { server, engine } = await openHandWithEngine();
    const deferredResponse = Promise.withResolvers<undefined>();
    server.setHandler(ANALYZE_HAND, (request) =>
      deferredResponse.promise.then(() => engine.analyzeHand(request)),
    );
    await submitAnalysis();
    expect(await screen.findByText('Analysing your hand')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pot odds: 26.0%')).toBeOnTheScreen();

    deferredResponse.resolve(undefined);
    expect(await screen.findByText(CANNED_MISTAKE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(CANNED_GOOD_TEXT)).toBeOnTheScreen();
  });

  test('sends the metrics and the tags, and not the notes', async () => {
    const { engine } = await openHandWithEngine({ tagIds: [CHASING_LOSSES_ID], notes: 'Private' });
    await completeAnalysis();
    expect(engine.requests).toMatchObject([
      {
        metrics: [{ street: 'preflop' }, { street: 'flop', potOdds: 20 / 77 }],
        tagSummary: { recentTags: [{ tagId: CHASING_LOSSES_ID, count: 1 }] },
        notes: '',
      },
    ]);
  });

  test('runs the hand again in another style and keeps both', async () => {
    const { engine } = await openHandWithEngine();
    await completeAnalysis();
    await pressButton('Run another style');
    await pressControl('radio', /^Math,/);
    await pressControl('tab', 'Brief');
    await pressButton('Run analysis');
    expect(
      await screen.findByRole('radio', { name: 'Math · Brief', checked: true }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Coach · Standard' })).not.toBeChecked();
    expect(engine.requests[1]).toMatchObject({ perspective: 'math', length: 'brief' });
  });

  test('offers no analysis of a hand without actions', async () => {
    await openHandWithEngine({ hand: buildHand(buildPlay('')) });
    expect(await screen.findByText(/to get an analysis/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Analyse' })).toBeNull();
  });
});

describe('a finished analysis', () => {
  test('shows the cost, better play, assumed range and tag advice of a mistake', async () => {
    await openHandWithEngine({ tagIds: [CHASING_LOSSES_ID] });
    await completeAnalysis();
    expect(screen.getByRole('button', { name: 'Flop, Call $20, Mistake · −$95' })).toBeExpanded();
    expect(screen.getByText('Better play: Fold')).toBeOnTheScreen();
    expect(screen.getByText(/CO: 46% two pair/)).toBeOnTheScreen();
    expect(screen.getByText(/^You tagged Chasing losses recently/)).toBeOnTheScreen();
  });

  test('shows amounts in big blinds under that setting', async () => {
    const { store } = await openHandWithEngine();
    const settings = { ...DISPLAY_SETTINGS.defaultValue, units: 'bb' };
    await act(() =>
      store.runTransaction((writer) => writeLocalValue(writer, DISPLAY_SETTINGS, settings)),
    );
    await completeAnalysis();
    expect(
      screen.getByRole('button', { name: 'Flop, Call 4 bb, Mistake · −19 bb' }),
    ).toBeOnTheScreen();
  });

  test('reopens with its good streets collapsed', async () => {
    const { reopenHand } = await openHandWithEngine();
    await completeAnalysis();
    await reopenHand();
    await pressButton(/^Coach · Standard,.*Done/);
    expect(await screen.findByText(CANNED_MISTAKE_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(CANNED_GOOD_TEXT)).toBeNull();
  });

  test('expands a collapsed street on a press', async () => {
    const { reopenHand } = await openHandWithEngine();
    await completeAnalysis();
    await reopenHand();
    await pressButton(/^Coach · Standard,.*Done/);

    await pressButton('Preflop, Call $15, Good');
    expect(screen.getByText(CANNED_GOOD_TEXT)).toBeOnTheScreen();
  });

  test('suggests a score without saving it', async () => {
    const { store, handId } = await openHandWithEngine();
    await completeAnalysis();
    expect(screen.getByText('Suggested: 2 of 5')).toBeOnTheScreen();
    expect(await findHand(store, handId)).toMatchObject({ decisionScore: null });
  });

  test('saves the score that the player picks', async () => {
    const { store, handId } = await openHandWithEngine();
    await completeAnalysis();

    await pressControl('radio', 'Score 3 of 5');
    expect(await findHand(store, handId)).toMatchObject({ decisionScore: 3 });
  });

  test('keeps the hand that it reviewed, and says so after an edit', async () => {
    const { store, sessionId, handId, reopenHand } = await openHandWithEngine();
    await completeAnalysis();
    await addHand(store, sessionId, { id: handId, hand: buildHand(buildPlay('f f f f 2500 c')) });
    await reopenHand();
    await pressButton(/Before your edit/);
    expect(await screen.findByText('You’ve edited this hand since')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Preflop, Call \$15/ })).toBeOnTheScreen();
  });

  test('is shared as text, without the tag advice', async () => {
    const { services } = await openHandWithEngine({ tagIds: [CHASING_LOSSES_ID] });
    await completeAnalysis();
    await pressButton('Share analysis');
    expect(services.shareText).toHaveBeenCalledWith(
      [
        'As Qs on Qh 9s 4s 2d Kc',
        `Preflop: Call $15 (Good)\n${CANNED_GOOD_TEXT}`,
        `Flop: Call $20 (Mistake · −$95)\n${CANNED_MISTAKE_TEXT}`,
      ].join('\n\n'),
    );
  });

  test('is deleted after a confirmation', async () => {
    await openHandWithEngine();
    await completeAnalysis();
    await pressButton('Delete analysis');
    await pressButton('Delete');
    expect(await screen.findByRole('button', { name: 'Analyse' })).toBeOnTheScreen();
    expect(screen.queryByText('Coach · Standard')).toBeNull();
  });
});

describe('consent to a language model provider', () => {
  async function setConsent(isOn: boolean) {
    await fireEvent(await screen.findByLabelText('Let Example AI write it'), 'valueChange', isOn);
    await advanceTime(1);
  }

  async function openPickerWithProvider() {
    const device = await openHandWithEngine({ notes: 'He looked strong' });
    device.engine.providerName = 'Example AI';
    await pressButton('Analyse');
    return device;
  }

  test('is sent with the notes once the player turns it on', async () => {
    const { engine } = await openPickerWithProvider();
    expect(await screen.findByLabelText('Let Example AI write it')).not.toBeChecked();
    await setConsent(true);
    await pressButton('Run analysis');
    await screen.findByText('Analysis done');
    expect(engine.requests).toMatchObject([
      { consentedProvider: 'Example AI', notes: 'He looked strong' },
    ]);
  });

  test('does not carry over to another provider', async () => {
    const { engine } = await openPickerWithProvider();
    await setConsent(true);
    await pressButton('Close');
    engine.providerName = 'Other AI';
    await pressButton('Analyse');
    expect(await screen.findByLabelText('Let Other AI write it')).not.toBeChecked();
  });

  test('can be withdrawn offline, for a request that is already queued', async () => {
    const { engine, setOnline } = await openPickerWithProvider();
    await setConsent(true);
    await setOnline(false);
    await pressButton('Run analysis');
    await pressButton('Run another style');
    await setConsent(false);
    await setOnline(true);
    await advanceTime(1_000);
    expect(engine.requests).toMatchObject([{ consentedProvider: null, notes: '' }]);
  });
});
