import type { Currency } from '@poker-journal/journal/currency';
import { isNoLimitHoldem } from '@poker-journal/journal/sessions/game';
import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { assessCall } from '@poker-journal/poker/equity/calculation';
import {
  BLANK_CALCULATION_DRAFT,
  getMatchupInput,
  listKnownCards,
  type CalculationDraft,
} from '@poker-journal/poker/equity/calculationDraft';
import { BOARD_CARD_COUNTS } from '@poker-journal/poker/hand/hand';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../ui/Text.tsx';
import { CallAmountFields } from './CallAmountFields.tsx';
import { CallVerdictPanel } from './CallVerdictPanel.tsx';
import { createCursor } from './cards/CardListEntry.tsx';
import { TableCardsPanel, TableCardsPicker } from './cards/TableCardsPanel.tsx';
import { useTableCards } from './cards/useTableCards.ts';
import { EquityFailureNotice } from './EquityFailureNotice.tsx';
import { EquityPanel } from './EquityPanel.tsx';
import { OpponentSheet } from './OpponentSheet.tsx';
import { OpponentsPanel } from './OpponentsPanel.tsx';
import { SaveToSessionSheet } from './saved/SaveToSessionSheet.tsx';
import { useEquity } from './useEquity.ts';

interface CalculatorProps {
  /** Later changes are ignored, since the draft's amounts are in its minor units. */
  initialCurrency: Currency;
  /** The live session, or the one that savedDraft belongs to. */
  session: SessionSummary | undefined;
  /** The inputs of a saved calculation to start from. */
  savedDraft?: CalculationDraft;
  /** Replaces the header's Reset button. */
  headerAction?: ReactNode;
}

export function Calculator({
  initialCurrency,
  session,
  savedDraft,
  headerAction,
}: CalculatorProps): ReactNode {
  const openSheet = useOpenSheet();
  const [currency] = useState(initialCurrency);
  const [draft, setDraft] = useState(savedDraft ?? BLANK_CALCULATION_DRAFT);
  const [isSaved, setIsSaved] = useState(savedDraft !== undefined);
  const tableCards = useTableCards(draft, updateDraft);
  const matchup = getMatchupInput(draft);
  const equity = useEquity(matchup);
  const assessment = equity.result ? assessCall({ ...draft, result: equity.result }) : null;

  function updateDraft(changes: Partial<CalculationDraft>): void {
    setDraft((previous) => ({ ...previous, ...changes }));
    setIsSaved(false);
  }

  function updateOpponents(opponentNotations: string[]): void {
    updateDraft({ opponentNotations });
  }

  function resetDraft(): void {
    updateDraft(BLANK_CALCULATION_DRAFT);
    tableCards.heroCards.onCursorChange(createCursor(0));
  }

  function editOpponent(opponentIndex: number): void {
    openSheet(
      <OpponentSheet draft={draft} opponentIndex={opponentIndex} onSubmit={updateOpponents} />,
      'tall',
    );
  }

  function openSaveSheet(): void {
    if (!matchup || equity.status !== 'done') return;
    openSheet(
      <SaveToSessionSheet
        calculation={{ ...draft, ...matchup, result: equity.result }}
        currency={currency}
        firstSession={session}
        onSaved={() => setIsSaved(true)}
      />,
    );
  }

  const resetButton = <TextButton label="Reset" variant="headline" onPress={resetDraft} />;
  const footer = tableCards.focus ? (
    <TableCardsPicker tableCards={tableCards} knownCards={listKnownCards(draft)} />
  ) : (
    <Button
      label={isSaved ? 'Saved' : 'Save to session'}
      icon={isSaved ? Check : undefined}
      isDisabled={isSaved || equity.status !== 'done'}
      onPress={openSaveSheet}
    />
  );

  return (
    <Screen
      header={<Header title="Calculator" trailing={headerAction ?? resetButton} />}
      footer={footer}
    >
      <TableCardsPanel tableCards={tableCards} />
      {session && session.game !== '' && !isNoLimitHoldem(session.game) && (
        <Notice
          icon={Info}
          color="info"
          title="No-limit hold’em only"
          message={`This session is ${session.game}, so these figures may not apply.`}
        />
      )}
      <OpponentsPanel
        notations={draft.opponentNotations}
        onChange={updateOpponents}
        onEditOpponent={editOpponent}
      />
      {equity.status === 'failed' ? (
        <EquityFailureNotice
          error={equity.error}
          opponentCount={draft.opponentNotations.length}
          onEditOpponent={editOpponent}
          onRetry={equity.retryCalculation}
        />
      ) : (
        <EquityPanel draft={draft} equity={equity} assessment={assessment} />
      )}
      <CallAmountFields amounts={draft} currency={currency} onChange={updateDraft} />
      {assessment && (
        <CallVerdictPanel
          assessment={assessment}
          currency={currency}
          isRiver={draft.board.length === BOARD_CARD_COUNTS.river}
          isStale={equity.status === 'running'}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        Card rooms forbid calculators during a hand.
      </Text>
    </Screen>
  );
}
