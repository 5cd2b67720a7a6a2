import { rescaleAmount } from '@poker-journal/journal/money';
import { toSessionInput } from '@poker-journal/journal/sessions/session';
import { updateSession } from '@poker-journal/storage/sessions/sessions';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { SessionLoader, type SessionProps } from '../sessions/SessionLoader.tsx';
import { SessionFields } from './SessionFields.tsx';
import { useSessionForm } from './useSessionForm.ts';

function EditSessionForm({ session }: SessionProps): ReactNode {
  const store = useStore();
  const closeScreen = useClose();
  const form = useSessionForm({
    initialInput: toSessionInput(session),
    source: session.source,
    saveInput: (_input, changes) => updateSession(store, session.id, changes),
    onSaved: closeScreen,
  });

  return (
    <Screen
      header={<Header title="Edit session" />}
      footer={<Button label="Save changes" onPress={form.submitForm} />}
    >
      <SessionFields
        form={form}
        rebuyTotal={rescaleAmount(session.rebuyTotal, session.currency, form.input.currency)}
        onSelectVenue={(venueName) => form.updateInput({ venueName })}
      />
    </Screen>
  );
}

export function EditSessionScreen(): ReactNode {
  return <SessionLoader Content={EditSessionForm} />;
}
