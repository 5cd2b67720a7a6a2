import { formatPercent } from '@poker-journal/journal/numberFormat';
import { isAggressiveMove } from '@poker-journal/poker/betting/legalActions';
import type { Street } from '@poker-journal/poker/hand/hand';
import type { Deviation, GroupShare, HoldingGroup, Reason } from '../engine/handAnalysis.ts';
import { describeHolding } from './holdings.ts';
import { describeFolds } from './postflopReasons.ts';
import { getRaiseName } from './preflopReasons.ts';
import {
  describeMainGroups,
  describeOpponentRanges,
  describeRange,
  isUnopenedPot,
  sumShares,
} from './ranges.ts';
import {
  formatImperative,
  formatShare,
  getPositionName,
  joinSentences,
  writeByStreet,
  type DecisionText,
  type DecisionView,
  type PostflopView,
  type PreflopView,
} from './wording.ts';

const DRAW_GROUPS: HoldingGroup[] = ['flushDraw', 'straightDraw'];
const AIR_GROUPS: HoldingGroup[] = ['aceHigh', 'unpaired', 'board'];
const WEAK_GROUPS: HoldingGroup[] = ['weakPair', ...AIR_GROUPS, ...DRAW_GROUPS];

const EXPLOITS_BY_DEVIATION: Record<Deviation, string> = {
  looseCall:
    'they exploit a call this light by betting bigger with good hands and dropping their bluffs',
  looseRaise: 'they exploit a raise this wide by re-raising you more often',
  openLimp: 'they exploit a limp by raising it and playing you in position',
  tightFold: 'they exploit a fold this strong by attacking you with any two cards',
  freeFold: 'they collect your share of the pot without having to bet',
  missedValue: 'they exploit this by reaching showdown cheaply with hands that would have paid you',
  missedBluff: 'they exploit this by folding whenever you do bet or raise',
  overplay: 'they exploit this by folding what you beat and continuing with what beats you',
  overbluff: 'they exploit bluffs like this by trapping and calling you down lighter',
  oversized: 'they exploit this size by folding everything but their best hands',
  undersized: 'they exploit this size by calling with every hand that can improve',
};

/** How opponents can answer a sound play, and how hero's actual hand fares against that. */
const COUNTERS_BY_REASON: Record<Reason, string> = {
  open: 'their counter is to 3-bet the weaker part of that range',
  isolate: 'limpers can only punish it by limping big hands to re-raise',
  shortStackShove: 'they can only wait for a hand good enough to call',
  valueReraise: 'their best answer is to fold dominated hands, so each loose call pays you',
  pressureReraise: 'their counter is to raise again, which few live players do without a premium',
  limp: 'their counter is a big raise, since you would have raised your best hands',
  checkOption: 'they can rule out premiums, and will represent the high cards on the flop',
  flatCall: 'they can discount your premiums, and will bet high-card flops at you',
  allInCall: 'playing on with it stops them from pushing you around with weaker hands',
  foldUnraised: 'that gives them nothing to attack',
  foldToRaise: 'they gain nothing as long as you defend your better hands',
  allInFold: 'they gain nothing as long as you call with your better hands',
  valueBet: 'their best answer is to fold medium hands, so each call with one pays you',
  commit: 'it leaves them no way to bluff you later, only a choice of calling or folding',
  semiBluff: 'their counter is to play back at you before the draw arrives',
  continuationBet: 'their counter is to call or raise light and see whether you give up',
  bluff: 'their counter is to call with any pair, so save this for players who can fold',
  checkToAggressor:
    'they will bet often, and you punish that by check-raising your best hands and draws',
  checkStrongHand: 'if they attack that, they bet into a strong hand',
  checkShowdownValue:
    'they will try thin bets and bluffs, and this is the kind of hand that catches them',
  checkDraw: 'their counter is a bet big enough to price out your draw',
  checkWeakHand: 'they can take this pot, which is fine as long as you also check some good hands',
  valueCall: 'if they read that as weakness and keep bluffing, they pay you',
  drawCall: 'their counter is a big bet on the next card when the draws miss',
  potOddsCall:
    'calls like this keep their bluffs from being free, and their counter is to bet only for value',
  foldToBet: 'they gain nothing as long as you continue with your better hands',
};

/** Replaces COUNTERS_BY_REASON where a later street changes the answer. */
const LATER_COUNTERS: Partial<Record<Street, Partial<Record<Reason, string>>>> = {
  turn: {
    valueBet:
      'they must now weigh a river bet as well, and can only counter by trapping with better hands',
    semiBluff: 'with one card left, their counter is to stay stubborn with any good pair',
    checkToAggressor: 'they will read that as a capped range and keep betting',
    checkShowdownValue: 'they can value bet the river more thinly, so be ready for a close call',
    checkWeakHand: 'a single bet will now win them the pot',
    valueCall: 'they may try to push you off one pair on the river, and this hand can stand it',
    drawCall: 'their counter is to stop paying when the obvious draw arrives',
    potOddsCall: 'their counter is a big river bet, which this hand will struggle to call',
  },
  river: {
    valueBet: 'they have to guess with their bluff-catchers, and every call with one pays you',
    checkToAggressor: 'that leaves them free to value bet, bluff or take a showdown',
    checkShowdownValue: 'they get no extra bet from you when they hold the better hand and check',
    checkWeakHand: 'they win with any showdown value, but catch no bluff from you',
    valueCall: 'their bluffs and thin value bets both lose money to this hand',
    potOddsCall: 'this call keeps them honest, and loses only if they never bluff here',
  },
};

/** Says what hero's line represents and how an opponent can exploit it. */
export function writeOpponentText(view: DecisionView): DecisionText {
  const image = writeByStreet(view, describePreflopImage, describePostflopImage);
  const exploit = describeExploit(view);
  return {
    brief: joinSentences([`${image}; ${exploit}`]),
    standard: joinSentences([
      image,
      writeByStreet(view, describePreflopRank, describePostflopRank),
      exploit,
    ]),
    details: [
      joinSentences([`they put you on ${describeRange(view.facts.representedRange)}`]),
      isUnopenedPot(view) ? '' : `What they hold:\n${describeOpponentRanges(view)}`,
      writeByStreet(view, describePreflopAlternative, describeResponse),
    ],
  };
}

function describeExploit({ action, street, isLeaning, sameErrorStreet }: DecisionView): string {
  if (action.rating === 'good' || action.deviation === null || isLeaning) {
    return LATER_COUNTERS[street]?.[action.reason] ?? COUNTERS_BY_REASON[action.reason];
  }
  if (sameErrorStreet === null) return EXPLOITS_BY_DEVIATION[action.deviation];
  return `this repeats your ${sameErrorStreet} leak, so the same counter keeps working`;
}

function describePreflopImage({ action, situation, facts }: PreflopView): string {
  const seat = getPositionName(situation.position);
  const share = formatShare(facts.representedRange.share);
  if (action.move === 'fold') {
    const playedShare = Math.max(facts.ranks.raising.share, facts.ranks.continuing.share);
    return `they expect you to play ${formatShare(playedShare)} of hands from ${seat} here`;
  }
  if (action.move === 'check') return 'your check could be almost any two cards';
  if (action.move === 'call') {
    return `your ${situation.raiseCount === 0 ? 'limp' : 'call'} from ${seat} represents ${share} of hands`;
  }
  return `your ${getRaiseName(situation.raiseCount + 1)} from ${seat} represents ${share} of hands`;
}

function describePreflopRank({ action, facts: { handClass, ranks } }: PreflopView): string | null {
  if (action.move === 'check') return null;
  const { share, percentile } = isAggressiveMove(action.move) ? ranks.raising : ranks.continuing;
  if (percentile > share) {
    return `${handClass} is weaker than they would expect a solid player to have`;
  }
  return `${handClass} is ${describePercentile(percentile / share)} of that range`;
}

function describePostflopImage(view: PostflopView): string {
  const { action, facts, mdf, situation } = view;
  const strongGroups = facts.representedRange.filter(({ group }) => !WEAK_GROUPS.includes(group));
  const strongShare = `top pair or better ${formatShare(sumShares(strongGroups))} of the time`;
  if (action.move === 'fold') {
    return mdf === null
      ? 'your fold came without a bet to face'
      : `their bluffs profit if the bet takes the pot more than ${formatPercent(1 - mdf)} of the time`;
  }
  if (!isAggressiveMove(action.move) || strongGroups.length === 0) {
    return `your ${action.move} looks like ${describeMainGroups(facts.representedRange)}, with ${strongShare}`;
  }
  const isCheckRaise = action.move === 'raise' && situation.hasActed && situation.streetBet === 0;
  return `your ${isCheckRaise ? 'check-raise' : action.move} represents ${describeMainGroups(strongGroups)}, with ${describeBluffShare(facts.representedRange)}`;
}

function describeBluffShare(range: GroupShare[]): string {
  const draws = range.filter(({ group }) => DRAW_GROUPS.includes(group));
  const unpaired = range.filter(({ group }) => AIR_GROUPS.includes(group));
  return `${formatShare(sumShares([...draws, ...unpaired]))} ${draws.length > 0 ? 'draws and bluffs' : 'unpaired bluffs'}`;
}

function describePostflopRank(view: PostflopView): string {
  return `with ${describeHolding(view)} you are ${describePercentile(view.facts.rangePercentile)} of your range`;
}

function describePercentile(percentile: number): string {
  if (percentile < 0.2) return 'at the top';
  if (percentile < 0.4) return 'in the upper part';
  if (percentile < 0.6) return 'in the middle';
  return percentile < 0.8 ? 'in the lower part' : 'at the bottom';
}

function describePreflopAlternative({ action, facts, situation }: PreflopView): string {
  if (situation.stackBehind === 0) return '';
  return joinSentences([
    isAggressiveMove(action.move)
      ? 'without the raise they would discount your big pairs and AK, and play more hands against you'
      : `a ${getRaiseName(situation.raiseCount + 1)} would have represented ${describeRange(facts.raisingRange)}`,
  ]);
}

function describeResponse(view: PostflopView): string {
  const { action, recommendation, alternatives } = view;
  const bet = [action, recommendation, ...alternatives].find(({ betOutcome }) => betOutcome);
  if (!bet?.betOutcome) return '';
  const condition = `${bet === action ? 'when' : 'if instead'} you ${formatImperative(view, bet)}`;
  return joinSentences([
    `${condition}, ${describeFolds(view, bet.betOutcome)}, and the hands that continue have ${formatShare(1 - bet.betOutcome.equityWhenCalled)} equity against yours`,
  ]);
}
