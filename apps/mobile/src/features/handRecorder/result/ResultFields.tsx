import { formatMoney, formatSignedMoney } from '@poker-journal/journal/money';
import { getTag } from '@poker-journal/journal/tags/catalogue';
import type { Settlement } from '@poker-journal/poker/hand/settlement';
import type { ReactNode } from 'react';
import { AmountSheet } from '../../../ui/amounts/AmountSheet.tsx';
import { FieldRow } from '../../../ui/lists/FieldRow.tsx';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { TagSelectionSheet } from '../../tags/TagPickerSheet.tsx';
import { DraftAmountField } from '../DraftAmountField.tsx';
import type { StepProps } from '../useRecorder.ts';

type ResultFieldsProps = StepProps & Pick<Settlement, 'pots' | 'heroResult'>;

export function ResultFields({ recorder, pots, heroResult }: ResultFieldsProps): ReactNode {
  const openSheet = useOpenSheet();
  const { draft, changeDraft } = recorder;
  const { currency } = recorder.format;
  const { typedResult } = draft;
  const potTotal = pots.reduce((total, pot) => total + pot.amount, 0);

  const resultSheet = (
    <AmountSheet
      isSigned
      title="Your result"
      subtitle="How much your stack went up or down"
      currency={currency}
      initialAmount={typedResult ?? heroResult}
      onSubmit={(amount) => changeDraft({ ...draft, typedResult: amount })}
      onClear={
        typedResult === null ? undefined : () => changeDraft({ ...draft, typedResult: null })
      }
    />
  );
  const tagSheet = (
    <TagSelectionSheet
      title="How were you playing?"
      initialTagIds={draft.tagIds}
      onChange={(tagIds) => changeDraft({ ...draft, tagIds })}
    />
  );

  return (
    <ListPanel>
      <FieldRow
        label="Your result"
        value={typedResult === null ? null : formatSignedMoney(typedResult, currency)}
        placeholder={heroResult === null ? 'Type it' : 'Type it instead'}
        onPress={() => openSheet(resultSheet)}
      />
      {(pots.length > 0 || draft.rake > 0) && (
        <DraftAmountField
          isOptional
          label="Rake"
          amount={draft.rake}
          currency={currency}
          findError={(rake) =>
            rake > potTotal
              ? `The rake can’t be more than the pot of ${formatMoney(potTotal, currency)}.`
              : undefined
          }
          onChange={(rake) => changeDraft({ ...draft, rake })}
        />
      )}
      <FieldRow
        label="Tags"
        value={draft.tagIds.map((tagId) => getTag(tagId).label).join(', ')}
        onPress={() => openSheet(tagSheet, 'tall')}
      />
    </ListPanel>
  );
}
