import { CONSENTED_PROVIDER } from '@poker-journal/storage/analyses/analysisPreferences';
import type { ReactNode } from 'react';
import { useLocalValue, useSaveLocalValue } from '../../../data/localValues.ts';
import { SwitchRow } from '../../../ui/lists/SwitchRow.tsx';
import { SheetRows } from '../../../ui/sheets/Sheet.tsx';
import { useProviderNameQuery } from '../queries.ts';

/** Asks for consent to the server's language model provider. Renders nothing if it has none. */
export function ProviderConsentRow(): ReactNode {
  const consentedProvider = useLocalValue(CONSENTED_PROVIDER);
  const saveConsent = useSaveLocalValue(CONSENTED_PROVIDER);
  const serverProvider = useProviderNameQuery();
  // Without an answer from the server, earlier consent can still be withdrawn.
  const providerName = serverProvider === undefined ? consentedProvider : serverProvider;
  if (!providerName) return null;

  return (
    <SheetRows>
      <SwitchRow
        title={`Let ${providerName} write it`}
        subtitle={`Shares the hands you analyse, their notes and your tags with ${providerName}, a third-party AI. Ratings stay the same.`}
        isOn={consentedProvider === providerName}
        onChange={(isOn) => saveConsent(isOn ? providerName : null)}
      />
    </SheetRows>
  );
}
