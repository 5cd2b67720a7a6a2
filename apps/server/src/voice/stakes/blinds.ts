/** In major units. */
export interface Blinds {
  smallBlind: number;
  bigBlind: number;
}

/** Card rooms spread these stakes and their multiples by powers of ten. */
const BASE_STAKES = [
  [1, 1],
  [1, 2],
  [1, 3],
  [2, 2],
  [2, 3],
  [2, 4],
  [2, 5],
  [3, 5],
  [3, 6],
  [4, 8],
  [5, 5],
  [5, 10],
  [6, 12],
  [8, 16],
  [10, 25],
  [15, 30],
  [25, 25],
  [25, 50],
] as const;

const COMMON_STAKES: readonly Blinds[] = [0, 1, 2, 3, 4, 5, -1, -2].flatMap((exponent) =>
  BASE_STAKES.map(([smallBlind, bigBlind]) => ({
    smallBlind: Number(`${smallBlind}e${exponent}`),
    bigBlind: Number(`${bigBlind}e${exponent}`),
  })),
);

const MAX_BLIND_RATIO = 5;

export function isCommonStakes({ smallBlind, bigBlind }: Blinds): boolean {
  return COMMON_STAKES.some(
    (stakes) => stakes.smallBlind === smallBlind && stakes.bigBlind === bigBlind,
  );
}

export function isPossibleStakes({ smallBlind, bigBlind }: Blinds): boolean {
  return smallBlind > 0 && smallBlind <= bigBlind && bigBlind <= smallBlind * MAX_BLIND_RATIO;
}

/** Returns the common stakes that a recognizer would write as value: 25, 205 and 2.5 are 2/5. */
export function splitMergedBlinds(value: number): Blinds | null {
  // "Fifty one hundred" parses as one number.
  if (value === 5100) return { smallBlind: 50, bigBlind: 100 };
  const digits = String(value).replace(/(?<=^[1-9])\./, '');
  return (
    COMMON_STAKES.find(
      ({ smallBlind, bigBlind }) =>
        digits === `${smallBlind}${bigBlind}` ||
        (bigBlind < 10 && digits === `${smallBlind}0${bigBlind}`),
    ) ?? null
  );
}
