import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, TextButton } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { StackChart } from '../sessions/StackChart.tsx';
import { useDeleteSession } from '../sessions/useDeleteSession.ts';
import { SessionVoiceReviews } from '../voice/SessionVoiceReviews.tsx';
import { SessionHeadline } from './SessionHeadline.tsx';
import { SessionNotes } from './SessionNotes.tsx';
import { SessionStats } from './SessionStats.tsx';
import { SessionTags } from './SessionTags.tsx';
import { SessionTimeline } from './SessionTimeline.tsx';

export function SessionDetailScreen({ session }: SessionProps): ReactNode {
  const router = useRouter();
  const deleteSession = useDeleteSession(useClose());
  const editButton = (
    <TextButton
      label="Edit"
      variant="headline"
      onPress={() => router.navigate(`/session/${session.id}/edit`)}
    />
  );

  return (
    <Screen header={<Header title="Session" trailing={editButton} />}>
      <SessionHeadline session={session} />
      <StackChart session={session} />
      <SessionStats session={session} />
      <SessionTags session={session} />
      <SessionVoiceReviews sessionId={session.id} />
      <SessionNotes session={session} />
      <SessionTimeline session={session} />
      <Button
        variant="destructive"
        icon={Trash}
        label="Delete session"
        onPress={() => deleteSession(session)}
      />
    </Screen>
  );
}
