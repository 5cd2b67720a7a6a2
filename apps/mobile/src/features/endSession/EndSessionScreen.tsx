import { formatMoney, formatSignedMoney } from '@poker-journal/journal/money';
import { calculatePlayTime } from '@poker-journal/journal/sessions/playTime';
import { calculateProfit } from '@poker-journal/journal/sessions/profit';
import { toSessionInput, type Session } from '@poker-journal/journal/sessions/session';
import { findSessionErrors } from '@poker-journal/journal/sessions/validation';
import { formatDuration, MINUTE_MS } from '@poker-journal/journal/time/duration';
import { endSession } from '@poker-journal/storage/sessions/sessions';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { AmountDisplay } from '../../ui/amounts/AmountDisplay.tsx';
import { Keypad } from '../../ui/amounts/Keypad.tsx';
import { useAmountEntry } from '../../ui/amounts/useAmountEntry.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatGrid } from '../../ui/StatGrid.tsx';
import { getProfitColor } from '../../ui/theme.ts';
import { useAction } from '../../ui/useAction.ts';
import { useNow } from '../../ui/useNow.ts';
import { SessionLoader, type SessionProps } from '../sessions/SessionLoader.tsx';
import { SessionTimeRow } from '../sessions/SessionTimeRow.tsx';
import { StackChart } from '../sessions/StackChart.tsx';

function ResultStats({ session, endedAt }: SessionProps & { endedAt: number }): ReactNode {
  const { currency, startedAt, breaks } = session;
  const profit = calculateProfit(session, session.rebuyTotal);
  return (
    <Panel>
      <StatGrid
        align="center"
        stats={[
          { label: 'In for', value: formatMoney(session.totalBuyIn ?? 0, currency) },
          {
            label: 'Profit',
            value: profit === null ? null : formatSignedMoney(profit, currency),
            color: getProfitColor(profit),
          },
          { label: 'Played', value: formatDuration(calculatePlayTime(startedAt, endedAt, breaks)) },
        ]}
      />
    </Panel>
  );
}

function EndSessionForm({ session }: SessionProps): ReactNode {
  const store = useStore();
  const router = useRouter();
  const { playHaptic } = useServices();
  const now = useNow(MINUTE_MS);
  const parameters = useLocalSearchParams<{ endedAt?: string }>();
  // Null ends the session at the moment of saving.
  const [pickedEndTime, setPickedEndTime] = useState(Number(parameters.endedAt) || null);
  const entry = useAmountEntry(null, session.currency);

  const endedAt = pickedEndTime ?? now;
  const endedSession: Session = { ...session, cashOut: entry.amount, endedAt };
  const errors = findSessionErrors(toSessionInput(endedSession), { source: session.source, now });
  const endTimeError = pickedEndTime === null ? undefined : errors.endedAt;

  const endAction = useAction(async () => {
    const end = { cashOut: entry.amount ?? 0, endedAt: pickedEndTime ?? store.getNow() };
    await endSession(store, session.id, end);
    playHaptic('success');
    router.dismissTo(`/session/${session.id}`);
  });

  return (
    <Screen
      header={<Header title="What did you cash out?" />}
      footer={
        <>
          <Keypad entry={entry} />
          <Button
            label="End session"
            isDisabled={entry.amount === null || Boolean(errors.cashOut ?? endTimeError)}
            onPress={endAction.runOperation}
          />
        </>
      }
    >
      <AmountDisplay entry={entry} error={errors.cashOut?.userMessage} />
      <ListPanel>
        <ResultStats session={endedSession} endedAt={endedAt} />
        <SessionTimeRow
          label="Ended"
          session={session}
          instant={pickedEndTime}
          placeholder="Now"
          error={endTimeError?.userMessage}
          onChange={setPickedEndTime}
        />
      </ListPanel>
      <StackChart session={endedSession} phonePlotHeight={96} />
    </Screen>
  );
}

export function EndSessionScreen(): ReactNode {
  return <SessionLoader Content={EndSessionForm} />;
}
