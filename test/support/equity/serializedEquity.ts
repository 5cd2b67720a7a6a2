// An entry point for bundleScript, which applies the worklets Babel plugin.

import { calculateEquityInBatches } from '@poker-journal/poker/equity/equity';
import type { EquityResult } from '@poker-journal/poker/equity/result';
import { parseMatchup, type MatchupText } from '../../../bench/equity/parseMatchup.ts';
import { runSerializedWorklet } from '../../../bench/hermes/serializedWorklets.ts';

export function calculateSerializedEquity(matchup: MatchupText): Promise<EquityResult> {
  return calculateEquityInBatches(parseMatchup(matchup), { runWorklet: runSerializedWorklet });
}
