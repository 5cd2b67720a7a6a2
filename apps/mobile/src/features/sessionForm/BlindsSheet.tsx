import type { Currency } from '@poker-journal/journal/currency';
import { formatStakes } from '@poker-journal/journal/sessions/game';
import { listBlindPresets, type Blinds } from '@poker-journal/journal/sessions/presets';
import { findBlindErrors } from '@poker-journal/journal/sessions/validation';
import { useState, type ReactNode } from 'react';
import { AmountTile } from '../../ui/amounts/AmountTile.tsx';
import { Keypad } from '../../ui/amounts/Keypad.tsx';
import { useAmountEntry } from '../../ui/amounts/useAmountEntry.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Chip, ChipScroller } from '../../ui/controls/Chip.tsx';
import { ErrorMessage } from '../../ui/ErrorMessage.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { Sheet } from '../../ui/sheets/Sheet.tsx';

interface BlindsSheetProps {
  currency: Currency;
  initialBlinds: Blinds;
  onSubmit: (blinds: Blinds) => void;
}

export function BlindsSheet({ currency, initialBlinds, onSubmit }: BlindsSheetProps): ReactNode {
  const closeSheet = useClose();
  const smallEntry = useAmountEntry(initialBlinds.smallBlind, currency);
  const bigEntry = useAmountEntry(initialBlinds.bigBlind, currency);
  const [isEditingBigBlind, setIsEditingBigBlind] = useState(false);
  const blinds = { smallBlind: smallEntry.amount, bigBlind: bigEntry.amount };
  const errors = findBlindErrors(blinds, currency);
  // The big blind is not yet wrong while the player is typing a higher small blind.
  const bigBlindError = isEditingBigBlind ? errors.bigBlind : undefined;
  const error = errors.smallBlind ?? bigBlindError;

  function submitBlinds(submittedBlinds: Blinds): void {
    closeSheet();
    onSubmit(submittedBlinds);
  }

  return (
    <Sheet
      title="Blinds"
      footer={
        <Button
          label={isEditingBigBlind ? 'Done' : 'Next'}
          isDisabled={error !== undefined}
          onPress={() => (isEditingBigBlind ? submitBlinds(blinds) : setIsEditingBigBlind(true))}
        />
      }
    >
      <Row>
        <AmountTile
          label="Small blind"
          displayText={smallEntry.displayText}
          isActive={!isEditingBigBlind}
          hasError={errors.smallBlind !== undefined}
          onPress={() => setIsEditingBigBlind(false)}
        />
        <AmountTile
          label="Big blind"
          displayText={bigEntry.displayText}
          isActive={isEditingBigBlind}
          hasError={bigBlindError !== undefined}
          onPress={() => setIsEditingBigBlind(true)}
        />
      </Row>
      <ErrorMessage message={error?.userMessage} />
      <ChipScroller>
        {listBlindPresets(currency).map((preset) => {
          const label = formatStakes({ ...preset, currency });
          return (
            <Chip
              key={label}
              label={label}
              isSelected={label === formatStakes({ ...blinds, currency })}
              onPress={() => submitBlinds(preset)}
            />
          );
        })}
      </ChipScroller>
      <Keypad entry={isEditingBigBlind ? bigEntry : smallEntry} />
    </Sheet>
  );
}
