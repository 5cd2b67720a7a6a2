import type { ReactNode } from 'react';
import { Touchable } from '../controls/Touchable.tsx';
import { FittedText } from '../FittedText.tsx';
import { Text } from '../Text.tsx';
import { createStyles, radius, spacing } from '../theme.ts';

interface AmountTileProps {
  label: string;
  displayText: string | null;
  /** Whether the keypad edits this tile. */
  isActive: boolean;
  hasError?: boolean;
  onPress: () => void;
}

/** One of several amounts that share a Keypad in a sheet. Tiles in a Row share its width. */
export function AmountTile({
  label,
  displayText,
  isActive,
  hasError = false,
  onPress,
}: AmountTileProps): ReactNode {
  const styles = useStyles();
  const textColor = displayText === null ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      label={`${label}, ${displayText ?? 'empty'}`}
      onPress={() => onPress()}
      style={[styles.tile, isActive && styles.activeTile, hasError && styles.errorTile]}
    >
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <FittedText variant="largeTitle" color={hasError ? 'loss' : textColor}>
        {displayText ?? '–'}
      </FittedText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  activeTile: { borderColor: colors.accentText },
  errorTile: { borderColor: colors.loss },
}));
