import { formatCount, formatPercent } from '@poker-journal/journal/numberFormat';
import { COMBO_COUNT } from '@poker-journal/poker/ranges/combos';
import type { HandClass } from '@poker-journal/poker/ranges/handClasses';
import { countCombos } from '@poker-journal/poker/ranges/range';
import Slider from '@react-native-community/slider';
import {
  useCallback,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services/services.ts';
import { Chip, ChipScroller } from '../../../ui/controls/Chip.tsx';
import { TextField } from '../../../ui/controls/TextField.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, useTheme } from '../../../ui/theme.ts';
import { RangeGrid } from './RangeGrid.tsx';
import {
  createRangeInput,
  getNotation,
  isBlank,
  setHandClassSelected,
  setRangeText,
  type RangeInput,
} from './rangeInput.ts';
import { RANGE_PRESETS } from './rangePresets.ts';

/** A half-typed term is invalid, so an error shows only once typing pauses for this long. */
const ERROR_DELAY_MS = 900;

function useIsTypingPaused(text: string): boolean {
  const [pausedText, setPausedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setPausedText(text), ERROR_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return pausedText === text;
}

function getSliderPercent(input: RangeInput): number {
  if (isBlank(input)) return 100;
  return Math.max(1, Math.round((100 * countCombos(input.range)) / COMBO_COUNT));
}

/** Returns "266 combos · 20.1% of hands". */
export function formatRangeSize(input: RangeInput): string {
  if (isBlank(input)) return 'Any two cards. Tap or swipe to pick hands.';
  const comboCount = countCombos(input.range);
  return `${formatCount(Number(comboCount.toFixed(1)), 'combo')} · ${formatPercent(comboCount / COMBO_COUNT, 1)} of hands`;
}

interface TopPercentSliderProps {
  percent: number;
  onChange: (percent: number) => void;
}

function TopPercentSlider({ percent, onChange }: TopPercentSliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      <Text aria-hidden color="textSecondary">
        Top
      </Text>
      <Slider
        accessibilityLabel="Top percent of hands"
        aria-valuenow={percent}
        minimumValue={1}
        maximumValue={100}
        step={1}
        tapToSeek
        value={percent}
        onValueChange={(value) => value !== percent && onChange(value)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accentText}
        style={styles.slider}
      />
      <Text aria-hidden variant="headline" align="right" isTabular style={styles.percent}>
        {percent}%
      </Text>
    </Row>
  );
}

interface RangeEditorProps {
  input: RangeInput;
  error: string | undefined;
  setInput: Dispatch<SetStateAction<RangeInput>>;
}

/** Four views of one range: presets, notation, the grid and the top-percent slider. */
export function RangeEditor({ input, error, setInput }: RangeEditorProps): ReactNode {
  const { playHaptic } = useServices();
  const isTypingPaused = useIsTypingPaused(input.text);
  const currentNotation = getNotation(input);
  const handleCellChange = useCallback(
    (handClass: HandClass, isSelected: boolean) => {
      playHaptic('selection');
      setInput((previous) => setHandClassSelected(previous, handClass, isSelected));
    },
    [playHaptic, setInput],
  );

  return (
    <>
      <ChipScroller>
        {RANGE_PRESETS.map(({ label, notation }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={!input.syntaxError && notation === currentNotation}
            onPress={() => setInput(createRangeInput(notation))}
          />
        ))}
      </ChipScroller>
      <TextField
        label="Range notation"
        isLabelHidden
        placeholder="Or type it: QQ+, AKs, A2s-A5s"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={input.text}
        error={isTypingPaused ? error : undefined}
        onChangeText={(text) => setInput((previous) => setRangeText(previous, text))}
      />
      <TopPercentSlider
        percent={getSliderPercent(input)}
        onChange={(percent) => setInput(createRangeInput(`${percent}%`))}
      />
      <RangeGrid range={isBlank(input) ? null : input.range} onChange={handleCellChange} />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  percent: { minWidth: 50 },
});
