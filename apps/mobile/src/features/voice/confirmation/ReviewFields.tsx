import { formatMoney, formatSignedMoney } from '@poker-journal/journal/money';
import { getTag } from '@poker-journal/journal/tags/catalogue';
import { buildReviewedSession } from '@poker-journal/journal/voice/reviewForm';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountSheet } from '../../../ui/amounts/AmountSheet.tsx';
import { Chip, ChipGroup } from '../../../ui/controls/Chip.tsx';
import { FieldRow } from '../../../ui/lists/FieldRow.tsx';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../../ui/Text.tsx';
import { getProfitColor, spacing } from '../../../ui/theme.ts';
import { AmountField } from '../../sessionForm/AmountFields.tsx';
import { BlindsField, CurrencyField, GameField } from '../../sessionForm/GameFields.tsx';
import { EndedTimeFields } from '../../sessionForm/TimeFields.tsx';
import { VenueField } from '../../sessionForm/VenueField.tsx';
import { TagSelectionSheet } from '../../tags/TagPickerSheet.tsx';
import type { ReviewFormState } from './useReviewForm.ts';

interface ReviewFormProps {
  form: ReviewFormState;
}

function ProfitField({ form: { input, updateInput, getError } }: ReviewFormProps): ReactNode {
  const openSheet = useOpenSheet();
  const sheet = (
    <AmountSheet
      isSigned
      title="Profit"
      currency={input.currency}
      initialAmount={input.profit}
      onSubmit={(profit) => updateInput({ profit })}
    />
  );
  return (
    <FieldRow
      label="Profit"
      value={input.profit === null ? null : formatSignedMoney(input.profit, input.currency)}
      color={getProfitColor(input.profit)}
      error={getError('profit')}
      onPress={() => openSheet(sheet)}
    />
  );
}

function DerivedCashOut({ form: { input } }: ReviewFormProps): ReactNode {
  const { cashOut } = buildReviewedSession(input, null);
  const hasCashOut = cashOut !== null && cashOut >= 0;
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      Buy-in includes rebuys.
      {hasCashOut && ` You cashed out ${formatMoney(cashOut, input.currency)}.`}
    </Text>
  );
}

function TendencyChips({ form: { input, updateInput } }: ReviewFormProps): ReactNode {
  const openSheet = useOpenSheet();
  const sheet = (
    <TagSelectionSheet
      title="How did you play?"
      initialTagIds={input.tagIds}
      onChange={(tagIds) => updateInput({ tagIds })}
    />
  );
  return (
    <ChipGroup>
      {input.tagIds.map(getTag).map(({ id, label }) => (
        <Chip
          key={id}
          isSelected
          label={label}
          accessibilityLabel={`Remove ${label}`}
          trailingIcon={X}
          onPress={() => updateInput({ tagIds: input.tagIds.filter((tagId) => tagId !== id) })}
        />
      ))}
      <Chip
        icon={Plus}
        label="Tag"
        accessibilityLabel="Add tag"
        color="accentText"
        onPress={() => openSheet(sheet, 'tall')}
      />
    </ChipGroup>
  );
}

export function ReviewFields({ form }: ReviewFormProps): ReactNode {
  return (
    <>
      <ListPanel>
        <VenueField form={form} onSelect={(venueName) => form.updateInput({ venueName })} />
        <BlindsField form={form} />
        <AmountField form={form} field="buyIn" label="Buy-in" />
        <ProfitField form={form} />
      </ListPanel>
      <DerivedCashOut form={form} />
      <TendencyChips form={form} />
      <EndedTimeFields form={form} />
      <ListPanel>
        <GameField form={form} />
        <CurrencyField form={form} />
      </ListPanel>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg },
});
