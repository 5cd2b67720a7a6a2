import { getChoice } from '@poker-journal/api/choice';
import {
  getLegalActions,
  getMove,
  isAggressiveMove,
} from '@poker-journal/poker/betting/legalActions';
import type { BettingState } from '@poker-journal/poker/betting/state';
import { applyAction, createInitialState } from '@poker-journal/poker/betting/transitions';
import {
  getVisibleBoard,
  type HandAction,
  type HandPlay,
  type HandSetup,
  type OpponentType,
} from '@poker-journal/poker/hand/hand';
import { getPosition, type Position } from '@poker-journal/poker/hand/positions';
import {
  createFullRange,
  removeBlockedCombos,
  type Range,
} from '@poker-journal/poker/ranges/range';
import { getPlayerProfile, type PlayerProfile } from './playerProfiles.ts';
import { narrowPostflopRange } from './postflop/actionModel.ts';
import {
  calculateComboStrengths,
  rankBoard,
  type RankedBoard,
  type StrengthLookup,
} from './postflop/comboStrength.ts';
import { estimateRaiseShare, narrowPreflopRange } from './preflop/actionModel.ts';
import { averageRanges } from './rangeMath.ts';
import { describeSituation, type PlayedAction, type Situation } from './situation.ts';

export interface Player {
  position: Position;
  type: OpponentType | null;
  profile: PlayerProfile;
  /** As the rest of the table sees it: only board cards are removed. */
  range: Range;
}

/** What the whole table knows at one moment. It holds no hole card and no later board card. */
export interface PublicState {
  setup: HandSetup;
  history: PlayedAction[];
  betting: BettingState;
  players: Player[];
  /** The share of starting hands with which the last preflop raiser would have raised. */
  raiserShare: number;
  board: RankedBoard | null;
}

/** A PublicState from the view of the seat to act. */
interface ActorContext extends PublicState {
  situation: Situation;
  actor: Player;
}

export interface PreflopContext extends ActorContext {
  board: null;
}

export interface PostflopContext extends ActorContext {
  board: RankedBoard;
  /** Against the range of an average contender, as the actor perceives it. */
  getStrength: StrengthLookup;
}

export type DecisionContext = PreflopContext | PostflopContext;

/** No holding is ever ruled out, so every legal hand has a deal that fits all of the ranges. */
const MIN_COMBO_WEIGHT = 1e-5;

/**
 * Players read a range less sharply than the actions allow. They perceive each weight raised to this
 * power: 1 is a perfect read, and 0 is playing by absolute hand strength.
 */
const READ_EXPONENTS = { raisedHeadsUp: 0.85, loose: 0.65 };

/** Returns the context of each of play.actions, which must be legal. */
export function listDecisionContexts(play: HandPlay): DecisionContext[] {
  let state = createPublicState(play);
  return play.actions.map((action) => {
    state = dealBoard(state, play);
    const context = state.board
      ? createPostflopContext(state, state.board)
      : { ...createActorContext(state), board: null };
    state = observeAction(context, action);
    return context;
  });
}

/** state.betting must have a seat to act. */
export function createPostflopContext(state: PublicState, board: RankedBoard): PostflopContext {
  const context = createActorContext(state);
  const opposingRange = averageRanges(listContenders(context).map(({ range }) => range));
  const exponent = READ_EXPONENTS[context.situation.potType];
  const perceivedRange = opposingRange.map((weight) => weight ** exponent);
  return { ...context, board, getStrength: calculateComboStrengths(board, perceivedRange) };
}

/** Returns the state after the actor's action, with the actor's range narrowed by it. */
export function observeAction(context: DecisionContext, action: HandAction): PublicState {
  const { setup, history, betting, players, board, actor } = context;
  const playedAction = { ...action, move: getMove(betting, action) };
  const isPreflopRaise = context.board === null && isAggressiveMove(playedAction.move);
  return {
    setup,
    history: [...history, playedAction],
    betting: applyAction(betting, action),
    players: players.with(action.seatIndex, { ...actor, range: narrowRange(context, action) }),
    raiserShare: isPreflopRaise ? estimateRaiseShare(context, action.amount) : context.raiserShare,
    board,
  };
}

export function getPlayer({ players }: PublicState, seatIndex: number): Player {
  const player = players[seatIndex];
  if (!player) throw new RangeError(`seatIndex (${seatIndex}) must be < ${players.length}`);
  return player;
}

/** Returns the latest aggressor first. */
export function listContenders(context: ActorContext): Player[] {
  return context.situation.contenderSeatIndexes.map((seatIndex) => getPlayer(context, seatIndex));
}

function createPublicState({ setup, opponentTypes }: HandPlay): PublicState {
  const players = opponentTypes.map((type, seatIndex) => ({
    position: getPosition(seatIndex, setup.stacks.length),
    type,
    profile: getPlayerProfile(type),
    range: createFullRange(),
  }));
  const betting = createInitialState(setup);
  return { setup, history: [], betting, players, raiserShare: 1, board: null };
}

function createActorContext(state: PublicState): ActorContext {
  const { setup, history, betting } = state;
  const actor = getPlayer(state, getLegalActions(betting).seatIndex);
  return { ...state, actor, situation: describeSituation(setup, history, betting) };
}

function dealBoard(state: PublicState, play: HandPlay): PublicState {
  const cards = getVisibleBoard(play.board, state.betting.street);
  if (cards.length === (state.board?.cards.length ?? 0)) return state;
  const players = state.players.map((player) => ({
    ...player,
    range: removeBlockedCombos(player.range, cards),
  }));
  return { ...state, players, board: rankBoard(cards) };
}

/** Returns the actor's range after action. Its likeliest combo has a weight of 1. */
export function narrowRange(context: DecisionContext, action: HandAction): Range {
  if (action.type === 'fold') return context.actor.range;
  const choice = getChoice(context.betting, action);
  const range =
    context.board === null
      ? narrowPreflopRange(context, choice)
      : narrowPostflopRange(context, choice);
  const maxWeight = range.reduce((max, weight) => Math.max(max, weight));
  return range.map((weight) => (weight === 0 ? 0 : Math.max(MIN_COMBO_WEIGHT, weight / maxWeight)));
}
