import { preventSignBreaks } from '@poker-journal/journal/numberFormat';
import { SUIT_NAMES, SUIT_SYMBOLS } from '@poker-journal/poker/cardNames';
import { SUITS, type Suit } from '@poker-journal/poker/cards';
import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardAppearanceContext } from '../../../ui/cards/cardAppearance.ts';
import { SuitIcon } from '../../../ui/cards/SuitIcon.tsx';
import { MAX_FONT_SCALES, Text } from '../../../ui/Text.tsx';
import { useTheme, type ColorName } from '../../../ui/theme.ts';

const SUIT_ICON_SIZE = 11;
const SUIT_SYMBOL_PATTERN = /([♣♦♥♠])/;
const SUITS_BY_SYMBOL = new Map(SUITS.map((suit) => [SUIT_SYMBOLS[suit], suit]));
const TWO_SUIT_COLORS: Record<Suit, ColorName> = { c: 'text', d: 'loss', h: 'loss', s: 'text' };
const FOUR_SUIT_COLORS: Record<Suit, ColorName> = { ...TWO_SUIT_COLORS, c: 'profit', d: 'info' };

/** Draws suit symbols as SVG. Android would show them as emoji, black on a dark panel. */
export function AnalysisParagraph({ text }: { text: string }): ReactNode {
  const parts = text
    .split(SUIT_SYMBOL_PATTERN)
    .map((content) => ({ content, suit: SUITS_BY_SYMBOL.get(content) }));
  const spokenParts = parts.map(({ content, suit }) =>
    suit ? ` of ${SUIT_NAMES[suit]}` : content,
  );
  return (
    <Text aria-label={spokenParts.join('')} style={styles.paragraph}>
      {parts.map(({ content, suit }, index) =>
        suit ? <InlineSuit key={index} suit={suit} /> : preventSignBreaks(content),
      )}
    </Text>
  );
}

function InlineSuit({ suit }: { suit: Suit }): ReactNode {
  const { colors } = useTheme();
  const suitColors = use(CardAppearanceContext).isFourColor ? FOUR_SUIT_COLORS : TWO_SUIT_COLORS;
  const size = SUIT_ICON_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.body);
  return (
    <View style={[styles.suit, { width: size + 1, height: size }]}>
      <SuitIcon suit={suit} size={size} color={colors[suitColors[suit]]} />
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { lineHeight: 21 },
  suit: { alignItems: 'flex-end' },
});
