import { getMinorUnitScale, type Currency } from '@poker-journal/journal/currency';
import { MAX_AMOUNT } from '@poker-journal/journal/limits';
import type { Session } from '@poker-journal/journal/sessions/session';
import { createSetup, type Hand, type HandSetup } from '@poker-journal/poker/hand/hand';
import { settleHand } from '@poker-journal/poker/hand/settlement';
import { setItem, type HandDraft } from '@poker-journal/poker/recorder/draft';

const DEFAULT_SEAT_COUNT = 8;
const DEFAULT_STACK_BIG_BLINDS = 100;
/** For a session without blinds. */
const DEFAULT_BIG_BLIND_MAJOR_UNITS = 2;

type EarlierHand = { createdAt: number; currency: Currency } & (
  { hand: Hand } | { draft: HandDraft }
);

function getDefaultStack(session: Session, bigBlind: number): number {
  return session.buyIn || DEFAULT_STACK_BIG_BLINDS * bigBlind;
}

function createFirstSetup(session: Session): HandSetup {
  const bigBlind =
    session.bigBlind || DEFAULT_BIG_BLIND_MAJOR_UNITS * getMinorUnitScale(session.currency);
  const smallBlind = Math.min(session.smallBlind ?? Math.floor(bigBlind / 2), bigBlind);
  const stacks = Array<number>(DEFAULT_SEAT_COUNT).fill(getDefaultStack(session, bigBlind));
  return createSetup(stacks, { smallBlind, bigBlind });
}

function getSetupAfterHand({ play, outcome }: Hand): HandSetup {
  const { stacks, heroSeatIndex } = play.setup;
  const { finalStacks, pots } = settleHand(play, outcome);
  const isSettled = pots.length > 0 && pots.every((pot) => pot.winnerSeatIndexes.length > 0);
  const heroStack = (stacks[heroSeatIndex] ?? 0) + outcome.result;
  return {
    ...play.setup,
    stacks: setItem(isSettled ? finalStacks : stacks, heroSeatIndex, heroStack),
  };
}

/** Straddles, posts and bomb pots apply to one hand. */
function createNextSetup(previous: EarlierHand): HandSetup {
  const setup = 'hand' in previous ? getSetupAfterHand(previous.hand) : previous.draft.setup;
  const ante = setup.isBombPot ? 0 : setup.ante;
  return { ...setup, ante, straddles: [], posts: [], isBombPot: false };
}

/** Returns the stack of the latest rebuy or stack update at or after minTime. */
function findLoggedStack({ rebuys, stackUpdates }: Session, minTime: number): number | undefined {
  const rebuyStacks = rebuys.flatMap(({ at, stackAfter }) =>
    at === null || stackAfter === null ? [] : [{ at, stack: stackAfter }],
  );
  return [...rebuyStacks, ...stackUpdates]
    .filter(({ at }) => at >= minTime)
    .sort((first, second) => first.at - second.at)
    .at(-1)?.stack;
}

/** Returns the set-up that a new hand starts from. A seat without chips is taken to have rebought. */
export function getDefaultSetup(session: Session, earlierHands: EarlierHand[]): HandSetup {
  const [previous] = earlierHands
    .filter(({ currency }) => currency === session.currency)
    .sort((first, second) => second.createdAt - first.createdAt);
  const setup = previous ? createNextSetup(previous) : createFirstSetup(session);
  const loggedStack = findLoggedStack(session, previous?.createdAt ?? session.startedAt);
  const stacks = setup.stacks
    .map((stack, seatIndex) => (seatIndex === setup.heroSeatIndex ? (loggedStack ?? stack) : stack))
    .map((stack) => (stack > 0 ? stack : getDefaultStack(session, setup.bigBlind)))
    .map((stack) => Math.min(stack, MAX_AMOUNT));
  return { ...setup, stacks };
}
