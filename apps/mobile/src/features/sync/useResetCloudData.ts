import { useServices } from '../../services/services.ts';
import { useAction, type Action } from '../../ui/useAction.ts';
import { CONNECTION_FAILURE_MESSAGE } from './syncText.ts';
import { useSyncManager } from './useSync.ts';

/** Asks for confirmation, deletes the cloud data, then calls onReset. */
export function useResetCloudData(onReset: () => unknown): Action<[]> {
  const { confirmAction } = useServices();
  const manager = useSyncManager();

  async function resetCloudData(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Reset cloud data?',
      message:
        'This deletes your cloud data and its passphrase. Each device keeps its own journal and can upload it again. Anything that is only in the cloud is lost for good.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await manager.resetCloudData();
    await onReset();
  }
  return useAction(resetCloudData, { failureMessage: CONNECTION_FAILURE_MESSAGE });
}
