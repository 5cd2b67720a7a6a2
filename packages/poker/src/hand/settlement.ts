import {
  calculateFinalStacks,
  findWinners,
  listPots,
  type AwardedPot,
  type Pot,
} from '../betting/pots.ts';
import { replayActions } from '../betting/replay.ts';
import { getSeat } from '../betting/state.ts';
import type { HoleCards } from '../cards.ts';
import type { HandOutcome, HandPlay, HandSetup, ShownCards } from './hand.ts';

export type Showdown = Pick<HandOutcome, 'shownCards' | 'pickedWinners' | 'rake'>;

export interface SettledPot extends AwardedPot {
  /** Whether the actions or cards determine the winners, so that there is nothing to pick. */
  isDetermined: boolean;
}

export interface Settlement {
  /** Amounts are before rake. Empty until betting is complete. */
  pots: SettledPot[];
  /** Each seat's stack after the pots with a known winner are paid. */
  finalStacks: number[];
  /** Hero's net win or loss; null while it depends on an unknown winner or on later actions. */
  heroResult: number | null;
}

/** Returns the smallest chip in play: the largest power of ten that divides blinds and antes. */
function getChipUnit({ smallBlind, bigBlind, ante, bigBlindAnte }: HandSetup): number {
  const amounts = [smallBlind, bigBlind, ante, bigBlindAnte];
  let chipUnit = 1;
  while (chipUnit < bigBlind && amounts.every((amount) => amount % (chipUnit * 10) === 0)) {
    chipUnit *= 10;
  }
  return chipUnit;
}

export function settleHand(play: HandPlay, showdown: Showdown): Settlement {
  const { finalState } = replayActions(play);
  const { heroSeatIndex, stacks } = play.setup;
  const isBettingComplete = finalState.actorIndex === null;
  const pots = isBettingComplete ? settlePots(listPots(finalState), play, showdown) : [];
  const chipUnit = getChipUnit(play.setup);
  const finalStacks = calculateFinalStacks(finalState, pots, { rake: showdown.rake, chipUnit });
  const heroPots = pots.filter((pot) => pot.eligibleSeatIndexes.includes(heroSeatIndex));
  const isHeroResultKnown =
    getSeat(finalState, heroSeatIndex).hasFolded ||
    (isBettingComplete && heroPots.every((pot) => pot.winnerSeatIndexes.length > 0));
  const heroResult = (finalStacks[heroSeatIndex] ?? 0) - (stacks[heroSeatIndex] ?? 0);
  return { pots, finalStacks, heroResult: isHeroResultKnown ? heroResult : null };
}

/** Returns each seat's cards by seatIndex, or null where they are unknown. */
export function listHoleCards(play: HandPlay, shownCards: ShownCards[]): (HoleCards | null)[] {
  return play.setup.stacks.map((_, seatIndex) =>
    seatIndex === play.setup.heroSeatIndex
      ? play.heroCards
      : (shownCards.find((shown) => shown.seatIndex === seatIndex)?.cards ?? null),
  );
}

function settlePots(pots: Pot[], play: HandPlay, showdown: Showdown): SettledPot[] {
  const holeCards = listHoleCards(play, showdown.shownCards);
  const settledPots: SettledPot[] = [];
  for (const [potIndex, pot] of pots.entries()) {
    const contenders = pot.eligibleSeatIndexes;
    const filterContenders = (seatIndexes: number[] = []): number[] =>
      contenders.filter((seatIndex) => seatIndexes.includes(seatIndex));
    const derivedWinners = findWinners(contenders, holeCards, play.board);
    // An assumed card can produce the wrong winner, so the player's pick overrides it.
    const isDetermined =
      contenders.length === 1 || (derivedWinners.length > 0 && play.assumedCards.length === 0);
    const ownPicks = filterContenders(showdown.pickedWinners[potIndex]);
    // A winner of the previous pot has beaten every contender of this one.
    const picks =
      ownPicks.length > 0 ? ownPicks : filterContenders(settledPots.at(-1)?.winnerSeatIndexes);
    const winnerSeatIndexes = isDetermined || picks.length === 0 ? derivedWinners : picks;
    settledPots.push({ ...pot, winnerSeatIndexes, isDetermined });
  }
  return settledPots;
}
