import type { ClubMembership } from '@poker-journal/api/entitlements';
import { formatDeviceDate } from '@poker-journal/journal/time/format';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { IconBadge } from '../../ui/Icon.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';

export function ClubCard({ club }: { club: ClubMembership }): ReactNode {
  return (
    <Panel accessible>
      <Row gap="md">
        <IconBadge icon={UsersRound} color="info" size={44} />
        <Fill>
          <Text variant="headline">{club.name}</Text>
          <Text variant="caption" color="textSecondary">
            Club member since {formatDeviceDate(club.joinedAt)}
          </Text>
        </Fill>
      </Row>
    </Panel>
  );
}
