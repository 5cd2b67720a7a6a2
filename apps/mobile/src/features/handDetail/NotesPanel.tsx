import { getTag } from '@poker-journal/journal/tags/catalogue';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { ChipGroup } from '../../ui/controls/Chip.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useDisplaySettings } from '../hands/displaySettings.tsx';

/** Renders nothing without a visible note or a tag. */
export function NotesPanel({ notes, tagIds }: { notes: string; tagIds: number[] }): ReactNode {
  const hasNotes = useDisplaySettings().areNotesShown && notes !== '';
  if (!hasNotes && tagIds.length === 0) return null;
  return (
    <Panel>
      {hasNotes && <Text selectable>{notes}</Text>}
      {tagIds.length > 0 && (
        <ChipGroup>
          {tagIds.map(getTag).map(({ id, label }) => (
            <Badge key={id} label={label} color="text" />
          ))}
        </ChipGroup>
      )}
    </Panel>
  );
}
