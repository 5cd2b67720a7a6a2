import { formatMoney } from '@poker-journal/journal/money';
import { formatPercent } from '@poker-journal/journal/numberFormat';
import {
  createBetOrRaise,
  createCheckOrCall,
  createFold,
  getAggressiveMove,
  getLegalActions,
} from '@poker-journal/poker/betting/legalActions';
import { getEffectiveStack, type BettingState } from '@poker-journal/poker/betting/state';
import type { HandAction } from '@poker-journal/poker/hand/hand';
import { getCallPrice } from '@poker-journal/poker/hand/metrics';
import { calculatePotOdds } from '@poker-journal/poker/odds';
import { listSizePresets } from '@poker-journal/poker/recorder/sizePresets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountSheet } from '../../../ui/amounts/AmountSheet.tsx';
import { Fill, Row } from '../../../ui/layout/Row.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import type { HandFormat } from '../../hands/handFormat.ts';
import { ActionButton, PRESET_HEIGHT, PresetButton } from './ActionButtons.tsx';

const MAX_PRESET_TEXT_LENGTH = 9;

interface ActionPanelProps {
  state: BettingState;
  format: HandFormat;
  isEditing: boolean;
  onAction: (action: HandAction) => void;
}

function getTitle(seatIndex: number, format: HandFormat, isEditing: boolean): string {
  const name = format.getSeatName(seatIndex);
  if (seatIndex === format.setup.heroSeatIndex) {
    return isEditing ? 'Change your action' : 'Your action';
  }
  return isEditing ? `Change ${name}’s action` : `${name} to act`;
}

/** Returns "Pot odds 25.2% · 79 bb deep". */
function describeDecision(state: BettingState, seatIndex: number): string {
  const { callAmount, potBeforeCall } = getCallPrice(state);
  const depthText = `${Math.round(getEffectiveStack(state, seatIndex) / state.bigBlind)} bb deep`;
  if (callAmount === 0) return depthText;
  return `Pot odds ${formatPercent(calculatePotOdds(potBeforeCall, callAmount), 1)} · ${depthText}`;
}

/** The legal actions of state's actor. */
export function ActionPanel({ state, format, isEditing, onAction }: ActionPanelProps): ReactNode {
  const openSheet = useOpenSheet();
  const { currency, formatAmount } = format;
  const { seatIndex, callAmount, raiseRange } = getLegalActions(state);
  const isBet = getAggressiveMove(state) === 'bet';
  const raisePrefix = isBet ? 'Bet' : 'Raise to';

  function openKeypad({ min, max }: { min: number; max: number }): void {
    const rangeText = `${formatMoney(min, currency)} to ${formatMoney(max, currency)}`;
    openSheet(
      <AmountSheet
        title={raisePrefix}
        subtitle={`From ${rangeText}, which is all-in`}
        currency={currency}
        initialAmount={null}
        minAmount={min}
        findError={(amount) => (amount > max ? `Enter an amount from ${rangeText}.` : undefined)}
        onSubmit={(amount) => onAction(createBetOrRaise(state, amount))}
      />,
    );
  }

  return (
    <View style={styles.panel}>
      <Row style={styles.header}>
        <Text role="heading" variant="headline" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {getTitle(seatIndex, format, isEditing)}
        </Text>
        {!isEditing && (
          <Fill>
            <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.3}>
              {describeDecision(state, seatIndex)}
            </Text>
          </Fill>
        )}
      </Row>
      <Row gap="xs" style={styles.presets}>
        {listSizePresets(state).map(({ label, raiseTo }) => (
          <PresetButton
            key={label}
            caption={label}
            amountText={format.formatShortAmount(raiseTo, MAX_PRESET_TEXT_LENGTH)}
            actionText={raisePrefix}
            onPress={() => onAction(createBetOrRaise(state, raiseTo))}
          />
        ))}
        {!raiseRange && (
          <Fill>
            <Text variant="caption" color="textSecondary" align="center">
              No raise is possible here.
            </Text>
          </Fill>
        )}
      </Row>
      <Row>
        <ActionButton label="Fold" onPress={() => onAction(createFold(state))} />
        <ActionButton
          label={callAmount === 0 ? 'Check' : `Call ${formatAmount(callAmount)}`}
          onPress={() => onAction(createCheckOrCall(state))}
        />
        {raiseRange && (
          <ActionButton label={isBet ? 'Bet…' : 'Raise…'} onPress={() => openKeypad(raiseRange)} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  header: { paddingHorizontal: spacing.xs },
  // A constant height keeps the table still when an actor cannot raise.
  presets: { minHeight: PRESET_HEIGHT },
});
