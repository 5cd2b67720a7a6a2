import type { ReactNode } from 'react';
import { Touchable } from '../../../ui/controls/Touchable.tsx';
import { FittedText } from '../../../ui/FittedText.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, radius, spacing } from '../../../ui/theme.ts';

export const PRESET_HEIGHT = 46;

/** Unlike a Button's, its label shrinks to fit, since it can hold a long amount. */
export function ActionButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.button, styles.action]}>
      <FittedText variant="headline" align="center">
        {label}
      </FittedText>
    </Touchable>
  );
}

interface PresetButtonProps {
  caption: string;
  amountText: string;
  /** "Bet" or "Raise to", for screen readers. */
  actionText: string;
  onPress: () => void;
}

export function PresetButton({
  caption,
  amountText,
  actionText,
  onPress,
}: PresetButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={`${actionText} ${amountText}, ${caption}`}
      onPress={() => onPress()}
      style={[styles.button, styles.preset]}
    >
      <FittedText weight="semibold" color="accentText" align="center">
        {amountText}
      </FittedText>
      <Text variant="micro" color="textSecondary" align="center">
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { flex: 1, justifyContent: 'center', padding: spacing.xs },
  action: { minHeight: 56, borderRadius: radius.control, backgroundColor: colors.surfaceRaised },
  preset: { minHeight: PRESET_HEIGHT, borderRadius: radius.small, backgroundColor: colors.surface },
}));
