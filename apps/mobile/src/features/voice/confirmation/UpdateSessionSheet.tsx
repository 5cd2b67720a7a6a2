import { formatMoney } from '@poker-journal/journal/money';
import type { Session } from '@poker-journal/journal/sessions/session';
import {
  adaptReviewForm,
  findReviewErrors,
  type ReviewForm,
} from '@poker-journal/journal/voice/reviewForm';
import { getSession } from '@poker-journal/storage/sessions/sessionDetail';
import { confirmVoiceReview, type VoiceReview } from '@poker-journal/storage/voice/voiceReviews';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../../data/store.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { ErrorMessage } from '../../../ui/ErrorMessage.tsx';
import { Fill } from '../../../ui/layout/Row.tsx';
import { useClose } from '../../../ui/layout/useClose.ts';
import { SheetRows, TallSheet } from '../../../ui/sheets/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useAction } from '../../../ui/useAction.ts';
import { buildListItems } from '../../sessionList/listItems.ts';
import { useSessionListQuery } from '../../sessionList/useSessionListQuery.ts';
import { SessionRow } from '../../sessions/SessionRow.tsx';
import { formatSessionTitle } from '../../sessions/sessionText.ts';
import { SessionComparison } from './SessionComparison.tsx';

function SessionPicker({ onSelect }: { onSelect: (sessionId: string) => void }): ReactNode {
  const { sessions = [], loadNextPage } = useSessionListQuery({});
  return (
    <TallSheet
      title="Which session?"
      subtitle="You’ll see the changes before they’re saved."
      isScrollable={false}
    >
      <Fill style={styles.list}>
        <FlashList
          data={buildListItems(sessions)}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          nestedScrollEnabled
          onEndReached={loadNextPage}
          renderItem={({ item }) =>
            item.type === 'month' ? (
              <Text role="heading" variant="caption" color="textSecondary" style={styles.month}>
                {item.key}
              </Text>
            ) : (
              <SessionRow session={item.session} onPress={() => onSelect(item.key)} />
            )
          }
        />
      </Fill>
    </TallSheet>
  );
}

function listUpdateNotes(session: Session, form: ReviewForm): string[] {
  const { status, rebuyTotal, currency } = session;
  return [
    status === 'live' && 'This ends your live session.',
    rebuyTotal > 0 &&
      `The total includes the ${formatMoney(rebuyTotal, currency)} of rebuys you already logged.`,
    currency !== form.currency &&
      `This session is in ${currency}, so your numbers are read as ${currency}.`,
  ].filter((note) => note !== false);
}

interface UpdateSessionSheetProps {
  review: VoiceReview;
  form: ReviewForm;
  /** Called after the sheet closes. */
  onSaved: (sessionId: string) => void;
}

/** Picks a session, then shows what form would change in it. Open it with size "tall". */
export function UpdateSessionSheet({ review, form, onSaved }: UpdateSessionSheetProps): ReactNode {
  const store = useStore();
  const closeSheet = useClose();
  const [update, setUpdate] = useState<{ session: Session; form: ReviewForm } | null>(null);

  const selectAction = useAction(async (sessionId: string) => {
    const session = await getSession(store, sessionId);
    setUpdate({ session, form: adaptReviewForm(form, session, review.createdAt) });
  });
  const saveAction = useAction(async (sessionId: string, adaptedForm: ReviewForm) => {
    await confirmVoiceReview(store, { draftId: review.id, form: adaptedForm, sessionId });
    closeSheet();
    onSaved(sessionId);
  });
  if (update === null) return <SessionPicker onSelect={selectAction.runOperation} />;

  const [error] = Object.values(findReviewErrors(update.form, update.session, store.getNow()));
  return (
    <TallSheet
      title="Update this session?"
      subtitle={formatSessionTitle(update.session)}
      footer={
        <>
          <ErrorMessage message={error?.userMessage} />
          {error ? (
            <Button label="Back to the form" onPress={closeSheet} />
          ) : (
            <Button
              label="Update session"
              onPress={() => saveAction.runOperation(update.session.id, update.form)}
            />
          )}
          <Button variant="secondary" label="Choose another" onPress={() => setUpdate(null)} />
        </>
      }
    >
      {listUpdateNotes(update.session, form).map((note) => (
        <Text key={note} variant="caption" color="info">
          {note}
        </Text>
      ))}
      <SheetRows>
        <SessionComparison {...update} />
      </SheetRows>
    </TallSheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  month: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
