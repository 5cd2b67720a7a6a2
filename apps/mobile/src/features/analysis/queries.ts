import { GET_ANALYSIS_PROVIDER } from '@poker-journal/api/analysis';
import {
  ANALYSIS_TABLES,
  listAnalyses,
  type Analysis,
} from '@poker-journal/storage/analyses/analyses';
import { useQuery } from '@tanstack/react-query';
import { createQueryKey, useStoreQuery } from '../../data/queries.ts';
import { useServices } from '../../services/services.ts';

export function useAnalysisListQuery(handId: string): Analysis[] | undefined {
  return useStoreQuery({
    key: ['analyses', handId],
    tables: ANALYSIS_TABLES,
    readData: (store) => listAnalyses(store, handId),
  });
}

/** Returns null if the server has no language model provider, and undefined until it answers. */
export function useProviderNameQuery(): string | null | undefined {
  const { api, network } = useServices();
  return useQuery({
    queryKey: createQueryKey({ key: ['analysisProvider'], tables: [] }),
    queryFn: () => api.sendRequest(GET_ANALYSIS_PROVIDER, {}),
    enabled: network.isOnline(),
    gcTime: 0,
  }).data?.providerName;
}
