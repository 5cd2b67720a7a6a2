import { formatMoney, formatSignedMoney } from '@poker-journal/journal/money';
import { isPaused } from '@poker-journal/journal/sessions/playTime';
import { buildStackSeries } from '@poker-journal/journal/sessions/stackSeries';
import { pauseSession, resumeSession } from '@poker-journal/storage/sessions/breaks';
import Layers from 'lucide-react-native/icons/layers';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { FeltPanel } from '../../ui/Panel.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { StatGrid } from '../../ui/StatGrid.tsx';
import { getProfitColor, spacing } from '../../ui/theme.ts';
import { useAction } from '../../ui/useAction.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { useSessionTimeFormatter } from '../sessions/sessionText.ts';
import { StackSheet } from '../timeline/StackSheet.tsx';
import { LiveBadge, SessionTimer } from './SessionTimer.tsx';

function PauseButton({ session }: SessionProps): ReactNode {
  const store = useStore();
  const { playHaptic } = useServices();
  const isOnBreak = isPaused(session);
  const toggleAction = useAction(async () => {
    await (isOnBreak ? resumeSession : pauseSession)(store, session.id);
    playHaptic('selection');
  });

  return isOnBreak ? (
    <Button
      size="small"
      style={styles.action}
      icon={Play}
      label="Resume"
      onPress={toggleAction.runOperation}
    />
  ) : (
    <Button
      size="small"
      style={styles.action}
      variant="secondary"
      icon={Pause}
      label="Pause"
      onPress={toggleAction.runOperation}
    />
  );
}

export function LivePanel({ session }: SessionProps): ReactNode {
  const openSheet = useOpenSheet();
  const formatTime = useSessionTimeFormatter(session);
  const { currency } = session;
  // The first point is the buy-in, which is not an observed stack.
  const runningProfit = buildStackSeries(session).slice(1).at(-1)?.profit ?? null;

  return (
    <FeltPanel>
      <View style={styles.timer}>
        <LiveBadge session={session} />
        <SessionTimer session={session} variant="display" />
      </View>
      <StatGrid
        columnCount={4}
        align="center"
        stats={[
          { label: 'In for', value: formatMoney(session.totalBuyIn ?? 0, currency) },
          { label: 'Rebuys', value: String(session.rebuyCount) },
          {
            label: 'Profit',
            value: runningProfit === null ? null : formatSignedMoney(runningProfit, currency),
            color: getProfitColor(runningProfit),
          },
          { label: 'Started', value: formatTime(session.startedAt) },
        ]}
      />
      <Row style={styles.actions}>
        <PauseButton session={session} />

        <Button
          size="small"
          style={styles.action}
          variant="secondary"
          icon={Layers}
          label="Update stack"
          onPress={() => openSheet(<StackSheet session={session} />)}
        />
      </Row>
    </FeltPanel>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  action: { flex: 1 },
  timer: { alignItems: 'center', gap: spacing.xs },
});
