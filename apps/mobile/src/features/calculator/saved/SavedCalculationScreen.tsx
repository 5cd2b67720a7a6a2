import { deleteEntry, restoreEntry } from '@poker-journal/storage/sessions/entries';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStore } from '../../../data/store.ts';
import { Button, IconButton } from '../../../ui/controls/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Header } from '../../../ui/layout/Header.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { useClose } from '../../../ui/layout/useClose.ts';
import { useAction } from '../../../ui/useAction.ts';
import { useShowUndoToast } from '../../../ui/useShowUndoToast.ts';
import { SessionLoader, type SessionProps } from '../../sessions/SessionLoader.tsx';
import { Calculator } from '../Calculator.tsx';
import { useCalculationsQuery } from '../queries.ts';

function DeletedCalculationState(): ReactNode {
  const router = useRouter();
  return (
    <EmptyState
      icon={Trash}
      title="This calculation was deleted"
      message="You can work the hand out again."
    >
      <Button
        label="Open the calculator"
        variant="secondary"
        onPress={() => router.replace('/calculator')}
      />
    </EmptyState>
  );
}

function SavedCalculator({ session }: SessionProps): ReactNode {
  const { calculationId } = useLocalSearchParams<{ calculationId: string }>();
  const store = useStore();
  const showUndoToast = useShowUndoToast();
  const closeScreen = useClose();
  const calculations = useCalculationsQuery(session);
  const saved = calculations?.find(({ id }) => id === calculationId);

  const deleteAction = useAction(async () => {
    await deleteEntry(store, 'calculations', calculationId);
    closeScreen();
    showUndoToast('Deleted the calculation', () =>
      restoreEntry(store, 'calculations', calculationId),
    );
  });

  if (!saved) {
    return (
      <Screen header={<Header title="Calculator" />}>
        {calculations && <DeletedCalculationState />}
      </Screen>
    );
  }
  return (
    <Calculator
      session={session}
      initialCurrency={saved.currency}
      savedDraft={saved.calculation}
      headerAction={
        <IconButton
          icon={Trash}
          color="loss"
          label="Delete calculation"
          onPress={deleteAction.runOperation}
        />
      }
    />
  );
}

export function SavedCalculationScreen(): ReactNode {
  return <SessionLoader Content={SavedCalculator} />;
}
