import Spade from 'lucide-react-native/icons/spade';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';

/** Shown in place of a hand's screen while the hand loads, or if it no longer exists. */
export function MissingHandScreen({ isLoading }: { isLoading: boolean }): ReactNode {
  return (
    <Screen header={<Header />}>
      {!isLoading && (
        <EmptyState
          icon={Spade}
          title="This hand was deleted"
          message="If its whole session was deleted, you can recover both from Recently deleted in Settings."
        />
      )}
    </Screen>
  );
}
