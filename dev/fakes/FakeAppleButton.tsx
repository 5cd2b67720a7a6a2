import type { AppleButtonProps } from '@poker-journal/mobile/services/account.ts';
import { Touchable } from '@poker-journal/mobile/ui/controls/Touchable.tsx';
import { Text } from '@poker-journal/mobile/ui/Text.tsx';
import { createStyles, radius } from '@poker-journal/mobile/ui/theme.ts';
import type { ReactNode } from 'react';

const LABEL = 'Sign in with Apple';

export function FakeAppleButton({ onPress }: AppleButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={LABEL} onPress={() => onPress()} style={styles.button}>
      <Text variant="headline" color="background">
        {LABEL}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 54,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
}));
