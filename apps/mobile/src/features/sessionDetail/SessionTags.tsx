import { getTag } from '@poker-journal/journal/tags/catalogue';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../ui/controls/Chip.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { SessionTagSheet } from '../tags/SessionTagSheet.tsx';

export function SessionTags({ session }: SessionProps): ReactNode {
  const openSheet = useOpenSheet();
  const tagIds = [...new Set(session.tagEvents.map(({ tagId }) => tagId))];

  function openTagSheet(): void {
    openSheet(<SessionTagSheet session={session} />, 'tall');
  }

  return (
    <ChipGroup>
      {tagIds.map((tagId) => (
        <Chip key={tagId} label={getTag(tagId).label} onPress={openTagSheet} />
      ))}
      <Chip
        icon={Plus}
        label="Tag"
        accessibilityLabel="Add tag"
        color="accentText"
        onPress={openTagSheet}
      />
    </ChipGroup>
  );
}
