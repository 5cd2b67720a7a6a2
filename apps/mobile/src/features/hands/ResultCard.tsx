import type { HandPlay } from '@poker-journal/poker/hand/hand';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FittedText } from '../../ui/FittedText.tsx';
import { FeltPanel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { getProfitColor } from '../../ui/theme.ts';
import { HandCards } from './HandCards.tsx';
import type { HandFormat } from './handFormat.ts';

interface ResultCardProps {
  play: HandPlay;
  /** Null while it is unknown. */
  result: number | null;
  caption: string;
  format: HandFormat;
}

/** Hero's result above the cards, on felt. */
export function ResultCard({ play, result, caption, format }: ResultCardProps): ReactNode {
  return (
    <FeltPanel>
      <View>
        <FittedText
          variant="display"
          color={result === null ? 'textSecondary' : getProfitColor(result)}
          aria-live="polite"
        >
          {result === null ? 'No result yet' : format.formatResult(result)}
        </FittedText>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <HandCards play={play} />
    </FeltPanel>
  );
}
