import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALES, Text, type TextProps } from './Text.tsx';
import { typography } from './theme.ts';

interface FittedTextProps extends Omit<TextProps, 'style'> {
  children: string;
}

/** Returns an upper bound of the character's width in Inter Bold, in em. */
function estimateCharacterWidth(character: string): number {
  if (/[\s.,:/]/.test(character)) return 0.36;
  return /[₩%MWmw]/.test(character) ? 1.04 : 0.69;
}

/**
 * One line, such as an amount, that shrinks to the width of its parent. Unlike with
 * adjustsFontSizeToFit, the line keeps its height, so neighbours stay aligned.
 */
export function FittedText({ children, variant = 'body', ...props }: FittedTextProps): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES[variant]);
  const { fontSize, letterSpacing } = typography[variant];
  const textWidth = [...children].reduce(
    (width, character) => width + estimateCharacterWidth(character) * fontSize * fontScale,
    0,
  );
  const scale = availableWidth > 0 ? Math.min(1, availableWidth / textWidth) : 1;

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <Text
        {...props}
        variant={variant}
        numberOfLines={1}
        style={{ fontSize: fontSize * scale, letterSpacing: letterSpacing * scale }}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
