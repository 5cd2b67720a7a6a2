export const POSITIONS = [
  'SB',
  'BB',
  'UTG',
  'UTG+1',
  'UTG+2',
  'UTG+3',
  'LJ',
  'HJ',
  'CO',
  'BTN',
] as const;
export type Position = (typeof POSITIONS)[number];

const POSITIONS_BY_SEAT_COUNT: Record<number, readonly Position[]> = {
  2: ['BB', 'BTN'],
  3: ['SB', 'BB', 'BTN'],
  4: ['SB', 'BB', 'CO', 'BTN'],
  5: ['SB', 'BB', 'HJ', 'CO', 'BTN'],
  6: ['SB', 'BB', 'UTG', 'HJ', 'CO', 'BTN'],
  7: ['SB', 'BB', 'UTG', 'LJ', 'HJ', 'CO', 'BTN'],
  8: ['SB', 'BB', 'UTG', 'UTG+1', 'LJ', 'HJ', 'CO', 'BTN'],
  9: ['SB', 'BB', 'UTG', 'UTG+1', 'UTG+2', 'LJ', 'HJ', 'CO', 'BTN'],
  10: POSITIONS,
};

/** Returns the position of each seat, by seatIndex. */
export function listPositions(seatCount: number): readonly Position[] {
  const positions = POSITIONS_BY_SEAT_COUNT[seatCount];
  if (!positions) throw new RangeError(`seatCount (${seatCount}) must be in [2, 10]`);
  return positions;
}

export function getPosition(seatIndex: number, seatCount: number): Position {
  const position = listPositions(seatCount)[seatIndex];
  if (!position) throw new RangeError(`seatIndex (${seatIndex}) must be in [0, ${seatCount - 1}]`);
  return position;
}

export function getButtonSeatIndex(seatCount: number): number {
  return seatCount - 1;
}

/** Heads-up, the button posts the small blind. */
export function getSmallBlindSeatIndex(seatCount: number): number {
  return seatCount === 2 ? 1 : 0;
}

export function getBigBlindSeatIndex(seatCount: number): number {
  return seatCount === 2 ? 0 : 1;
}

/** Returns every seat index in clockwise order, starting at firstSeatIndex modulo seatCount. */
export function listSeatsClockwise(firstSeatIndex: number, seatCount: number): number[] {
  return Array.from({ length: seatCount }, (_, offset) => (firstSeatIndex + offset) % seatCount);
}
