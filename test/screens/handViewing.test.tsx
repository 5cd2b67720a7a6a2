import { DISPLAY_SETTINGS } from '@poker-journal/storage/hands/displaySettings';
import { listDrafts } from '@poker-journal/storage/hands/drafts';
import { listHands } from '@poker-journal/storage/hands/handRecords';
import { saveLocalValue } from '@poker-journal/storage/localValues';
import { screen, waitFor } from 'expo-router/testing-library';
import { addHand, buildDraft, buildHand, buildPlay } from '../support/builders/handBuilders.ts';
import { pressButton, pressControl } from '../support/screens/actions.ts';
import { openDraft, openHand } from '../support/screens/handActions.ts';
import { createDeviceWithLiveSession, createTestDevice } from '../support/screens/testDevice.tsx';

const WON_HAND = buildHand(buildPlay(), {
  shownCards: [{ seatIndex: 6, cards: ['Jc', 'Jd'] }],
  result: 50_700,
});

describe('Hand detail', () => {
  test('the replay steps from the start of a street to its first action', async () => {
    await openHand();

    await pressControl('tab', 'Turn');
    await pressButton('Next action');

    expect(screen.getByLabelText('Pot $327')).toBeVisible();
    expect(screen.getByLabelText('CO, $285, bet $110')).toBeVisible();
  });

  test('sharing gives the hand as readable text', async () => {
    const { services } = await openHand({ hand: WON_HAND, notes: 'Snap call' });

    await pressButton('Share hand');

    expect(services.shareText).toHaveBeenCalledWith(`River Club · Jan 22, 2027
2/5 · 8 players
Stacks: You $500, CO $500

You have As Qs on the button

Preflop (pot $7)
UTG, UTG+1, LJ, HJ fold
CO raises to $15
You raise to $50
SB, BB fold
CO calls $35

Flop Qh 9s 4s (pot $107)
CO checks
You bet $55
CO calls $55

Turn 2d (pot $217)
CO bets $110
You call $110

River Kc (pot $437)
CO bets $285, all-in
You call $285, all-in

CO shows a pair: Jc Jd
You win the pot of $1,007
Result: +$507

Snap call`);
  });

  test('a deleted hand leaves the journal', async () => {
    const { store } = await openHand();

    await pressButton('Delete hand');
    await pressButton('Delete');

    expect(await listHands(store)).toEqual([]);
  });

  test('Undo restores a deleted hand', async () => {
    const { store } = await openHand();
    await pressButton('Delete hand');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await listHands(store)).toHaveLength(1);
  });

  test('a link to a missing hand says so', async () => {
    const { launchApp } = await createTestDevice();

    await launchApp('/hand/missing');

    expect(await screen.findByText('This hand was deleted')).toBeVisible();
  });
});

describe('Hands tab', () => {
  test('a filter keeps only the matching hands', async () => {
    const { store, sessionId, launchApp } = await createDeviceWithLiveSession();
    await addHand(store, sessionId);
    await addHand(store, sessionId, { hand: WON_HAND });
    await launchApp('/hands');

    await pressButton('Any result');
    await pressControl('radio', 'Won');

    await waitFor(() => expect(screen.queryByText('−$500')).toBeNull());
    expect(screen.getByText('+$507')).toBeVisible();
  });

  test('a draft can be discarded', async () => {
    const { store, restartApp } = await openDraft(buildDraft());
    await restartApp(0, '/hands');

    await pressButton('Discard draft');

    expect(await listDrafts(store)).toEqual([]);
  });
});

describe('Hand history settings', () => {
  async function openHandWithSettings(settings) {
    const { store, sessionId, launchApp } = await createDeviceWithLiveSession();
    await saveLocalValue(store, DISPLAY_SETTINGS, {
      ...DISPLAY_SETTINGS.defaultValue,
      ...settings,
    });
    await launchApp(`/hand/${await addHand(store, sessionId, { notes: 'Too thin' })}`);
    await screen.findByText('Street by street');
  }

  test('acceptance check 12: switching units to bb updates the preview at once', async () => {
    const { launchApp } = await createTestDevice();
    await launchApp('/settings');
    await pressButton('Hand history');
    expect(await screen.findByText('Stacks: You $200, BB $240')).toBeVisible();

    await pressControl('tab', 'bb');

    expect(await screen.findByText('Stacks: You 100 bb, BB 120 bb')).toBeVisible();
  });

  test.each([
    [{ units: 'bb' }, 'CO raises to 3 bb'],
    [{ arePositionsShown: false }, 'Player 8 raises to $15'],
    [{ areNotesShown: true }, 'Too thin'],
  ])('%o applies to Hand detail', async (settings, expectedText) => {
    await openHandWithSettings(settings);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('hidden notes stay out of Hand detail', async () => {
    await openHandWithSettings({ areNotesShown: false });

    expect(screen.queryByText('Too thin')).toBeNull();
  });
});
