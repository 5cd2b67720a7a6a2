import type { OutputFile } from '@poker-journal/journal/textFile';
import type { Store } from '@poker-journal/storage/store';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { useAction, type Action } from '../../ui/useAction.ts';

const FAILURE_MESSAGE =
  'The file couldn’t be made. Check that your phone has free storage, then try again.';

/** Creates a file from the journal and opens the share sheet with it. */
export function useShareAction(createFile: (store: Store) => Promise<OutputFile>): Action<[]> {
  const store = useStore();
  const { shareFile } = useServices();
  return useAction(async () => shareFile(await createFile(store)), {
    failureMessage: FAILURE_MESSAGE,
  });
}
