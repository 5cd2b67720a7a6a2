import { createMatchup, type MatchupInput } from '@poker-journal/poker/equity/calculation';
import { calculateEquityInBatches } from '@poker-journal/poker/equity/equity';
import type { EquityResult } from '@poker-journal/poker/equity/result';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { createQueryKey } from '../../data/queries.ts';
import { useServices } from '../../services/services.ts';

export type EquityState =
  | { status: 'incomplete'; result?: undefined }
  /** result is that of the previous inputs, if any. */
  | { status: 'running'; progress: number; result?: EquityResult }
  | { status: 'done'; result: EquityResult }
  | { status: 'failed'; error: Error; retryCalculation: () => void; result?: undefined };

/**
 * Calculates equity off the main thread whenever matchup changes. A change cancels the running
 * calculation, and each result is keyed by its inputs, so a stale one never replaces a newer one.
 */
export function useEquity(matchup: MatchupInput | null): EquityState {
  const { runWorklet } = useServices();
  const [progress, setProgress] = useState(0);

  function runCalculation(input: MatchupInput, signal: AbortSignal): Promise<EquityResult> {
    setProgress(0);
    return calculateEquityInBatches(createMatchup(input), {
      runWorklet,
      signal,
      onProgress: setProgress,
    });
  }

  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: createQueryKey({ key: ['equity', matchup], tables: [] }),
    queryFn: matchup ? ({ signal }) => runCalculation(matchup, signal) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (!matchup) return { status: 'incomplete' };
  if (error) return { status: 'failed', error, retryCalculation: () => void refetch() };
  if (!data || isPlaceholderData) return { status: 'running', progress, result: data };
  return { status: 'done', result: data };
}
