import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Spade from 'lucide-react-native/icons/spade';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { Chip } from '../../ui/controls/Chip.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';

export function useOpenRecorder(): (sessionId: string) => void {
  const router = useRouter();
  return (sessionId) => router.navigate(`/session/${sessionId}/record-hand`);
}

export function RecordHandButton({ session }: SessionProps): ReactNode {
  const openRecorder = useOpenRecorder();
  return <Button icon={Spade} label="Record hand" onPress={() => openRecorder(session.id)} />;
}

export function AddHandChip({ session }: SessionProps): ReactNode {
  const openRecorder = useOpenRecorder();
  return (
    <Chip
      icon={Plus}
      label="Hand"
      accessibilityLabel="Add hand"
      color="accentText"
      onPress={() => openRecorder(session.id)}
    />
  );
}
