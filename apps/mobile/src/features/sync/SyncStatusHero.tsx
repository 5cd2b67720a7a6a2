import { formatCount } from '@poker-journal/journal/numberFormat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournalCounts } from '../../data/journalCounts.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconBadge } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { ProgressBar } from '../../ui/Meter.tsx';
import { Text } from '../../ui/Text.tsx';
import { radius, spacing, useTheme, type ColorName } from '../../ui/theme.ts';
import { formatSyncDetail, STATE_DESCRIPTIONS, UNLINKED_MESSAGE } from './syncText.ts';
import type { SyncSummary } from './useSync.ts';
import { useVaultOwnership } from './useVaultOwnership.ts';

const DOT_OPACITIES = [0.35, 0.8, 0.35];

function DottedLine({ color }: { color: ColorName }): ReactNode {
  const backgroundColor = useTheme().colors[color];
  return DOT_OPACITIES.map((opacity, index) => (
    <View key={index} style={[styles.dot, { backgroundColor, opacity }]} />
  ));
}

function JournalCountBadges(): ReactNode {
  const counts = useJournalCounts();
  if (!counts) return null;
  return (
    <>
      <Badge label={formatCount(counts.sessionCount, 'session')} color="text" />
      <Badge label={formatCount(counts.handCount, 'hand')} color="text" />
    </>
  );
}

export function SyncStatusHero({ summary }: { summary: SyncSummary }): ReactNode {
  const { icon, color, title, message } = STATE_DESCRIPTIONS[summary.state];
  const detail = formatSyncDetail(summary);
  const ownership = useVaultOwnership();
  return (
    <View style={styles.hero}>
      <Row style={styles.diagram}>
        <IconBadge icon={Smartphone} color="textSecondary" size={52} />
        <DottedLine color={color} />
        <IconBadge icon={icon} color={color} size={88} />
        <DottedLine color={color} />
        <IconBadge icon={Tablet} color="textSecondary" size={52} />
      </Row>
      <Text role="heading" variant="largeTitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.column}>
        {summary.state === 'off' && ownership === 'unlinked' ? UNLINKED_MESSAGE : message}
      </Text>
      {summary.progress && (
        <View style={styles.column}>
          <ProgressBar label="Sync progress" fraction={summary.progress.fraction} />
        </View>
      )}
      <Row style={styles.badges}>
        {detail === undefined ? <JournalCountBadges /> : <Badge label={detail} color="text" />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  diagram: { marginBottom: spacing.md },
  badges: { minHeight: spacing.xxl },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  column: { width: '100%', maxWidth: 320 },
});
