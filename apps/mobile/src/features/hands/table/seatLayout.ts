/** The centre of a seat, in percent of the rail's width and height. */
export interface SeatPoint {
  x: number;
  y: number;
}

const BOTTOM = { x: 50, y: 100 };
const TOP = { x: 50, y: 0 };

/** The seats on the left half of the rail, from the bottom, by their count. */
const LEFT_SIDES: SeatPoint[][] = [
  [],
  [{ x: 5, y: 20 }],
  [
    { x: 3, y: 76 },
    { x: 5, y: 20 },
  ],
  [
    { x: 7, y: 85 },
    { x: 0, y: 48 },
    { x: 8, y: 14 },
  ],
  [
    { x: 11, y: 91 },
    { x: 0, y: 62 },
    { x: 0, y: 34 },
    { x: 14, y: 7 },
  ],
];

/** Returns one point for each seat, clockwise from hero's at the bottom. */
export function listSeatPoints(seatCount: number): SeatPoint[] {
  const leftSide = LEFT_SIDES[Math.floor((seatCount - 1) / 2)] ?? [];
  const rightSide = leftSide.map(({ x, y }) => ({ x: 100 - x, y })).reverse();
  return [BOTTOM, ...leftSide, ...(seatCount % 2 === 0 ? [TOP] : []), ...rightSide];
}

/** Returns where a seat's bet lies, in points from the seat's centre, clear of board and cards. */
export function getBetOffset({ x, y }: SeatPoint): { left: number; top: number } {
  const inwardSign = Math.sign(50 - x);
  if (y === BOTTOM.y) return { left: 0, top: -78 };
  if (y > 70) return { left: inwardSign * 44, top: -34 };
  const isBesideBoard = x === 0 || x === 100;
  return { left: isBesideBoard ? 0 : inwardSign * 30, top: 32 };
}
