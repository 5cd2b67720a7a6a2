import type { OpponentType } from '../hand/hand.ts';
import { settleDraft } from './conversion.ts';
import { setItem, type HandDraft } from './draft.ts';

function toggleItem(items: readonly number[], item: number): number[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Several winners split the pot. The result is derived from the pots again. */
export function toggleWinner(draft: HandDraft, potIndex: number, seatIndex: number): HandDraft {
  const pickedWinners = settleDraft(draft).pots.map((_, index) => {
    const winners = draft.pickedWinners[index] ?? [];
    return index === potIndex ? toggleItem(winners, seatIndex) : winners;
  });
  return { ...draft, pickedWinners, typedResult: null };
}

export function toggleTag(draft: HandDraft, tagId: number): HandDraft {
  return { ...draft, tagIds: toggleItem(draft.tagIds, tagId) };
}

export function toggleOpponentType(
  draft: HandDraft,
  seatIndex: number,
  opponentType: OpponentType,
): HandDraft {
  const nextType = draft.opponentTypes[seatIndex] === opponentType ? null : opponentType;
  return { ...draft, opponentTypes: setItem(draft.opponentTypes, seatIndex, nextType) };
}
