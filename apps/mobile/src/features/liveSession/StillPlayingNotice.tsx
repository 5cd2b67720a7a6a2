import { INACTIVITY_THRESHOLD_MS } from '@poker-journal/journal/sessions/playTime';
import { formatDuration, MINUTE_MS } from '@poker-journal/journal/time/duration';
import { readLastActivityTime, recordActivity } from '@poker-journal/storage/sessions/activity';
import { useRouter } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useStoreQuery } from '../../data/queries.ts';
import { useStore } from '../../data/store.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { useAction } from '../../ui/useAction.ts';
import { useNow } from '../../ui/useNow.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { useSessionTimeFormatter } from '../sessions/sessionText.ts';
import { SessionTimeSheet } from '../sessions/SessionTimeRow.tsx';

export function StillPlayingNotice({ session }: SessionProps): ReactNode {
  const store = useStore();
  const router = useRouter();
  const openSheet = useOpenSheet();
  const now = useNow(MINUTE_MS);
  const formatTime = useSessionTimeFormatter(session);
  const continueAction = useAction(() => recordActivity(store, session.id));
  const lastActivityTime = useStoreQuery({
    key: ['lastActivityTime', session.id],
    tables: ['sessions'],
    readData: (reader) => readLastActivityTime(reader, session.id),
  });
  if (!lastActivityTime || now - lastActivityTime < INACTIVITY_THRESHOLD_MS) return null;

  const endTimeSheet = (
    <SessionTimeSheet
      title="When did you leave?"
      session={session}
      initialInstant={lastActivityTime}
      onChange={(endedAt) => router.navigate(`/session/${session.id}/end?endedAt=${endedAt}`)}
    />
  );

  return (
    <Notice
      icon={AlarmClock}
      color="accentText"
      title="Still playing?"
      message={`Last entry at ${formatTime(lastActivityTime)}, ${formatDuration(now - lastActivityTime)} ago.`}
    >
      <Row>
        <Fill>
          <Button
            size="small"
            variant="secondary"
            label="Yes, I am"
            onPress={continueAction.runOperation}
          />
        </Fill>
        <Fill>
          <Button size="small" label="I left earlier" onPress={() => openSheet(endTimeSheet)} />
        </Fill>
      </Row>
    </Notice>
  );
}
