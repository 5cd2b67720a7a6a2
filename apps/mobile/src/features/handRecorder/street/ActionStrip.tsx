import type { ReplayStep } from '@poker-journal/poker/betting/replay';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/controls/Chip.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../../ui/theme.ts';
import { describeStep } from '../../hands/descriptions.ts';
import type { HandFormat } from '../../hands/handFormat.ts';

interface ActionStripProps {
  steps: ReplayStep[];
  format: HandFormat;
  editedStep: ReplayStep | undefined;
  emptyText: string;
  /** Called with null when the edited action is pressed again. */
  onEdit: (actionIndex: number | null) => void;
}

/** The street's actions so far, scrolled to the latest. Pressing one edits it. */
export function ActionStrip({
  steps,
  format,
  editedStep,
  emptyText,
  onEdit,
}: ActionStripProps): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  if (steps.length === 0) {
    return (
      <View style={styles.empty}>
        <Text variant="caption" color="textSecondary" align="center">
          {emptyText}
        </Text>
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {steps.map((step) => (
        <Chip
          key={step.actionIndex}
          label={describeStep(step, format)}
          accessibilityLabel={`Change: ${describeStep(step, format)}`}
          color="textSecondary"
          isSelected={step === editedStep}
          onPress={() => onEdit(step === editedStep ? null : step.actionIndex)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
