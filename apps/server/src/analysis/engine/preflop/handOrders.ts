import { COMBO_COUNT, getHandClassCombos } from '@poker-journal/poker/ranges/combos';
import { HAND_CLASSES_BY_STRENGTH, type HandClass } from '@poker-journal/poker/ranges/handClasses';
import { parseRange } from '@poker-journal/poker/ranges/notation';
import { getHandClassWeight } from '@poker-journal/poker/ranges/range';

/** A ranking of the starting hands for one purpose. */
export type HandOrder = 'open' | 'reraise' | 'impliedOdds' | 'shove';

const PERCENTILES_BY_ORDER: Record<HandOrder, Map<HandClass, number>> = {
  // High cards and playability: for opening, and for calling heads-up at a good price.
  open: rankHandClasses(`
    QQ+ AKs JJ AKo AQs TT AJs KQs 99 AQo ATs KJs 88 QJs KTs QTs JTs AJo KQo 77 A9s A5s A8s A4s
    66 K9s T9s A7s ATo A3s Q9s J9s KJo A6s 55 A2s K8s QJo 98s T8s K7s KTo 44 K6s Q8s 87s J8s A9o
    QTo K5s 76s JTo 33 97s 65s K4s 22 A8o Q7s Q6s 54s K3s A5o T7s J7s 86s K2s Q5s K9o A7o T9o
    75s Q4s Q9o J9o A4o 96s A6o Q3s T6s J6s J5s 64s A3o K8o Q2s J4s 85s 53s 98o T8o J3s A2o 43s
    74s J8o Q8o K7o T5s J2s 95s T4s 87o K6o T3s 63s 84s T2s K5o 52s 97o 76o 42s 94s 93s T7o Q7o
    65o J7o 73s 32s 92s K4o Q6o 86o 54o 62s 83s 82s 72s`),
  // Hands that dominate a calling range, or that block aces and kings.
  reraise: rankHandClasses(`
    KK+ AKs QQ AKo JJ AQs TT AQo AJs KQs ATs 99 KJs A5s KQo QJs KTs AJo QTs A4s JTs 88 A9s ATo
    KJo 77 A8s K9s A3s T9s A7s Q9s J9s QJo 66 A6s A2s KTo 98s 55 87s 76s`),
  // Hands that make sets, straights and high flushes: for deep and multiway calls.
  impliedOdds: rankHandClasses(`
    QQ+ AKs JJ AKo AQs TT 99 AJs KQs AQo 88 ATs KJs QJs JTs 77 KTs QTs 66 A5s T9s 55 KQo AJo A9s
    A4s 44 98s 87s 33 22 76s A8s A3s 65s A7s J9s Q9s K9s A2s A6s 54s T8s ATo KJo 97s 86s QJo 75s
    K8s J8s Q8s 64s JTo K7s KTo QTo K6s 53s T7s 43s K2s+ 96s 85s A9o T9o J7s Q2s+ 74s T6s 98o
    A8o J9o 63s A5o J2s+ Q9o K9o 87o 52s 95s 42s 32s 84s T2s+ 76o`),
  // Showdown equity when called: for short stacks.
  shove: rankHandClasses(`
    JJ+ AK TT AQ 99 AJs 88 ATs AJo KQs 77 KJs ATo 66 KTs QJs KQo 55 A9s QTs JTs A8s 44 A7s A5s
    KJo 33 A2s+ K9s T9s A9o 22 Q9s J9s QJo A8o KTo 98s A7o A5o K8s T8s QTo JTo A2o+ 87s`),
};

/** Returns the share of starting hands that rank above handClass, with half of its own combos. */
export function getPercentile(handClass: HandClass, order: HandOrder): number {
  return PERCENTILES_BY_ORDER[order].get(handClass) ?? 1;
}

/** Ranks the range terms in notation as listed, and then the remaining hands by raw strength. */
function rankHandClasses(notation: string): Map<HandClass, number> {
  const listedClasses = notation
    .trim()
    .split(/\s+/)
    .map(parseRange)
    .flatMap((range) =>
      HAND_CLASSES_BY_STRENGTH.filter((handClass) => getHandClassWeight(range, handClass) > 0),
    );
  const percentiles = new Map<HandClass, number>();
  let higherComboCount = 0;
  for (const handClass of new Set([...listedClasses, ...HAND_CLASSES_BY_STRENGTH])) {
    const comboCount = getHandClassCombos(handClass).length;
    percentiles.set(handClass, (higherComboCount + comboCount / 2) / COMBO_COUNT);
    higherComboCount += comboCount;
  }
  return percentiles;
}
