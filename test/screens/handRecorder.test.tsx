import { listDrafts } from '@poker-journal/storage/hands/drafts';
import { listHands } from '@poker-journal/storage/hands/handRecords';
import { addPastSession, updateSession } from '@poker-journal/storage/sessions/sessions';
import { screen } from 'expo-router/testing-library';
import {
  buildDraft,
  buildHand,
  buildPlay,
  buildSetup,
  FULL_SCRIPT,
  PREFLOP_SCRIPT,
} from '../support/builders/handBuilders.ts';
import { buildEndedSession } from '../support/builders/sessionBuilders.ts';
import {
  enterAmount,
  pressButton,
  pressControl,
  typeAmount,
  typeText,
} from '../support/screens/actions.ts';
import { pickCards } from '../support/screens/cardActions.ts';
import { openDraft, openHand } from '../support/screens/handActions.ts';
import { createDeviceWithLiveSession, createTestDevice } from '../support/screens/testDevice.tsx';

const SHOWDOWN_DRAFT = buildDraft(FULL_SCRIPT, {
  step: 'result',
  board: ['Qh', '9s', '4s', '2d', 'Kc'],
});

async function openNewHand() {
  const device = await createDeviceWithLiveSession();
  await device.launchApp(`/session/${device.sessionId}/record-hand`);
  return device;
}

async function saveAndReadHand(store) {
  await pressButton('Save hand');
  const [record] = await listHands(store);
  return record;
}

describe('set-up', () => {
  test('a straddle moves the first action to the next seat', async () => {
    await openDraft(buildDraft('', { step: 'table' }));

    await pressControl('tab', 'Blinds and straddles');
    await pressControl('checkbox', 'UTG straddle');
    for (let stepCount = 0; stepCount < 3; stepCount++) await pressButton('Next');

    expect(screen.getByText('UTG+1 to act')).toBeVisible();
  });

  test('a straddle has to exceed the big blind', async () => {
    const setup = buildSetup({ straddles: [{ seatIndex: 2, amount: 1000 }] });
    await openDraft(buildDraft('', { step: 'table', setup }));
    await pressControl('tab', 'Blinds and straddles');

    await pressButton('UTG straddle, $10');
    await typeAmount('5');

    expect(screen.getByText('A straddle has to be more than the big blind.')).toBeVisible();
  });

  test('changing seats asks before dropping the actions that would change owner', async () => {
    await openDraft({ ...SHOWDOWN_DRAFT, step: 'table' });

    await pressButton(/^CO,/);

    expect(screen.getByText('Drop 12 later actions?')).toBeVisible();
  });

  test('a session of another game says what the recorder covers', async () => {
    const { store, sessionId, launchApp } = await createDeviceWithLiveSession();
    await updateSession(store, sessionId, { game: 'PLO' });

    await launchApp(`/session/${sessionId}/record-hand`);

    expect(await screen.findByText('The recorder covers no-limit hold’em')).toBeVisible();
  });

  test('closing an untouched hand leaves no draft', async () => {
    const { store } = await openNewHand();

    await pressButton('Next');
    await pressButton('Close');

    expect(await listDrafts(store)).toEqual([]);
  });
});

describe('actions', () => {
  test('Undo reverts a tap on a later seat', async () => {
    await openDraft(buildDraft());

    await pressButton(/^CO,/);
    await pressButton('Undo');

    expect(screen.getByText('UTG to act')).toBeVisible();
  });

  test('a raise above the stack is refused with the legal range', async () => {
    await openDraft(buildDraft());

    await pressButton('Raise…');
    await typeAmount('501');

    expect(screen.getByText('Enter an amount from $10 to $500.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('a raise below the minimum cannot be submitted', async () => {
    await openDraft(buildDraft());

    await pressButton('Raise…');
    await typeAmount('9');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('an edit names the later actions that it would drop', async () => {
    await openDraft({ ...SHOWDOWN_DRAFT, step: 'turn' });

    await pressButton('Change: You call $110');
    await pressButton('Fold');

    expect(screen.getByText(/River: CO bets \$285, all-in. You call \$285, all-in./)).toBeVisible();
  });

  test('cancelling an edit that would drop actions keeps them all', async () => {
    const { store } = await openDraft({ ...SHOWDOWN_DRAFT, step: 'stacks' });

    await enterAmount(/^CO,/, '40');
    await pressButton('Cancel');

    expect((await listDrafts(store))[0].draft.actions).toHaveLength(16);
  });

  test('a hand refuses its 201st action', async () => {
    const setup = buildSetup({ stacks: [1_000_000, 1_000_000] });
    const raises = Array.from({ length: 200 }, (_, index) => (index + 2) * 500);
    await openDraft(buildDraft(raises.join(' '), { setup }));

    await pressButton('Call $5');

    expect(screen.getByText(/A hand holds up to 200 actions/)).toBeVisible();
  });
});

describe('cards', () => {
  test('forgotten suits and cards are stored as assumed', async () => {
    const { store } = await openDraft(buildDraft(PREFLOP_SCRIPT, { step: 'flop', typedResult: 0 }));

    await pickCards('Qh');
    await pressControl('radio', 'Nine');
    await pressButton('Don’t remember the suit');
    await pressButton('Don’t remember');
    await pressButton('Skip to result');

    expect((await saveAndReadHand(store)).hand.play.assumedCards).toEqual([
      { card: '9c', part: 'suit' },
      { card: '2d', part: 'card' },
    ]);
  });

  test('a forgotten suit cannot add a fifth card of a rank', async () => {
    await openDraft(buildDraft(PREFLOP_SCRIPT, { step: 'cards', board: ['Ah', 'Ad', 'Ac'] }));
    await pressControl('radio', 'Card 1, Ace of spades');
    await pressControl('radio', 'Ace');

    await pressControl('radio', 'Card 2, Queen of spades');

    expect(screen.queryByText('Don’t remember the suit')).toBeNull();
  });

  test('a board card is replaced without losing actions', async () => {
    const { store } = await openDraft({ ...SHOWDOWN_DRAFT, step: 'flop' });

    await pressButton(/^Change the board/);
    await pressControl('radio', 'Card 2, Nine of spades');
    await pickCards('8c');

    const [{ draft }] = await listDrafts(store);
    expect(draft).toMatchObject({
      board: ['Qh', '8c', '4s', '2d', 'Kc'],
      actions: SHOWDOWN_DRAFT.actions,
    });
  });
});

describe('result', () => {
  test('shown cards and rake give the result', async () => {
    await openDraft(SHOWDOWN_DRAFT);

    await pressButton(/^CO’s cards/);
    await pickCards('JcJd');
    await enterAmount('Rake, Add', '6');

    expect(screen.getByText('+$501')).toBeVisible();
  });

  test('two picked winners split the pot', async () => {
    await openDraft(SHOWDOWN_DRAFT);

    await pressControl('checkbox', 'CO won the pot');
    await pressControl('checkbox', 'You won the pot');

    expect(screen.getByText('+$3')).toBeVisible();
  });

  test('the derived result can replace a typed one', async () => {
    const { store } = await openDraft({
      ...SHOWDOWN_DRAFT,
      pickedWinners: [[6]],
      typedResult: 100,
    });

    await pressButton('Use −$500, as the actions give');

    expect((await saveAndReadHand(store)).hand.outcome.result).toBe(-50_000);
  });

  test('a hand cannot be saved without a result', async () => {
    await openDraft(SHOWDOWN_DRAFT);

    expect(await screen.findByRole('button', { name: 'Save hand' })).toBeDisabled();
  });

  test('a read on an opponent is stored', async () => {
    const { store } = await openDraft({ ...SHOWDOWN_DRAFT, pickedWinners: [[6]] });

    await pressButton('Read on CO, Add');
    await pressControl('radio', /^Loose/);

    expect((await saveAndReadHand(store)).hand.play.opponentTypes[6]).toBe('loose');
  });

  test('several tags are attached from one sheet', async () => {
    await openDraft(SHOWDOWN_DRAFT);

    await pressButton('Tags, Add');
    await pressControl('checkbox', 'Frustrated');
    await pressControl('checkbox', 'Anxious');
    await pressButton('Close');

    expect(screen.getByText('Frustrated, Anxious')).toBeVisible();
  });

  test('a failed save is shown and keeps the draft', async () => {
    const { store, connection } = await openDraft({ ...SHOWDOWN_DRAFT, pickedWinners: [[6]] });
    await connection.executeQuery('pragma query_only = on', []);

    await pressButton('Save hand');

    expect(await screen.findByText(/That couldn’t be saved/)).toBeVisible();
    expect(await listDrafts(store)).toHaveLength(1);
  });
});

test('cards, a result and a note are enough for a hand added to an ended session', async () => {
  const { store, launchApp } = await createTestDevice();
  await launchApp(`/session/${await addPastSession(store, buildEndedSession())}`);

  await pressButton('Add hand');
  await pressButton(/^CO,/);
  await pickCards('KhKd');
  await pressButton('Save just cards and a result');
  await enterAmount(/^Your result/, '320');
  await typeText('Notes', 'Held against queens');

  expect(await saveAndReadHand(store)).toMatchObject({
    hand: { play: { heroCards: ['Kh', 'Kd'], actions: [] }, outcome: { result: 32_000 } },
    notes: 'Held against queens',
  });
});

test('adding actions to a hand without any starts at its stacks', async () => {
  await openHand({ hand: buildHand(buildPlay('', { board: [] }), { isResultTyped: true }) });

  await pressButton('Add the actions');

  expect(await screen.findByText('Step 3 of 8')).toBeVisible();
});

test('an edit of a saved hand shows in Hand detail', async () => {
  await openHand();

  await pressButton('Edit hand');
  await pressButton(/^CO’s cards/);
  await pickCards('JcJd');
  await pressButton('Save hand');

  await screen.findByText('Street by street');
  expect(await screen.findAllByText('+$507')).toHaveLength(2);
});
