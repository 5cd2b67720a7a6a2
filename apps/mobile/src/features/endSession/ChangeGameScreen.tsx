import { formatStakesAndGame } from '@poker-journal/journal/sessions/game';
import { toSessionInput } from '@poker-journal/journal/sessions/session';
import { changeGame } from '@poker-journal/storage/sessions/sessions';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { AmountField, ProfitPreview } from '../sessionForm/AmountFields.tsx';
import { BlindsField, GameField } from '../sessionForm/GameFields.tsx';
import { useSessionForm } from '../sessionForm/useSessionForm.ts';
import { SessionLoader, type SessionProps } from '../sessions/SessionLoader.tsx';

/** The form holds the cash-out of the current game, and the game and blinds of the next. */
function ChangeGameForm({ session }: SessionProps): ReactNode {
  const store = useStore();
  const router = useRouter();
  const form = useSessionForm({
    initialInput: { ...toSessionInput(session), status: 'ended' },
    source: 'live',
    saveInput: ({ cashOut, game, smallBlind, bigBlind }) => {
      const end = { cashOut: cashOut ?? 0, endedAt: store.getNow() };
      return changeGame(store, session.id, end, { game, smallBlind, bigBlind });
    },
    onSaved: (nextSessionId) => {
      router.dismissAll();
      router.push(`/session/${nextSessionId}`);
    },
  });

  return (
    <Screen
      header={<Header title="Change game" />}
      footer={<Button label="Start next game" onPress={form.submitForm} />}
    >
      <ProfitPreview
        form={form}
        label={`Result at ${formatStakesAndGame(session)}`}
        rebuyTotal={session.rebuyTotal}
      />
      <ListPanel>
        <AmountField form={form} field="cashOut" label="Your stack" />
      </ListPanel>
      <SectionHeader
        title="Next game"
        subtitle="This session ends, and your stack is the next buy-in."
      />
      <ListPanel>
        <GameField form={form} />
        <BlindsField form={form} />
      </ListPanel>
    </Screen>
  );
}

export function ChangeGameScreen(): ReactNode {
  return <SessionLoader Content={ChangeGameForm} />;
}
