import type { TagSummary } from '@poker-journal/api/analysis';
import { getTagByLabel } from '@poker-journal/journal/tags/catalogue';
import { parseCards, parseHoleCards } from '@poker-journal/poker/cards';
import type { HandPlay, HandSetup, OpponentType } from '@poker-journal/poker/hand/hand';
import { listPositions, type Position } from '@poker-journal/poker/hand/positions';
import { analyzeHand, NO_TAGS } from '@poker-journal/server/analysis/engine/analyzeHand';
import { buildPlay, buildSetup } from './handBuilders.ts';

/** A hand at 2/5. Amounts in actions and stack are dollars. */
export interface LiveHand {
  position: Position;
  cards: string;
  board?: string;
  /** A script for buildActions, in which "/" marks a new street. */
  actions: string;
  seatCount?: number;
  stack?: number;
  opponentTypes?: Partial<Record<Position, OpponentType>>;
  setup?: Partial<HandSetup>;
}

export function buildLivePlay(hand: LiveHand): HandPlay {
  const positions = listPositions(hand.seatCount ?? 9);
  const script = hand.actions.replaceAll('/', '').replace(/\d+/g, '$&00');
  return buildPlay(script, {
    setup: buildSetup({
      stacks: positions.map(() => (hand.stack ?? 500) * 100),
      heroSeatIndex: positions.indexOf(hand.position),
      ...hand.setup,
    }),
    heroCards: parseHoleCards(hand.cards),
    board: parseCards(hand.board ?? ''),
    opponentTypes: positions.map((position) => hand.opponentTypes?.[position] ?? null),
  });
}

export function analyzeLastDecision(hand: LiveHand, tags = NO_TAGS) {
  return analyzeHand(buildLivePlay(hand), tags).decisions.at(-1);
}

export function buildTagSummary(
  recentCountsByLabel: Record<string, number>,
  sessionLabels: string[] = [],
): TagSummary {
  return {
    recentTags: Object.entries(recentCountsByLabel).map(([label, count]) => ({
      tagId: getTagByLabel(label).id,
      count,
    })),
    sessionTagIds: sessionLabels.map((label) => getTagByLabel(label).id),
  };
}

/** Nine-handed: the button raises to $15 and the big blind calls. The pot is $32. */
export const BUTTON_OPEN = 'f f f f f f 15 f c /';
/** Nine-handed: UTG, UTG+2, HJ, BTN and SB limp, and the big blind checks. The pot is $30. */
export const SIX_WAY_LIMP = 'c f c f c f c c c /';
