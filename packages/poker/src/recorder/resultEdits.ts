import { settleDraft } from './conversion.ts';
import type { HandDraft } from './draft.ts';

/** Several winners split the pot. The result derived from the pots replaces a typed one. */
export function toggleWinner(draft: HandDraft, potIndex: number, seatIndex: number): HandDraft {
  const pickedWinners = settleDraft(draft).pots.map((_, index) => {
    const winners = draft.pickedWinners[index] ?? [];
    if (index !== potIndex) return winners;
    return winners.includes(seatIndex)
      ? winners.filter((winner) => winner !== seatIndex)
      : [...winners, seatIndex];
  });
  return { ...draft, pickedWinners, typedResult: null };
}
