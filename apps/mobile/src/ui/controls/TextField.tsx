import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { ErrorMessage } from '../ErrorMessage.tsx';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { createStyles, FONT_FAMILIES, radius, spacing } from '../theme.ts';
import { useInputAppearance } from './useInputAppearance.ts';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose title or icon already shows what it is. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const appearanceProps = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.errorBox]}
      >
        {icon && <Icon icon={icon} color="textSecondary" size={20} />}
        <TextInput
          {...appearanceProps}
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput]}
          {...props}
        />
      </View>
      <ErrorMessage message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  focusedBox: { borderColor: colors.accentText },
  errorBox: { borderColor: colors.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 112, maxHeight: 180, textAlignVertical: 'top' },
}));
