import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /**
   * The accessibility label. It must contain the visible text in order, for voice control.
   * Undefined names the control by its content.
   */
  label: string | undefined;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  isDisabled = false,
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
