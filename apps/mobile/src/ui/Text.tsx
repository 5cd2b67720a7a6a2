import { preventSignBreaks } from '@poker-journal/journal/numberFormat';
import { Children, type ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  StyleSheet,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { ChangeAnnouncer } from './ChangeAnnouncer.tsx';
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

function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  const { fontSize = 0, lineHeight = 0, letterSpacing = 0 } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    {
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      letterSpacing: letterSpacing * scale,
    },
  ];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = [
    typography[variant],
    { color: colors[color], textAlign: align },
    weight && { fontFamily: FONT_FAMILIES[weight] },
    isTabular && styles.tabular,
    style,
  ];
  const maxScale = maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant];
  // Android applies maxFontSizeMultiplier to fontSize, but not to lineHeight or letterSpacing.
  const isScaledByStyle =
    Platform.OS === 'android' && allowFontScaling && PixelRatio.getFontScale() > maxScale;

  // NativeText ignores aria-live on both phones.
  return (
    <>
      <NativeText
        allowFontScaling={allowFontScaling && !isScaledByStyle}
        maxFontSizeMultiplier={maxScale}
        style={isScaledByStyle ? scaleTextStyle(textStyle, maxScale) : textStyle}
        {...props}
      >
        {joinSignsToAmounts(children)}
      </NativeText>
      {props['aria-live'] === 'polite' && (
        <ChangeAnnouncer text={Children.toArray(children).join('')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
