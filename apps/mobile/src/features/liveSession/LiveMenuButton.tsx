import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/controls/Button.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { MenuSheet, type MenuItem } from '../../ui/sheets/MenuSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { useDeleteSession } from '../sessions/useDeleteSession.ts';

export function LiveMenuButton({ session }: SessionProps): ReactNode {
  const router = useRouter();
  const openSheet = useOpenSheet();
  const deleteSession = useDeleteSession(useClose());

  const items: MenuItem[] = [
    {
      icon: Pencil,
      title: 'Edit session',
      subtitle: 'Venue, stakes, buy-in and start time',
      onPress: () => router.navigate(`/session/${session.id}/edit`),
    },
    {
      icon: ArrowLeftRight,
      title: 'Change game',
      subtitle: 'Take your stack to another table',
      onPress: () => router.navigate(`/session/${session.id}/change-game`),
    },
    {
      icon: Trash,
      title: 'Discard session',
      subtitle: 'If you started it by mistake',
      isDestructive: true,
      onPress: () => deleteSession(session),
    },
  ];

  return (
    <IconButton
      icon={Ellipsis}
      label="More options"
      onPress={() => openSheet(<MenuSheet title="This session" items={items} />)}
    />
  );
}
