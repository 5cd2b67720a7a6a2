import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from '../../ui/Icon.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';

const BENEFITS = [
  {
    icon: TabletSmartphone,
    title: 'Phone and tablet',
    description: 'Log at the table, review on the sofa.',
  },
  {
    icon: Lock,
    title: 'Only you can read it',
    description: 'Encrypted with your own passphrase.',
  },
  {
    icon: ShieldCheck,
    title: 'Yours if you cancel',
    description: 'Sync stops. Everything on this device stays.',
  },
];

export function BenefitList(): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {BENEFITS.map(({ icon, title, description }, index) => (
        <Row key={title} accessible gap="md" style={[styles.row, index > 0 && styles.dividedRow]}>
          <IconBadge icon={icon} color="accentText" />
          <Fill>
            <Text weight="semibold">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </Fill>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: 10 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
