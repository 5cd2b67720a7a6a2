import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row.tsx';
import { Text } from '../Text.tsx';
import { IconButton } from './Button.tsx';

interface StepperProps {
  /** A plural noun: "players" labels the buttons "Fewer players" and "More players". */
  noun: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ noun, value, min, max, step = 1, onChange }: StepperProps): ReactNode {
  return (
    <Row>
      <IconButton
        isFilled
        icon={Minus}
        label={`Fewer ${noun}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Text variant="headline" align="center" isTabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        isFilled
        icon={Plus}
        label={`More ${noun}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 24 },
});
