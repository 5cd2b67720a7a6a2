import { formatMoney } from '@poker-journal/journal/money';
import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../ui/controls/Touchable.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { FeltPanel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { LiveBadge, SessionTimer } from '../liveSession/SessionTimer.tsx';
import { StillPlayingNotice } from '../liveSession/StillPlayingNotice.tsx';
import type { SessionSelection } from '../sessionDetail/useSessionSelection.tsx';
import { useSessionQuery } from '../sessions/queries.ts';
import { formatSessionTitle, HIDDEN_AMOUNT } from '../sessions/sessionText.ts';

interface LiveSessionCardProps extends SessionSelection {
  sessionId: string;
  isAmountHidden: boolean;
}

function LiveSessionCard({
  sessionId,
  isAmountHidden,
  highlightedSessionId,
  onPressSession,
}: LiveSessionCardProps): ReactNode {
  const session = useSessionQuery(sessionId);
  if (!session) return null;

  const isInDetailPane = sessionId === highlightedSessionId;
  const totalBuyInText = formatMoney(session.totalBuyIn ?? 0, session.currency);
  return (
    <>
      <Touchable label={undefined} onPress={() => onPressSession(sessionId)}>
        <FeltPanel>
          <Row>
            <View role="img" aria-label="Live session">
              <LiveBadge session={session} />
            </View>
            <Fill>
              <Text weight="semibold" numberOfLines={1}>
                {formatSessionTitle(session)}
              </Text>
            </Fill>
            <Icon icon={ChevronRight} size={20} />
          </Row>
          <Row gap="lg">
            <SessionTimer session={session} variant="largeTitle" />
            <Fill>
              <Text variant="caption" color="textSecondary" align="right">
                In for
              </Text>
              <FittedText variant="headline" align="right">
                {isAmountHidden ? HIDDEN_AMOUNT : totalBuyInText}
              </FittedText>
            </Fill>
          </Row>
        </FeltPanel>
      </Touchable>
      {!isInDetailPane && <StillPlayingNotice session={session} />}
    </>
  );
}

interface LiveSessionCardsProps extends SessionSelection {
  sessions: SessionSummary[];
  areAmountsHidden: boolean;
}

export function LiveSessionCards({
  sessions,
  areAmountsHidden,
  ...sessionSelection
}: LiveSessionCardsProps): ReactNode {
  return (
    <>
      {sessions.length > 1 && (
        <Notice
          icon={TabletSmartphone}
          color="accentText"
          title="More than one session is live"
          message="They were started on different devices. Open the one you aren’t playing and end or discard it."
        />
      )}
      {sessions.map(({ id }) => (
        <LiveSessionCard
          {...sessionSelection}
          key={id}
          sessionId={id}
          isAmountHidden={areAmountsHidden}
        />
      ))}
    </>
  );
}
