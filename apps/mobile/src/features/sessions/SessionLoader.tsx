import type { Session } from '@poker-journal/journal/sessions/session';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentType, ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useSessionQuery } from './queries.ts';

export interface SessionProps {
  session: Session;
}

interface SessionLoaderProps {
  /** Defaults to the sessionId parameter of the route. */
  sessionId?: string;
  Content: ComponentType<SessionProps>;
}

/** Renders Content with the session, or the loading or deleted state of its screen. */
export function SessionLoader({ sessionId, Content }: SessionLoaderProps): ReactNode {
  const router = useRouter();
  const parameters = useLocalSearchParams<{ sessionId: string }>();
  const session = useSessionQuery(sessionId ?? parameters.sessionId);
  if (session) return <Content key={session.id} session={session} />;

  return (
    <Screen header={<Header />}>
      {session === null && (
        <EmptyState
          icon={Trash}
          title="This session was deleted"
          message="You can bring it back, with its hands and notes."
        >
          <Button
            label="Open Recently deleted"
            variant="secondary"
            onPress={() => router.navigate('/recently-deleted')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
