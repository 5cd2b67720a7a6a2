import type { SessionInput } from '@poker-journal/journal/sessions/session';
import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { SessionFields } from './SessionFields.tsx';
import { useNewSessionInput } from './useNewSessionInput.ts';
import { useSessionForm } from './useSessionForm.ts';
import { useRestoreVenue } from './VenueField.tsx';

const HEADER = <Header title="Past session" />;

function PastSessionForm({ initialInput }: { initialInput: SessionInput }): ReactNode {
  const store = useStore();
  const router = useRouter();
  const form = useSessionForm({
    initialInput,
    source: 'manual',
    saveInput: (input) => addPastSession(store, input),
    onSaved: (sessionId) => router.replace(`/session/${sessionId}`),
  });
  const restoreVenue = useRestoreVenue(form);

  return (
    <Screen header={HEADER} footer={<Button label="Save session" onPress={form.submitForm} />}>
      <SessionFields form={form} rebuyTotal={0} onSelectVenue={restoreVenue} />
    </Screen>
  );
}

export function PastSessionScreen(): ReactNode {
  const initialInput = useNewSessionInput();
  if (!initialInput) return <Screen header={HEADER} />;
  return <PastSessionForm initialInput={initialInput} />;
}
