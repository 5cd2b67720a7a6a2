import type { TableName } from '@poker-journal/storage/database/schema';
import type { Store } from '@poker-journal/storage/store';
import {
  QueryClient,
  useQuery,
  type Query,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useStore } from './store.ts';

export interface QueryIdentity {
  /** The query's name, then every value that its result depends on. */
  key: readonly [string, ...unknown[]];
  /** A write to one of these tables refetches the query. */
  tables: readonly TableName[];
}

export function createQueryKey({ key, tables }: QueryIdentity): QueryKey {
  return [tables, ...key];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // SQLite needs no network, and a result is current until a write invalidates it.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function invalidateTables(
  queryClient: QueryClient,
  changedTables: ReadonlySet<string>,
): Promise<void> {
  function isAffected({ queryKey: [tables] }: Query): boolean {
    return Array.isArray(tables) && tables.some((table) => changedTables.has(table));
  }
  // invalidateQueries alone would keep a first fetch that started before the write.
  await queryClient.cancelQueries({ predicate: isAffected });
  await queryClient.invalidateQueries({ predicate: isAffected });
}

export interface StoreQuery<Data>
  extends
    QueryIdentity,
    Pick<
      UseQueryOptions<Data>,
      'enabled' | 'subscribed' | 'placeholderData' | 'gcTime' | 'structuralSharing'
    > {
  /** Must not resolve with undefined. */
  readData: (store: Store) => Promise<Data>;
}

/** Returns the data, or undefined until its first read. A failure goes to the error boundary. */
export function useStoreQuery<Data>({
  key,
  tables,
  readData,
  ...options
}: StoreQuery<Data>): Data | undefined {
  const store = useStore();
  return useQuery({
    // A form copies its query's first result, so an unobserved result must not stay cached.
    gcTime: 0,
    ...options,
    queryKey: createQueryKey({ key, tables }),
    queryFn: () => readData(store),
    throwOnError: true,
  }).data;
}
