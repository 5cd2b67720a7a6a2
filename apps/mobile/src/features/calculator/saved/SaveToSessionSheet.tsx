import type { Currency } from '@poker-journal/journal/currency';
import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import type { Calculation } from '@poker-journal/poker/equity/calculation';
import { saveCalculation } from '@poker-journal/storage/calculations';
import { useRouter } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useStore } from '../../../data/store.ts';
import { useServices } from '../../../services/services.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { useClose } from '../../../ui/layout/useClose.ts';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { Sheet, SheetRows } from '../../../ui/sheets/Sheet.tsx';
import { useShowToast } from '../../../ui/Toast.tsx';
import { useAction } from '../../../ui/useAction.ts';
import { SessionRow } from '../../sessions/SessionRow.tsx';
import { formatSessionTitle } from '../../sessions/sessionText.ts';
import { useRecentSessionsQuery } from '../../sessions/queries.ts';

const TITLE = 'Save to session';

function NoSessionsSheet(): ReactNode {
  const router = useRouter();
  return (
    <Sheet
      title={TITLE}
      footer={<Button label="Start session" onPress={() => router.replace('/session/start')} />}
    >
      <EmptyState
        icon={NotebookPen}
        title="No sessions yet"
        message="Start one, then go back to the calculator. Your cards will still be there."
      />
    </Sheet>
  );
}

interface SaveToSessionSheetProps {
  calculation: Calculation;
  currency: Currency;
  /** Listed first, even if it is neither live nor recent. */
  firstSession: SessionSummary | undefined;
  onSaved: () => void;
}

export function SaveToSessionSheet({
  calculation,
  currency,
  firstSession,
  onSaved,
}: SaveToSessionSheetProps): ReactNode {
  const store = useStore();
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  const closeSheet = useClose();
  const targets = useRecentSessionsQuery();

  const saveAction = useAction(async (session: SessionSummary) => {
    await saveCalculation(store, { sessionId: session.id, calculation, currency });
    playHaptic('success');
    onSaved();
    closeSheet();
    showToast({ message: `Saved to ${formatSessionTitle(session)}` });
  });

  if (targets?.length === 0) return <NoSessionsSheet />;
  const otherSessions = targets?.filter(({ id }) => id !== firstSession?.id) ?? [];
  const sessions = firstSession ? [firstSession, ...otherSessions] : otherSessions;
  return (
    <Sheet title={TITLE} subtitle="It will show in that session’s timeline">
      <SheetRows>
        <ListPanel>
          {sessions.map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              // Neighbours at the table can see this sheet, so it shows no result.
              {...(session.status === 'ended' && { isAmountHidden: true, trailing: null })}
              onPress={() => saveAction.runOperation(session)}
            />
          ))}
        </ListPanel>
      </SheetRows>
    </Sheet>
  );
}
