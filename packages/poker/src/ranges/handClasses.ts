import { DESCENDING_RANKS, RANKS, type Rank } from '../cards.ts';

/** One of the 169 starting hands that differ by more than suits: 'QQ', 'AKs' or 'T9o'. */
export type HandClass = `${Rank}${Rank}${'' | 's' | 'o'}`;

/** Accepts the ranks in either order, and ignores isSuited for a pair. */
export function getHandClass(firstRank: Rank, secondRank: Rank, isSuited: boolean): HandClass {
  if (firstRank === secondRank) return `${firstRank}${secondRank}`;
  const suffix = isSuited ? 's' : 'o';
  return RANKS.indexOf(firstRank) > RANKS.indexOf(secondRank)
    ? `${firstRank}${secondRank}${suffix}`
    : `${secondRank}${firstRank}${suffix}`;
}

/** The standard 13x13 layout: aces first, pairs on the diagonal and suited hands above it. */
export const HAND_CLASS_GRID: readonly (readonly HandClass[])[] = DESCENDING_RANKS.map(
  (rowRank, rowIndex) =>
    DESCENDING_RANKS.map((columnRank, columnIndex) =>
      getHandClass(rowRank, columnRank, columnIndex > rowIndex),
    ),
);

/** HAND_CLASS_GRID in row-major order. */
export const HAND_CLASSES: readonly HandClass[] = HAND_CLASS_GRID.flat();

const STRENGTH_ORDER = `
  AA KK QQ JJ TT AKs 99 AQs AKo AJs KQs 88 ATs KJs AQo KTs QJs AJo KQo A9s QTs 77
  ATo JTs KJo A8s K9s QJo KTo A7s A5s Q9s 66 J9s QTo A6s A9o A4s T9s K8s JTo A3s K7s A8o
  Q8s K9o A2s J8s K6s T8s 55 A7o 98s Q9o K5s A5o J9o Q7s T9o K4s A6o K8o J7s A4o Q6s T7s
  K3s 97s 87s 44 A3o Q5s K7o K2s Q8o Q4s J8o T8o A2o J6s K6o 76s T6s 86s 98o Q3s 96s J5s
  K5o Q2s J4s 33 Q7o 65s K4o 75s J7o J3s 85s T5s T7o Q6o 97o 87o 95s K3o J2s T4s 54s Q5o
  64s T3s K2o 22 74s Q4o T2s 84s J6o 94s 76o 86o 53s T6o 96o 93s Q3o J5o 63s 43s 92s Q2o
  73s 65o J4o 83s 75o 52s 85o T5o 82s J3o 95o 42s 54o 62s T4o J2o 72s 64o 32s T3o 74o 84o
  T2o 94o 53o 93o 63o 43o 92o 73o 83o 52o 82o 42o 62o 72o 32o
`
  .trim()
  .split(/\s+/);

/** Strongest first, by preflop all-in equity against three random hands. */
export const HAND_CLASSES_BY_STRENGTH: readonly HandClass[] = [...HAND_CLASSES].sort(
  (first, second) => STRENGTH_ORDER.indexOf(first) - STRENGTH_ORDER.indexOf(second),
);
