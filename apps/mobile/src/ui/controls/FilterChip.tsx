import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Chip } from './Chip.tsx';

interface FilterChipProps {
  /** Shown while the filter is off, such as "Any venue". */
  placeholder: string;
  value: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

export function FilterChip({ placeholder, value, onOpen, onClear }: FilterChipProps): ReactNode {
  if (value === undefined) {
    return <Chip label={placeholder} trailingIcon={ChevronDown} onPress={onOpen} />;
  }
  return (
    <Chip
      isSelected
      label={value}
      accessibilityLabel={`Clear filter ${value}`}
      trailingIcon={X}
      onPress={onClear}
    />
  );
}
