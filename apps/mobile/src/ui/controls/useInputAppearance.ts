import { Platform, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALES } from '../Text.tsx';
import { applyOpacity, useTheme } from '../theme.ts';

/** iOS makes the selection translucent by itself. Android draws selectionColor as given. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

/** Returns the props that apply the theme to a TextInput. */
export function useInputAppearance(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    keyboardAppearance: scheme,
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accentText,
    selectionColor: applyOpacity(colors.accentText, SELECTION_OPACITY),
    selectionHandleColor: colors.accentText,
    maxFontSizeMultiplier: MAX_FONT_SCALES.body,
  };
}
