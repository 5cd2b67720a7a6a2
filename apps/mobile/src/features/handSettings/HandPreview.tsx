import { replayActions } from '@poker-journal/poker/betting/replay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { describeResult, describeStacks, listActionLines } from '../hands/descriptions.ts';
import { useHandFormat } from '../hands/handFormat.ts';
import { ResultCard } from '../hands/ResultCard.tsx';
import type { PreviewHand } from './placeholderHand.ts';

const ACTION_LINE_COUNT = 3;

export function HandPreview({ preview }: { preview: PreviewHand }): ReactNode {
  const format = useHandFormat(preview);
  const { play, outcome } = preview.hand;
  const lastLines = listActionLines(replayActions(play).steps, format).slice(-ACTION_LINE_COUNT);
  return (
    <View role="group" aria-label="Preview" style={styles.preview}>
      <ResultCard
        play={play}
        result={outcome.result}
        caption={describeStacks(play, format)}
        format={format}
      />
      <Panel style={styles.lines}>
        {lastLines.map(({ text, step }) => (
          <Text key={step.actionIndex} color="textSecondary">
            {text}
          </Text>
        ))}
        <Text weight="semibold">{describeResult(outcome.result, format)}</Text>
      </Panel>
      {format.settings.areNotesShown && (
        <Panel>
          <Text numberOfLines={3}>{preview.notes || 'Your notes on the hand appear here.'}</Text>
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  lines: { gap: spacing.xs },
});
