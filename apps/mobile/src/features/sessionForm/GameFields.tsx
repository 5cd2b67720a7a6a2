import type { Currency } from '@poker-journal/journal/currency';
import { MAX_GAME_NAME_LENGTH } from '@poker-journal/journal/limits';
import { changeSessionCurrency } from '@poker-journal/journal/sessions/currencyChange';
import { formatBlinds, GAME_PRESETS } from '@poker-journal/journal/sessions/game';
import Spade from 'lucide-react-native/icons/spade';
import type { ReactNode } from 'react';
import { FieldRow } from '../../ui/lists/FieldRow.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { useAction } from '../../ui/useAction.ts';
import { CurrencySheet } from '../currency/CurrencySheet.tsx';
import { BlindsSheet } from './BlindsSheet.tsx';
import { NameSheet } from './NameSheet.tsx';
import type { SessionFormProps } from './useSessionForm.ts';

export function GameField({ form }: SessionFormProps): ReactNode {
  const openSheet = useOpenSheet();
  const sheet = (
    <NameSheet
      title="Game"
      fieldLabel="Game name"
      placeholder="Pick one or type your own"
      icon={Spade}
      maxLength={MAX_GAME_NAME_LENGTH}
      suggestions={GAME_PRESETS}
      selectedName={form.input.game}
      onSelect={(game) => form.updateInput({ game })}
    />
  );
  return <FieldRow label="Game" value={form.input.game} onPress={() => openSheet(sheet, 'tall')} />;
}

export function BlindsField({ form }: SessionFormProps): ReactNode {
  const openSheet = useOpenSheet();
  const { input, updateInput, getError } = form;
  const sheet = (
    <BlindsSheet currency={input.currency} initialBlinds={input} onSubmit={updateInput} />
  );
  return (
    <FieldRow
      label="Blinds"
      value={formatBlinds(input)}
      error={getError('smallBlind') ?? getError('bigBlind')}
      onPress={() => openSheet(sheet)}
    />
  );
}

export function CurrencyField({ form }: SessionFormProps): ReactNode {
  const openSheet = useOpenSheet();
  const changeAction = useAction(async (currency: Currency) =>
    form.updateInput(changeSessionCurrency(form.input, currency)),
  );
  const sheet = (
    <CurrencySheet
      subtitle="Your numbers stay as you typed them."
      selectedCurrency={form.input.currency}
      onSelect={changeAction.runOperation}
    />
  );
  return <FieldRow label="Currency" value={form.input.currency} onPress={() => openSheet(sheet)} />;
}
