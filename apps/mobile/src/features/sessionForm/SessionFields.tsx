import type { ReactNode } from 'react';
import { TextField } from '../../ui/controls/TextField.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { AmountField, ProfitPreview } from './AmountFields.tsx';
import { BlindsField, CurrencyField, GameField } from './GameFields.tsx';
import { EndedTimeFields, LiveStartField } from './TimeFields.tsx';
import type { SessionFormProps } from './useSessionForm.ts';
import { VenueField } from './VenueField.tsx';

export const NOTES_PLACEHOLDER = 'How the game was, what you would do differently';

interface SessionFieldsProps extends SessionFormProps {
  rebuyTotal: number;
  onSelectVenue: (venueName: string) => void;
}

/** Every field of a session, for adding a past one or editing one. */
export function SessionFields({ form, rebuyTotal, onSelectVenue }: SessionFieldsProps): ReactNode {
  const { status, importedProfit, notes } = form.input;
  const isEnded = status === 'ended';
  return (
    <>
      {isEnded && <ProfitPreview form={form} rebuyTotal={rebuyTotal} />}
      <ListPanel>
        <VenueField form={form} onSelect={onSelectVenue} />
        <GameField form={form} />
        <BlindsField form={form} />
        <CurrencyField form={form} />
      </ListPanel>
      <ListPanel>
        <AmountField form={form} field="buyIn" label="Buy-in" />
        {isEnded && <AmountField form={form} field="cashOut" label="Cash-out" />}
        {importedProfit !== null && (
          <AmountField form={form} field="importedProfit" label="Imported profit" />
        )}
        {!isEnded && <LiveStartField form={form} />}
      </ListPanel>
      {isEnded && <EndedTimeFields form={form} />}
      <TextField
        multiline
        label="Notes"
        placeholder={NOTES_PLACEHOLDER}
        value={notes}
        error={form.getError('notes')}
        onChangeText={(text) => form.updateInput({ notes: text })}
      />
    </>
  );
}
