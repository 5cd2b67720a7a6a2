import { getMatchedAmount, type Situation } from '../situation.ts';
import { isShortStacked } from './strategy.ts';

// Multiples of the blind or of the raise faced.
const OPEN_MULTIPLE = { inPosition: 3, outOfPosition: 3 };
const ISOLATION_MULTIPLE = { inPosition: 3.5, outOfPosition: 4.5 };
const THREE_BET_MULTIPLE = { inPosition: 3, outOfPosition: 4 };
const FOUR_BET_MULTIPLE = { inPosition: 2.3, outOfPosition: 2.6 };

/** Each limper or caller adds the bet faced once more. */
export function getPreflopRaiseTo(situation: Situation): number {
  if (isShortStacked(situation)) return situation.effectiveStack;
  const { inPosition, outOfPosition } = getMultiples(situation);
  const multiple = (situation.isInPosition ? inPosition : outOfPosition) + situation.callerCount;
  return multiple * getMatchedAmount(situation);
}

function getMultiples({ raiseCount, callerCount }: Situation): typeof OPEN_MULTIPLE {
  if (raiseCount === 0) return callerCount === 0 ? OPEN_MULTIPLE : ISOLATION_MULTIPLE;
  return raiseCount === 1 ? THREE_BET_MULTIPLE : FOUR_BET_MULTIPLE;
}
