import { formatCards, type Card } from '@poker-journal/poker/cards';
import {
  listKnownCards,
  type CalculationDraft,
} from '@poker-journal/poker/equity/calculationDraft';
import { findExactCards, RANDOM_RANGE_NOTATION } from '@poker-journal/poker/ranges/notation';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/Button.tsx';
import { SegmentedControl } from '../../ui/controls/SegmentedControl.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard.ts';
import { TallSheet } from '../../ui/sheets/Sheet.tsx';
import { formatOpponentName } from './calculatorText.ts';
import { OpponentCardsEditor } from './cards/OpponentCardsEditor.tsx';
import { formatRangeSize, RangeEditor } from './range/RangeEditor.tsx';
import { createRangeInput, findRangeError, getNotation } from './range/rangeInput.ts';

const MODE_OPTIONS = [
  { value: false, label: 'Range' },
  { value: true, label: 'Exact cards' },
];

interface OpponentSheetProps {
  draft: CalculationDraft;
  opponentIndex: number;
  onSubmit: (opponentNotations: string[]) => void;
}

/** Edits what one opponent may hold: a range or two exact cards. */
export function OpponentSheet({ draft, opponentIndex, onSubmit }: OpponentSheetProps): ReactNode {
  const { opponentNotations } = draft;
  const initialNotation = opponentNotations[opponentIndex] ?? RANDOM_RANGE_NOTATION;
  const closeSheet = useClose();
  const initialCards = findExactCards(initialNotation) ?? [];
  const [cards, setCards] = useState<readonly Card[]>(initialCards);
  const [isExact, setIsExact] = useState(cards.length > 0);
  const [rangeInput, setRangeInput] = useState(() => createRangeInput(initialNotation));

  const knownCards = listKnownCards(draft, opponentIndex);
  const rangeError = findRangeError(rangeInput, knownCards);
  const isValid = isExact ? cards.length === 2 : rangeError === undefined;
  const [initialText] = useState(rangeInput.text);
  const releaseGuard = useDiscardGuard(
    rangeInput.text !== initialText || formatCards(cards) !== formatCards(initialCards),
  );

  function submitNotation({ isForAll }: { isForAll: boolean }): void {
    const notation = isExact ? formatCards(cards) : getNotation(rangeInput);
    onSubmit(
      opponentNotations.map((previous, index) =>
        isForAll || index === opponentIndex ? notation : previous,
      ),
    );
    releaseGuard();
    closeSheet();
  }

  return (
    <TallSheet
      title={formatOpponentName(opponentIndex, opponentNotations.length)}
      subtitle={isExact ? 'The two cards that they hold' : formatRangeSize(rangeInput)}
      toolbar={
        <SegmentedControl
          isOnSurface
          label="What they hold"
          options={MODE_OPTIONS}
          value={isExact}
          onChange={setIsExact}
        />
      }
      footer={
        <Row>
          {opponentNotations.length > 1 && !isExact && (
            <Button
              label="Use for all"
              variant="secondary"
              isDisabled={!isValid}
              onPress={() => submitNotation({ isForAll: true })}
              style={styles.button}
            />
          )}
          <Button
            label="Done"
            isDisabled={!isValid}
            onPress={() => submitNotation({ isForAll: false })}
            style={styles.button}
          />
        </Row>
      }
    >
      {isExact ? (
        <OpponentCardsEditor cards={cards} knownCards={knownCards} onChange={setCards} />
      ) : (
        <RangeEditor input={rangeInput} error={rangeError} setInput={setRangeInput} />
      )}
    </TallSheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
