import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { createStyles, radius, spacing } from '../theme.ts';
import { Touchable } from './Touchable.tsx';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A secondary action. Tiles in a Row share its width equally. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon icon={icon} />
      <Text variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 70,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
}));
