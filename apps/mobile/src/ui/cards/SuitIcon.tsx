import type { Suit } from '@poker-journal/poker/cards';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

const SUIT_PATH_SIZE = 24;

/** Each outline fills a square of SUIT_PATH_SIZE. */
export const SUIT_PATHS: Record<Suit, string> = {
  s: 'M12 1C9.4 5 2 9 2 14.2a4.7 4.7 0 0 0 8.7 2.5c-.2 2.5-1.1 4.7-2.9 6.3h8.4c-1.8-1.6-2.7-3.8-2.9-6.3a4.7 4.7 0 0 0 8.7-2.5C22 9 14.6 5 12 1Z',
  h: 'M12 22.5C9 18 1.5 13.6 1.5 7.8A5.5 5.5 0 0 1 12 5.6a5.5 5.5 0 0 1 10.5 2.2C22.5 13.6 15 18 12 22.5Z',
  d: 'M12 .5Q16 6.8 21 12q-5 5.2-9 11.5Q8 17.2 3 12 8 6.8 12 .5Z',
  c: 'M12 1a5 5 0 0 0-4.2 7.8 5 5 0 1 0 3 7.7c-.2 2.6-1.2 4.9-3 6.5h8.4c-1.8-1.6-2.8-3.9-3-6.5a5 5 0 1 0 3-7.7A5 5 0 0 0 12 1Z',
};

interface SuitIconProps {
  suit: Suit;
  size: number;
  color: string;
}

export function SuitIcon({ suit, size, color }: SuitIconProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${SUIT_PATH_SIZE} ${SUIT_PATH_SIZE}`}>
      <Path d={SUIT_PATHS[suit]} fill={color} />
    </Svg>
  );
}
