import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { IllustrationPanel } from '../../ui/EmptyState.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Meter } from '../../ui/Meter.tsx';
import { Text } from '../../ui/Text.tsx';

const ROWS = [
  { weekday: 'SUN', result: 'Won', color: 'profit' },
  { weekday: 'THU', result: 'Lost', color: 'loss' },
  { weekday: 'TUE', result: 'Won', color: 'profit' },
] as const;

/** A miniature of the session list, without figures, for its empty state. */
export function SessionListIllustration(): ReactNode {
  return (
    <IllustrationPanel>
      {ROWS.map(({ weekday, result, color }) => (
        <Row key={weekday}>
          <Text variant="micro" color="textSecondary">
            {weekday}
          </Text>
          <Fill>
            <Meter end={1} color="border" />
          </Fill>
          <Badge label={result} color={color} />
        </Row>
      ))}
    </IllustrationPanel>
  );
}
