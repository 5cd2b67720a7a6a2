import { TAGS } from '@poker-journal/journal/tags/catalogue';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Chip, ChipScroller } from '../../ui/controls/Chip.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { useAddTag } from './useAddTag.ts';
import { useRecentTags } from './useRecentTags.ts';

/** Offered until the player has as many recent tags. */
const STARTER_LABELS = ['Tilted', 'Focused', 'Tired', 'Chasing losses'];

export function QuickTags({ session }: SessionProps): ReactNode {
  const addTag = useAddTag(session);
  const recentTags = useRecentTags() ?? [];
  const starterLabels = recentTags.length < STARTER_LABELS.length ? STARTER_LABELS : [];
  const tags = TAGS.filter((tag) => recentTags.includes(tag) || starterLabels.includes(tag.label));

  return (
    <ChipScroller>
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          icon={Plus}
          label={tag.label}
          accessibilityLabel={`Add tag ${tag.label}`}
          onPress={() => addTag(tag)}
        />
      ))}
    </ChipScroller>
  );
}
