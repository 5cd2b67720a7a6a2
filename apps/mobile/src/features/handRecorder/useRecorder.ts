import { formatCount } from '@poker-journal/journal/numberFormat';
import type { ReplayStep } from '@poker-journal/poker/betting/replay';
import { MAX_ACTION_COUNT } from '@poker-journal/poker/hand/hand';
import { listDroppedSteps } from '@poker-journal/poker/recorder/actionEdits';
import type { HandDraft, RecorderStep } from '@poker-journal/poker/recorder/draft';
import {
  pushDraft,
  restoreHistory,
  undoChange,
  type DraftHistory,
} from '@poker-journal/poker/recorder/history';
import { saveDraft, type DraftRecord } from '@poker-journal/storage/hands/drafts';
import { useState } from 'react';
import { useStore } from '../../data/store.ts';
import { useServices, type Confirmation } from '../../services/services.ts';
import { useShowToast } from '../../ui/Toast.tsx';
import { listActionLines, STREET_NAMES } from '../hands/descriptions.ts';
import { useDisplaySettings } from '../hands/displaySettings.tsx';
import { createHandFormat, type HandFormat } from '../hands/handFormat.ts';

const DRAFT_FAILURE_MESSAGE =
  'The draft couldn’t be saved. Keep this screen open and free up some storage on your phone.';
const ACTION_LIMIT_MESSAGE = `A hand holds up to ${MAX_ACTION_COUNT} actions. Skip to the result to finish it.`;

export interface Recorder {
  draft: HandDraft;
  format: HandFormat;
  canUndo: boolean;
  /** Applies one undoable change. It first asks if the change would drop actions. */
  changeDraft: (nextDraft: HandDraft) => void;
  undoLastChange: () => void;
  openStep: (step: RecorderStep) => void;
  setNotes: (notes: string) => void;
}

export interface StepProps {
  recorder: Recorder;
}

function createDropConfirmation(steps: ReplayStep[], format: HandFormat): Confirmation {
  const streets = [...new Set(steps.map(({ action }) => action.street))];
  const lines = streets.map((street) => {
    const streetSteps = steps.filter(({ action }) => action.street === street);
    const texts = listActionLines(streetSteps, format).map(({ text }) => text);
    return `${STREET_NAMES[street]}: ${texts.join('. ')}.`;
  });
  return {
    title: `Drop ${formatCount(steps.length, 'later action')}?`,
    message: ['These no longer fit after your change.', ...lines].join('\n'),
    confirmLabel: 'Drop',
    isDestructive: true,
  };
}

/** Holds the draft and its undo history, and stores the draft on every change. */
export function useRecorder(record: DraftRecord): Recorder {
  const store = useStore();
  const { confirmAction } = useServices();
  const showToast = useShowToast();
  const [history, setHistory] = useState<DraftHistory>(() =>
    record.isEdit ? { draft: record.draft, previousDrafts: [] } : restoreHistory(record.draft),
  );
  const { draft } = history;
  // Positions are the recorder's input, so it shows them under any setting.
  const settings = { ...useDisplaySettings(), arePositionsShown: true };
  const format = createHandFormat(draft.setup, record.currency, settings);
  const canUndo = history.previousDrafts.length > 0;

  function commitHistory(nextHistory: DraftHistory): void {
    setHistory(nextHistory);
    saveDraft(store, { ...record, draft: nextHistory.draft }).catch(() =>
      showToast({ message: DRAFT_FAILURE_MESSAGE, isError: true }),
    );
  }

  async function changeDraft(nextDraft: HandDraft): Promise<void> {
    if (nextDraft.actions.length > MAX_ACTION_COUNT) {
      showToast({ message: ACTION_LIMIT_MESSAGE, isError: true });
      return;
    }
    const droppedSteps = listDroppedSteps(draft, nextDraft);
    const isAccepted =
      droppedSteps.length === 0 ||
      (await confirmAction(createDropConfirmation(droppedSteps, format)));
    if (isAccepted) commitHistory(pushDraft(history, nextDraft));
  }

  function openStep(step: RecorderStep): void {
    const nextHistory = { ...history, draft: { ...draft, step } };
    // Navigating an unchanged hand stores no draft.
    if (canUndo) commitHistory(nextHistory);
    else setHistory(nextHistory);
  }

  return {
    draft,
    format,
    canUndo,
    changeDraft: (nextDraft) => void changeDraft(nextDraft),
    undoLastChange: () => commitHistory(undoChange(history)),
    openStep,
    setNotes: (notes) => commitHistory({ ...history, draft: { ...draft, notes } }),
  };
}
