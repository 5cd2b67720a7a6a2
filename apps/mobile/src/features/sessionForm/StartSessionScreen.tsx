import { formatMoney } from '@poker-journal/journal/money';
import { formatCount } from '@poker-journal/journal/numberFormat';
import { formatStakesAndGame } from '@poker-journal/journal/sessions/game';
import type { SessionInput } from '@poker-journal/journal/sessions/session';
import { createDeviceStart } from '@poker-journal/journal/sessions/wallClock';
import { startSession } from '@poker-journal/storage/sessions/sessions';
import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../data/store.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { FeltPanel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { joinParts } from '../sessions/sessionText.ts';
import { AmountField } from './AmountFields.tsx';
import { BlindsField, CurrencyField, GameField } from './GameFields.tsx';
import { LiveStartField } from './TimeFields.tsx';
import { useNewSessionInput } from './useNewSessionInput.ts';
import { useSessionForm } from './useSessionForm.ts';
import { RecentVenueChips, useRestoreVenue, VenueField } from './VenueField.tsx';

const HEADER = <Header title="New session" />;

function GamePreview({ input }: { input: SessionInput }): ReactNode {
  const { venueName, buyIn, bigBlind, currency } = input;
  const depthText = buyIn && bigBlind ? formatCount(Math.round(buyIn / bigBlind), 'big blind') : '';
  return (
    <FeltPanel style={styles.preview}>
      <Text weight="semibold" color="textSecondary" align="center" numberOfLines={2}>
        {venueName || 'Where are you playing?'}
      </Text>
      <FittedText variant="display" align="center">
        {formatStakesAndGame(input)}
      </FittedText>
      <Text color="textSecondary" align="center">
        {buyIn === null
          ? 'Set it up once. Next time it’s two taps.'
          : joinParts(`In for ${formatMoney(buyIn, currency)}`, depthText)}
      </Text>
    </FeltPanel>
  );
}

function StartSessionForm({ initialInput }: { initialInput: SessionInput }): ReactNode {
  const store = useStore();
  const router = useRouter();
  const form = useSessionForm({
    initialInput: { ...initialInput, status: 'live', hasStartTime: true },
    source: 'live',
    saveInput: (input, { startedAt = store.getNow() }) =>
      startSession(store, { ...input, ...createDeviceStart(startedAt) }),
    onSaved: (sessionId) => router.replace(`/session/${sessionId}`),
  });
  const restoreVenue = useRestoreVenue(form);

  return (
    <Screen
      header={HEADER}
      footer={<Button label="Start playing" icon={Play} onPress={form.submitForm} />}
    >
      <GamePreview input={form.input} />
      <RecentVenueChips form={form} onSelect={restoreVenue} />
      <ListPanel>
        <VenueField form={form} onSelect={restoreVenue} />
        <GameField form={form} />
        <BlindsField form={form} />
        <CurrencyField form={form} />
        <AmountField form={form} field="buyIn" label="Buy-in" />
        <LiveStartField form={form} isNow={form.changes.startedAt === undefined} />
      </ListPanel>
    </Screen>
  );
}

export function StartSessionScreen(): ReactNode {
  const initialInput = useNewSessionInput();
  if (!initialInput) return <Screen header={HEADER} />;
  return <StartSessionForm initialInput={initialInput} />;
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, maxHeight: 280, justifyContent: 'center', gap: spacing.xs },
});
