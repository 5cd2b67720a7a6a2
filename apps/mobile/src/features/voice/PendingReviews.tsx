import { formatClockTime, formatMonthAndDay } from '@poker-journal/journal/time/format';
import { toDeviceLocalTime } from '@poker-journal/journal/time/localTime';
import { isWaitingForNetwork } from '@poker-journal/storage/requests/requestQueue';
import {
  listVoiceDrafts,
  VOICE_DRAFT_TABLES,
  type VoiceDraft,
} from '@poker-journal/storage/voice/voiceDrafts';
import { useRouter } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useStoreQuery } from '../../data/queries.ts';
import { useServices } from '../../services/services.ts';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow, type ListRowProps } from '../../ui/lists/ListRow.tsx';
import { joinParts } from '../sessions/sessionText.ts';

function describeDraft({
  request,
  extraction,
}: VoiceDraft): Pick<ListRowProps, 'title' | 'icon' | 'iconColor'> {
  if (extraction) return { title: 'Ready to confirm', icon: Mic, iconColor: 'accentText' };
  if (!request) return { title: 'Not finished yet', icon: Mic, iconColor: 'text' };
  if (request.status === 'failed')
    return { title: 'Failed. Tap to try again', icon: CircleAlert, iconColor: 'loss' };
  if (isWaitingForNetwork(request))
    return { title: 'Will run when online', icon: CloudOff, iconColor: 'info' };
  return { title: 'Picking out the details…', icon: AudioLines, iconColor: 'info' };
}

/** Home's list of the voice reviews that are not yet confirmed. */
export function PendingReviews(): ReactNode {
  const router = useRouter();
  const { uses24HourClock } = useServices();
  const drafts = useStoreQuery({
    key: ['voiceDrafts'],
    tables: VOICE_DRAFT_TABLES,
    readData: listVoiceDrafts,
  });

  return (
    <ListPanel>
      {drafts?.map((draft) => {
        const localTime = toDeviceLocalTime(draft.createdAt);
        const timeText = `${formatMonthAndDay(localTime)}, ${formatClockTime(localTime, uses24HourClock)}`;
        return (
          <ListRow
            {...describeDraft(draft)}
            key={draft.id}
            subtitle={joinParts('Voice review', timeText)}
            onPress={() => router.navigate(`/voice?draftId=${draft.id}`)}
          />
        );
      })}
    </ListPanel>
  );
}
