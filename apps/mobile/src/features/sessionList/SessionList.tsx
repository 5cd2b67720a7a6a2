import { formatSignedMoney } from '@poker-journal/journal/money';
import { sumProfitByCurrency } from '@poker-journal/journal/sessions/profit';
import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout/Row.tsx';
import { ListPanelItem } from '../../ui/lists/ListPanel.tsx';
import { SwipeToDelete } from '../../ui/lists/SwipeToDelete.tsx';
import { Text } from '../../ui/Text.tsx';
import { getProfitColor, spacing } from '../../ui/theme.ts';
import type { SessionSelection } from '../sessionDetail/useSessionSelection.tsx';
import { SessionRow } from '../sessions/SessionRow.tsx';
import { getVenueName } from '../sessions/sessionText.ts';
import { useDeleteSession } from '../sessions/useDeleteSession.ts';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl.tsx';
import { buildListItems, type MonthItem } from './listItems.ts';

function MonthHeader({ month }: { month: MonthItem }): ReactNode {
  return (
    <Row gap="md" style={styles.monthHeader}>
      <Text role="heading" variant="headline" style={styles.monthTitle}>
        {month.key}
      </Text>
      {[...sumProfitByCurrency(month.sessions)].map(([currency, profit]) => (
        <Text key={currency} weight="semibold" color={getProfitColor(profit)}>
          {formatSignedMoney(profit, currency)}
        </Text>
      ))}
    </Row>
  );
}

interface SessionListProps
  extends SessionSelection, Pick<FlashListProps<unknown>, 'onEndReached' | 'ListHeaderComponent'> {
  /** Latest first. */
  sessions: readonly SessionSummary[];
}

/** A virtualized list of sessions by month. Its Screen must set isScrollable to false. */
export function SessionList({
  sessions,
  highlightedSessionId,
  onPressSession,
  ...listProps
}: SessionListProps): ReactNode {
  const deleteSession = useDeleteSession();
  const refreshControl = useSyncRefreshControl();
  const items = useMemo(() => buildListItems(sessions), [sessions]);

  return (
    <FlashList
      {...listProps}
      data={items}
      refreshControl={refreshControl}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        item.type === 'month' ? (
          <MonthHeader month={item} />
        ) : (
          <ListPanelItem isFirst={item.isFirst} isLast={item.isLast}>
            <SwipeToDelete
              itemId={item.key}
              label={`Delete session at ${getVenueName(item.session)}`}
              onDelete={() => deleteSession(item.session)}
              onPress={() => onPressSession(item.key)}
              renderRow={(rowProps) => (
                <SessionRow
                  {...rowProps}
                  session={item.session}
                  isHighlighted={item.key === highlightedSessionId}
                />
              )}
            />
          </ListPanelItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  monthHeader: {
    flexWrap: 'wrap',
    rowGap: 0,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  monthTitle: { flexGrow: 1 },
});
