import { getLocalStartTime } from '@poker-journal/journal/sessions/session';
import { formatDate } from '@poker-journal/journal/time/format';
import {
  listSessions,
  SESSION_SUMMARY_TABLES,
} from '@poker-journal/storage/sessions/sessionSummaries';
import { useStoreQuery } from '../../data/queries.ts';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { useOpenRecorder } from '../hands/sessionHands.tsx';
import { formatSessionTitle } from '../sessions/sessionText.ts';

const RECENT_SESSION_COUNT = 5;

/**
 * Returns the function that opens the recorder for the live session, or asks for a recent one.
 * Returns null while there is no session.
 */
export function useRecordHand(): (() => void) | null {
  const openRecorder = useOpenRecorder();
  const openSheet = useOpenSheet();
  const sessions = useStoreQuery({
    key: ['handSessions'],
    tables: SESSION_SUMMARY_TABLES,
    readData: (store) => listSessions(store, {}, RECENT_SESSION_COUNT),
  });
  if (!sessions || sessions.length === 0) return null;

  const liveSession = sessions.find(({ status }) => status === 'live');
  if (liveSession) return () => openRecorder(liveSession.id);

  const options = sessions.map((session) => ({
    value: session.id,
    label: formatSessionTitle(session),
    subtitle: formatDate(getLocalStartTime(session)),
  }));
  return () =>
    openSheet(
      <OptionSheet
        title="Which session?"
        subtitle="For an older one, open it from Sessions."
        options={options}
        onSelect={openRecorder}
      />,
    );
}
