import type { HoleCards } from '@poker-journal/poker/cards';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS_RATIO, PlayingCard } from './PlayingCard.tsx';

/** An illustration of two overlapping cards. width is that of one card. */
export function CardFan({ cards, width }: { cards: HoleCards; width: number }): ReactNode {
  const cardStyle = { marginHorizontal: -width / 11, borderRadius: width * CARD_RADIUS_RATIO };
  return (
    <View aria-hidden style={styles.fan}>
      {cards.map((card, index) => (
        <View key={card} style={[styles.card, cardStyle, index === 0 ? styles.left : styles.right]}>
          <PlayingCard card={card} width={width} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row' },
  card: { boxShadow: '-3px 8px 22px rgba(0, 0, 0, 0.26)' },
  left: { transform: [{ rotate: '-10deg' }] },
  right: { transform: [{ rotate: '10deg' }, { translateY: 3 }] },
});
