import { formatStartDate } from '@poker-journal/journal/sessions/session';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { useOpenRecorder } from '../hands/RecordHandControls.tsx';
import { useRecentSessionsQuery } from '../sessions/queries.ts';
import { formatSessionTitle } from '../sessions/sessionText.ts';

/**
 * Returns the function that opens the recorder for the live session, or asks for a recent one.
 * Returns null while there is no session.
 */
export function useRecordHand(): (() => void) | null {
  const openRecorder = useOpenRecorder();
  const openSheet = useOpenSheet();
  const sessions = useRecentSessionsQuery();
  if (!sessions || sessions.length === 0) return null;

  const liveSession = sessions.find(({ status }) => status === 'live');
  if (liveSession) return () => openRecorder(liveSession.id);

  const options = sessions.map((session) => ({
    value: session.id,
    label: formatSessionTitle(session),
    subtitle: formatStartDate(session),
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
