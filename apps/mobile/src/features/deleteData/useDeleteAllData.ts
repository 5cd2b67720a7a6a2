import { eraseDatabase } from '@poker-journal/storage/database/eraseDatabase';
import { useRouter } from 'expo-router';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { useShowToast } from '../../ui/Toast.tsx';
import { useAction, type Action } from '../../ui/useAction.ts';
import { useOptionalSyncManager } from '../sync/useSync.ts';

const FAILURE_MESSAGE = 'Not everything could be deleted. Restart the app and try again.';

/** Asks for confirmation, then deletes. The app returns to Welcome, since it has no settings left. */
export function useDeleteAllData(hasCloudData: boolean): Action<[]> {
  const { confirmAction, playHaptic } = useServices();
  const router = useRouter();
  const store = useStore();
  const syncManager = useOptionalSyncManager();
  const showToast = useShowToast();

  function deleteConfirmedData(): Promise<void> {
    if (!syncManager) return eraseDatabase(store);
    // A running unlock can still link a vault that the confirmation did not mention.
    return hasCloudData ? syncManager.deleteAllData() : syncManager.eraseLocalData();
  }

  async function deleteAllData(): Promise<void> {
    const locations = hasCloudData ? 'this device and from the cloud' : 'this device';
    const isConfirmed = await confirmAction({
      title: 'Delete your whole journal?',
      message: `It will be removed from ${locations}. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteConfirmedData();
    playHaptic('success');
    showToast({ message: 'Everything on this device is deleted' });
    router.dismissAll();
  }
  return useAction(deleteAllData, { failureMessage: FAILURE_MESSAGE });
}
