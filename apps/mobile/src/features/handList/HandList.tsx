import type { DraftRecord } from '@poker-journal/storage/hands/drafts';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import { formatStartDate, type SessionSummary } from '@poker-journal/journal/sessions/session';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout/Row.tsx';
import { ListPanelItem } from '../../ui/lists/ListPanel.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { DraftList } from '../hands/DraftList.tsx';
import { getVenueName } from '../sessions/sessionText.ts';
import { HandListRow } from './HandListRow.tsx';

function SessionHeader({ session }: { session: SessionSummary }): ReactNode {
  return (
    <Row style={styles.sessionHeader}>
      <Text role="heading" variant="headline" numberOfLines={1} style={styles.venue}>
        {getVenueName(session)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatStartDate(session)}
      </Text>
    </Row>
  );
}

interface HandListProps {
  /** The hands of one session are adjacent. */
  hands: HandRecord[];
  drafts: DraftRecord[];
  highlightedHandId?: string;
  onPressHand: (handId: string) => void;
  onEndReached: () => void;
}

/** Drafts, then a virtualized list of hands by session. */
export function HandList({
  hands,
  drafts,
  highlightedHandId,
  onPressHand,
  onEndReached,
}: HandListProps): ReactNode {
  return (
    <FlashList
      data={hands}
      keyExtractor={({ id }) => id}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<DraftList drafts={drafts} isSessionShown />}
      ListHeaderComponentStyle={drafts.length > 0 && styles.drafts}
      renderItem={({ item, index }) => {
        const isFirst = hands[index - 1]?.session.id !== item.session.id;
        const isLast = hands[index + 1]?.session.id !== item.session.id;
        return (
          <>
            {isFirst && <SessionHeader session={item.session} />}
            <ListPanelItem isFirst={isFirst} isLast={isLast}>
              <HandListRow
                record={item}
                isHighlighted={item.id === highlightedHandId}
                onPress={() => onPressHand(item.id)}
              />
            </ListPanelItem>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  drafts: { paddingTop: spacing.md },
  sessionHeader: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  venue: { flex: 1 },
});
