import { formatSignedMoney } from '@poker-journal/journal/money';
import { formatStartDate, type SessionSummary } from '@poker-journal/journal/sessions/session';
import {
  listDeletedSessions,
  recoverSession,
} from '@poker-journal/storage/sessions/deletedSessions';
import { SESSION_SUMMARY_TABLES } from '@poker-journal/storage/sessions/sessionSummaries';
import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStoreQuery } from '../../data/queries.ts';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { Chip } from '../../ui/controls/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ListPanelItem } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { useShowToast } from '../../ui/Toast.tsx';
import { useAction } from '../../ui/useAction.ts';
import { formatSessionTitle, joinParts } from '../sessions/sessionText.ts';

function DeletedSessionRow({ session }: { session: SessionSummary }): ReactNode {
  const store = useStore();
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  const { id, profit, currency } = session;
  const title = formatSessionTitle(session);

  const recoverAction = useAction(async () => {
    await recoverSession(store, id);
    playHaptic('success');
    showToast({ message: 'The session is back in your journal' });
  });

  return (
    <ListRow
      title={title}
      subtitle={joinParts(
        formatStartDate(session),
        profit === null ? 'Not ended' : formatSignedMoney(profit, currency),
      )}
      trailing={
        <Chip
          label="Recover"
          accessibilityLabel={`Recover ${title}`}
          color="accentText"
          onPress={recoverAction.runOperation}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen(): ReactNode {
  const sessions = useStoreQuery({
    key: ['deletedSessions'],
    tables: SESSION_SUMMARY_TABLES,
    readData: listDeletedSessions,
  });

  return (
    <Screen header={<Header title="Recently deleted" />} isScrollable={false}>
      {sessions?.length === 0 && (
        <EmptyState
          icon={Trash}
          title="Nothing deleted"
          message="Sessions you delete or discard wait here, so you can bring them back."
        />
      )}
      {sessions && sessions.length > 0 && (
        <FlashList
          data={sessions}
          keyExtractor={({ id }) => id}
          showsVerticalScrollIndicator={false}
          renderItem={({ item, index }) => (
            <ListPanelItem isFirst={index === 0} isLast={index === sessions.length - 1}>
              <DeletedSessionRow session={item} />
            </ListPanelItem>
          )}
        />
      )}
    </Screen>
  );
}
