import { openStore, type Store } from '@poker-journal/storage/store';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createQueryKey, invalidateTables } from '../../data/queries.ts';
import { StoreContext } from '../../data/store.ts';
import { useServices, type Services } from '../../services/services.ts';
import { RecoveryScreen } from './RecoveryScreen.tsx';

const DEVICE_ID_KEY = 'device_id';
/** Every field version repeats the ID, so it is shorter than a UUID. */
const DEVICE_ID_LENGTH = 12;

async function getDeviceId({ secureStorage, createId }: Services): Promise<string> {
  const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedId !== null) return storedId;
  const deviceId = createId().slice(-DEVICE_ID_LENGTH);
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** Renders children once the database is open, or the recovery screen if it cannot be opened. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();

  async function openJournal(): Promise<Store> {
    const store = await openStore({
      deviceId: await getDeviceId(services),
      connection: await services.openDatabase(),
      getNow: services.getNow,
      createId: services.createId,
    });
    store.subscribeToChanges((changedTables) => void invalidateTables(queryClient, changedTables));
    return store;
  }

  const { data, error, refetch } = useQuery({
    queryKey: createQueryKey({ key: ['store'], tables: [] }),
    queryFn: openJournal,
  });

  if (error) return <RecoveryScreen error={error} onRetry={() => void refetch()} />;
  return data && <StoreContext value={data}>{children}</StoreContext>;
}
