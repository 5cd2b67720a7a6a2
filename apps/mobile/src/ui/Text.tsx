import { preventSignBreaks } from '@poker-journal/journal/numberFormat';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  FONT_FAMILIES,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from './theme.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of variant. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  isTabular?: boolean;
}

/** Large variants scale less with the system text size, as the platforms' own text styles do. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  largeTitle: 1.3,
  title: 1.6,
  headline: 1.8,
  body: 2,
  caption: 2,
  micro: 1.4,
};

/** Keeps "−$136" on one line in text that has a space at which to wrap instead. */
function joinSignsToAmounts(children: ReactNode): ReactNode {
  const parts = Children.toArray(children);
  if (!parts.some((part) => typeof part === 'string' && part.includes(' '))) return children;
  return parts.map((part) => (typeof part === 'string' ? preventSignBreaks(part) : part));
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    >
      {joinSignsToAmounts(children)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
