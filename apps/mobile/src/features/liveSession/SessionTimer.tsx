import { calculatePlayTime, isPaused } from '@poker-journal/journal/sessions/playTime';
import { formatTimer, SECOND_MS } from '@poker-journal/journal/time/duration';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { Text } from '../../ui/Text.tsx';
import type { TextVariant } from '../../ui/theme.ts';
import { useNow } from '../../ui/useNow.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';

/** Derived from stored times. Only this component re-renders each second. */
export function SessionTimer({
  session,
  variant,
}: SessionProps & { variant: TextVariant }): ReactNode {
  const playTimeMs = calculatePlayTime(session.startedAt, useNow(SECOND_MS), session.breaks);
  return (
    <Text
      role="timer"
      variant={variant}
      color={isPaused(session) ? 'textSecondary' : 'text'}
      isTabular
    >
      {formatTimer(playTimeMs)}
    </Text>
  );
}

export function LiveBadge({ session }: SessionProps): ReactNode {
  return isPaused(session) ? (
    <Badge label="On a break" color="text" />
  ) : (
    <Badge label="Live" color="profit" hasDot />
  );
}
