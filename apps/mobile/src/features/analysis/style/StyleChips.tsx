import type { Analysis } from '@poker-journal/storage/analyses/analyses';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Chip, ChipScroller } from '../../../ui/controls/Chip.tsx';
import { formatAnalysisName } from './styleNames.ts';

interface StyleChipsProps {
  analyses: Analysis[];
  selectedId: string;
  onSelect: (analysisId: string) => void;
  /** Null hides the chip that runs another style. */
  onAdd: (() => void) | null;
}

/** The analysis that is selected at mount comes first, so that its chip needs no scrolling. */
export function StyleChips({ analyses, selectedId, onSelect, onAdd }: StyleChipsProps): ReactNode {
  const [firstId] = useState(selectedId);
  const orderedAnalyses = [
    ...analyses.filter(({ id }) => id === firstId),
    ...analyses.filter(({ id }) => id !== firstId),
  ];
  return (
    <ChipScroller>
      {orderedAnalyses.map((analysis) => (
        <Chip
          key={analysis.id}
          role="radio"
          label={formatAnalysisName(analysis, analyses)}
          isSelected={analysis.id === selectedId}
          onPress={() => onSelect(analysis.id)}
        />
      ))}
      {onAdd && (
        <Chip
          label="Style"
          accessibilityLabel="Run another style"
          icon={Plus}
          color="accentText"
          onPress={onAdd}
        />
      )}
    </ChipScroller>
  );
}
