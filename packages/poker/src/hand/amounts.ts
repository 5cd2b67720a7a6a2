import type { ForcedBet, Hand, HandAction, HandOutcome, HandSetup } from './hand.ts';

export type AmountMapper = (amount: number) => number;

export function mapSetupAmounts(setup: HandSetup, mapAmount: AmountMapper): HandSetup {
  return {
    ...setup,
    stacks: setup.stacks.map((stack) => mapAmount(stack)),
    smallBlind: mapAmount(setup.smallBlind),
    bigBlind: mapAmount(setup.bigBlind),
    ante: mapAmount(setup.ante),
    bigBlindAnte: mapAmount(setup.bigBlindAnte),
    straddles: mapBetAmounts(setup.straddles, mapAmount),
    posts: mapBetAmounts(setup.posts, mapAmount),
  };
}

export function mapBetAmounts<Bet extends ForcedBet | HandAction>(
  bets: Bet[],
  mapAmount: AmountMapper,
): Bet[] {
  return bets.map((bet) => ({ ...bet, amount: mapAmount(bet.amount) }));
}

function mapOutcomeAmounts(outcome: HandOutcome, mapAmount: AmountMapper): HandOutcome {
  return { ...outcome, rake: mapAmount(outcome.rake), result: mapAmount(outcome.result) };
}

/** Returns hand with mapAmount applied to every amount. */
export function mapHandAmounts({ play, outcome }: Hand, mapAmount: AmountMapper): Hand {
  return {
    play: {
      ...play,
      setup: mapSetupAmounts(play.setup, mapAmount),
      actions: mapBetAmounts(play.actions, mapAmount),
    },
    outcome: mapOutcomeAmounts(outcome, mapAmount),
  };
}

/** Returns every amount that mapAmounts visits in value. */
export function listAmounts<Value>(
  value: Value,
  mapAmounts: (value: Value, mapAmount: AmountMapper) => Value,
): number[] {
  const amounts: number[] = [];
  mapAmounts(value, (amount) => {
    amounts.push(amount);
    return amount;
  });
  return amounts;
}

export function listHandAmounts(hand: Hand): number[] {
  return listAmounts(hand, mapHandAmounts);
}
