import {
  isWaitingForNetwork,
  retryRequest,
  type FailureReason,
  type RequestState,
} from '@poker-journal/storage/requests/requestQueue';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSyncExternalStore, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { useAction } from '../../ui/useAction.ts';

const OFFLINE_MESSAGE = 'It’s saved, and starts by itself when you’re back online.';

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  network: 'We can’t reach the server. It’s saved, and we’ll keep trying.',
  timeout: 'The server took too long to answer. Check your signal, then try again.',
  rateLimited: 'That’s a lot of requests in a short time. Wait a while, then try again.',
  serverError: 'The server is having trouble. Try again in a few minutes.',
  rejected: 'The server couldn’t accept this. Update the app, then try again.',
  invalidResponse: 'The answer couldn’t be read. Check your connection, then try again.',
  unexpected: 'It couldn’t be saved. Check that your phone has free storage, then try again.',
};

interface RequestStatusNoticeProps {
  request: RequestState & { id: string };
  runningTitle: string;
  runningMessage: string;
  failedTitle: string;
}

/** Explains a request that is running, waiting for the network or failed. */
export function RequestStatusNotice({
  request,
  runningTitle,
  runningMessage,
  failedTitle,
}: RequestStatusNoticeProps): ReactNode {
  const store = useStore();
  const { colors } = useTheme();
  const { network } = useServices();
  const isOnline = useSyncExternalStore(network.subscribeToConnectivity, network.isOnline);
  const retryAction = useAction(() => retryRequest(store, request.id));

  if (isWaitingForNetwork(request)) {
    const message = isOnline ? FAILURE_MESSAGES.network : OFFLINE_MESSAGE;
    return <Notice icon={CloudOff} color="info" title="Will run when online" message={message} />;
  }
  if (request.failureReason !== null) {
    const message = FAILURE_MESSAGES[request.failureReason];
    return (
      <Notice icon={CircleAlert} color="loss" title={failedTitle} message={message}>
        <Button label="Try again" size="small" onPress={retryAction.runOperation} />
      </Notice>
    );
  }
  return (
    <Panel>
      <Row gap="md">
        <ActivityIndicator
          aria-label="In progress"
          color={colors.accentText}
          style={styles.spinner}
        />
        <Fill style={styles.text}>
          <Text weight="semibold">{runningTitle}</Text>
          <Text variant="caption" color="textSecondary">
            {runningMessage}
          </Text>
        </Fill>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  spinner: { width: 36, height: 36 },
  text: { gap: 2 },
});
