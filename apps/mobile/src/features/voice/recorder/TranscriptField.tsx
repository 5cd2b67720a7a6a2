import { useRef, useState, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  TextInput,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
  type TextInputInstance,
} from 'react-native';
import { useInputAppearance } from '../../../ui/controls/useInputAppearance.ts';
import { ErrorMessage } from '../../../ui/ErrorMessage.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, FONT_FAMILIES, radius, spacing } from '../../../ui/theme.ts';
import { TRANSCRIPT_TEXT_STYLE } from '../TranscriptQuote.tsx';

const PLACEHOLDER =
  'Say or type something like “Two-five at the Harbour Room, in for 500, out for 820. Stayed patient.”';

/** Fits between the header and an open keyboard. */
const WINDOW_HEIGHT_SHARE = 1 / 3;

interface TranscriptFieldProps {
  transcript: string;
  /** Shows transcript read-only, scrolled to its latest words. */
  isRecording: boolean;
  error: string | undefined;
  inputRef: Ref<TextInputInstance>;
  onChangeText: (transcript: string) => void;
}

export function TranscriptField({
  transcript,
  isRecording,
  error,
  inputRef,
  onChangeText,
}: TranscriptFieldProps): ReactNode {
  const styles = useStyles();
  const appearanceProps = useInputAppearance();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <>
      <View
        style={[
          styles.panel,
          { height },
          (isFocused || isRecording) && styles.activePanel,
          error !== undefined && styles.errorPanel,
        ]}
      >
        {isRecording ? (
          <ScrollView
            ref={scrollRef}
            nestedScrollEnabled
            onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
          >
            <Text color={transcript === '' ? 'textSecondary' : 'text'} style={styles.text}>
              {transcript || 'Go ahead…'}
            </Text>
          </ScrollView>
        ) : (
          <TextInput
            {...appearanceProps}
            ref={inputRef}
            multiline
            aria-label="Transcript"
            value={transcript}
            placeholder={PLACEHOLDER}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.text, styles.input]}
          />
        )}
      </View>
      <ErrorMessage message={error} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  activePanel: { borderColor: colors.accentText },
  errorPanel: { borderColor: colors.loss },
  text: { ...TRANSCRIPT_TEXT_STYLE, padding: spacing.lg },
  input: {
    flex: 1,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    textAlignVertical: 'top',
    // The panel draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
