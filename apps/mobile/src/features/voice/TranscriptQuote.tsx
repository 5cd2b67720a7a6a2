import type { TextRange } from '@poker-journal/journal/voice/extraction';
import { splitTranscript } from '@poker-journal/journal/voice/transcript';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/controls/Button.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

export const TRANSCRIPT_TEXT_STYLE = { fontSize: 18, lineHeight: 27 };

const COLLAPSED_LENGTH = 180;
/** A transcript only slightly over COLLAPSED_LENGTH takes less space than the button would. */
const MIN_COLLAPSIBLE_LENGTH = 260;

interface TranscriptQuoteProps {
  transcript: string;
  /** The ranges to highlight. */
  phrases?: readonly TextRange[];
}

export function TranscriptQuote({ transcript, phrases = [] }: TranscriptQuoteProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = transcript.length >= MIN_COLLAPSIBLE_LENGTH;
  const visibleText =
    isCollapsible && !isExpanded
      ? `${transcript.slice(0, COLLAPSED_LENGTH).replace(/ \S*$/, '')}…`
      : transcript;

  return (
    <Panel>
      <Text selectable color="textSecondary" style={TRANSCRIPT_TEXT_STYLE}>
        “
        {splitTranscript(visibleText, phrases).map(({ start, text, isRecognized }) =>
          isRecognized ? (
            <Text key={start} weight="semibold" color="accentText" style={TRANSCRIPT_TEXT_STYLE}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
        ”
      </Text>
      {isCollapsible && (
        <View style={styles.toggle}>
          <TextButton
            label={isExpanded ? 'Show less' : 'Show all'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
