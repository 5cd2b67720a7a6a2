import { useShowToast } from './Toast.tsx';
import { useAction } from './useAction.ts';

type UndoOperation = () => Promise<unknown>;

/** Returns the function that shows message with an Undo button, which runs undoChange. */
export function useShowUndoToast(): (message: string, undoChange: UndoOperation) => void {
  const showToast = useShowToast();
  const undoAction = useAction((undoChange: UndoOperation) => undoChange());
  return (message, undoChange) =>
    showToast({
      message,
      action: { label: 'Undo', onPress: () => undoAction.runOperation(undoChange) },
    });
}
