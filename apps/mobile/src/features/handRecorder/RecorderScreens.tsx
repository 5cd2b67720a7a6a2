import { listReachableSteps } from '@poker-journal/poker/recorder/steps';
import {
  createDraftRecord,
  openDraftRecord,
  type DraftRecord,
} from '@poker-journal/storage/hands/drafts';
import type { Store } from '@poker-journal/storage/store';
import { useLocalSearchParams } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { useStoreQuery } from '../../data/queries.ts';
import { MissingHandScreen } from '../hands/MissingHandScreen.tsx';
import { HandRecorder } from './HandRecorder.tsx';

interface RecorderLoaderProps {
  readRecord: (store: Store) => Promise<DraftRecord | null>;
}

/** Reads the record once: from then on the recorder holds the current draft. */
function RecorderLoader({ readRecord }: RecorderLoaderProps): ReactNode {
  const record = useStoreQuery({ key: ['recorder', useId()], tables: [], readData: readRecord });
  if (!record) return <MissingHandScreen isLoading={record === undefined} />;
  return <HandRecorder record={record} />;
}

export function NewHandScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <RecorderLoader readRecord={(store) => createDraftRecord(store, sessionId)} />;
}

/** Opens a draft, or a saved hand for editing, at the step parameter if that step is reachable. */
export function EditHandScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ handId: string; step?: string }>();

  async function readRecord(store: Store): Promise<DraftRecord | null> {
    const record = await openDraftRecord(store, parameters.handId);
    const step =
      record && listReachableSteps(record.draft).find((name) => name === parameters.step);
    return step ? { ...record, draft: { ...record.draft, step } } : record;
  }

  return <RecorderLoader readRecord={readRecord} />;
}
