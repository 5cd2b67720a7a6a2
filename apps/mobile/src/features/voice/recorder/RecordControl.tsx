import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../ui/controls/Touchable.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { Text } from '../../../ui/Text.tsx';
import { applyOpacity, createStyles, radius, spacing } from '../../../ui/theme.ts';
import { LevelIndicator } from './LevelIndicator.tsx';
import type { Dictation } from './useDictation.ts';

/** A shorter press is a tap. */
const HOLD_DELAY_MS = 250;
/** A thumb may drift this far from the button without ending a hold. */
const HOLD_RETENTION_OFFSET = 160;
const BUTTON_SIZE = 84;

interface RecordControlProps {
  dictation: Dictation;
  hasTranscript: boolean;
}

/** Records while held, or from one tap to the next. */
export function RecordControl({ dictation, hasTranscript }: RecordControlProps): ReactNode {
  const styles = useStyles();
  const { isRecording, level, startRecording, stopRecording } = dictation;
  const [isHeld, setIsHeld] = useState(false);
  const isPrimary = isRecording || !hasTranscript;
  const recordingHint = isHeld ? 'Listening. Let go to stop' : 'Listening. Tap to stop';
  const idleHint = hasTranscript ? 'Hold or tap to add more' : 'Hold to talk, or tap to start';

  function handleLongPress(): void {
    setIsHeld(true);
    startRecording();
  }

  function handlePressOut(): void {
    if (isHeld) stopRecording();
    setIsHeld(false);
  }

  return (
    <View style={styles.control}>
      <Row gap="md">
        <LevelIndicator side="left" level={level} isActive={isRecording} />
        <Touchable
          label={isRecording ? 'Stop recording' : 'Record'}
          delayLongPress={HOLD_DELAY_MS}
          pressRetentionOffset={HOLD_RETENTION_OFFSET}
          onPress={isRecording ? stopRecording : startRecording}
          onLongPress={handleLongPress}
          onPressOut={handlePressOut}
          style={[styles.ring, isRecording && styles.activeRing]}
        >
          <View style={[styles.button, isPrimary && styles.primaryButton]}>
            {isRecording && !isHeld ? (
              <View style={styles.stopIcon} />
            ) : (
              <Icon icon={Mic} size={34} color={isPrimary ? 'onAccent' : 'accentText'} />
            )}
          </View>
        </Touchable>
        <LevelIndicator side="right" level={level} isActive={isRecording} />
      </Row>
      <Text
        variant="caption"
        color={isRecording ? 'accentText' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {isRecording ? recordingHint : idleHint}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  ring: { padding: spacing.sm, borderRadius: radius.pill },
  activeRing: { backgroundColor: applyOpacity(colors.accent, 0.25) },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  primaryButton: { backgroundColor: colors.accent },
  stopIcon: { width: 26, height: 26, borderRadius: 6, backgroundColor: colors.onAccent },
}));
